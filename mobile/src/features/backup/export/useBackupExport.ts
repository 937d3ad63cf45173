import { useRuntime } from '../../../startup/runtime';
import { useBackupOperation, type OperationState } from '../useBackupOperation';
import { exportBackup, type ExportedBackup } from './exportBackup';

export interface BackupExport {
  state: OperationState<ExportedBackup>;
  startExport: () => void;
  resetExport: () => void;
}

export function useBackupExport(): BackupExport {
  const runtime = useRuntime();
  const { state, runOperation, resetOperation } = useBackupOperation<ExportedBackup>();

  function startExport(): void {
    void runOperation(async (options) => {
      await runtime.editorSessions.saveAll();
      return exportBackup(runtime, options);
    });
  }

  return { state, startExport, resetExport: resetOperation };
}
