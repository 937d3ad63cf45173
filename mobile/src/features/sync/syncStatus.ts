import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Timestamp } from '../../db/entities';
import { i18n } from '../../i18n/i18n';
import type { AccountState } from '../auth/accountState';
import type { SyncSummary } from './syncRepository';
import type { CycleOutcome } from './syncSession';

export type SyncStatusName =
  | 'offlineOnly'
  | 'expired'
  | 'rejected'
  | 'offline'
  | 'unreachable'
  | 'failed'
  | 'uploading'
  | 'downloading'
  | 'uploadingFiles'
  | 'uploadFailed'
  | 'synced';

interface SyncStatus {
  name: SyncStatusName;
  label: string;
}

const AGE_UNITS = [
  ['day', millisecondsInDay],
  ['hour', millisecondsInHour],
  ['minute', millisecondsInMinute],
] as const;

function formatElapsedTime(time: Timestamp, now: Date): string {
  const ageMs = now.getTime() - Date.parse(time);
  for (const [unit, unitMs] of AGE_UNITS) {
    if (ageMs >= unitMs) return i18n.t(`sync.age.${unit}`, { count: Math.floor(ageMs / unitMs) });
  }
  return i18n.t('sync.age.now');
}

/** Returns the state that matters most to the user. */
export function describeSyncStatus(
  accountStatus: AccountState['status'],
  outcome: CycleOutcome | null,
  { rejectedCount, pendingCount, lastPulledAt, queuedUploadCount, failedUploadCount }: SyncSummary,
  now: Date,
): SyncStatus {
  const buildStatus = (name: SyncStatusName, values = {}): SyncStatus => ({
    name,
    label: i18n.t(`sync.status.${name}`, values),
  });
  if (accountStatus !== 'signedIn') return buildStatus(accountStatus);
  if (rejectedCount > 0) return buildStatus('rejected', { count: rejectedCount });
  if (outcome === 'offline' || outcome === 'unreachable' || outcome === 'failed') {
    return buildStatus(outcome);
  }
  if (pendingCount > 0) return buildStatus('uploading', { count: pendingCount });
  if (lastPulledAt === null) return buildStatus('downloading');
  if (queuedUploadCount > 0) return buildStatus('uploadingFiles', { count: queuedUploadCount });
  if (failedUploadCount > 0) return buildStatus('uploadFailed', { count: failedUploadCount });
  return buildStatus('synced', { age: formatElapsedTime(lastPulledAt, now) });
}
