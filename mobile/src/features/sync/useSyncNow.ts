import { useState } from 'react';
import { useRuntime } from '../../startup/runtime';
import { useAccountState } from '../auth/useAccountState';

interface ManualSync {
  canSync: boolean;
  /** True while the cycle that `syncNow` started runs. */
  isSyncing: boolean;
  syncNow: () => void;
}

export function useSyncNow(): ManualSync {
  const { editorSessions, sync } = useRuntime();
  const canSync = useAccountState().status === 'signedIn';
  const [isSyncing, setIsSyncing] = useState(false);

  async function runManualSync(): Promise<void> {
    setIsSyncing(true);
    await editorSessions.saveAll();
    await sync.syncNow();
    setIsSyncing(false);
  }

  return { canSync, isSyncing, syncNow: () => void runManualSync() };
}
