import type { Attachment } from '../attachments/attachmentsRepository';
import { useAccountState } from '../auth/useAccountState';
import { useTransferFraction } from './useTransferFraction';

export type FileStatus =
  'stored' | 'uploadQueued' | 'uploading' | 'uploadFailed' | 'downloading' | 'missing';

export function useFileStatus({ id, uploadState }: Attachment, isOnDevice: boolean): FileStatus {
  const isTransferring = useTransferFraction(id) !== undefined;
  const hasAccount = useAccountState().status !== 'offlineOnly';
  if (!isOnDevice) return isTransferring ? 'downloading' : 'missing';
  if (!hasAccount || uploadState === 'done') return 'stored';
  if (uploadState === 'failed') return 'uploadFailed';
  return isTransferring ? 'uploading' : 'uploadQueued';
}
