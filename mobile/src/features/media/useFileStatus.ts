import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../startup/runtime';
import type { Attachment } from '../attachments/attachmentsRepository';
import { useAccountState } from '../auth/useAccountState';

export type FileStatus =
  'stored' | 'uploadQueued' | 'uploading' | 'uploadFailed' | 'downloading' | 'missing';

/** Returns undefined unless the file of attachment `id` is being transferred. */
export function useTransferFraction(id: string): number | undefined {
  const { progress } = useRuntime().media;
  return useSyncExternalStore(progress.subscribe, () => progress.getFraction(id));
}

export function useFileStatus({ id, uploadState }: Attachment, isOnDevice: boolean): FileStatus {
  const isTransferring = useTransferFraction(id) !== undefined;
  const hasAccount = useAccountState().status !== 'offlineOnly';
  if (!isOnDevice) return isTransferring ? 'downloading' : 'missing';
  if (!hasAccount || uploadState === 'done') return 'stored';
  if (uploadState === 'failed') return 'uploadFailed';
  return isTransferring ? 'uploading' : 'uploadQueued';
}
