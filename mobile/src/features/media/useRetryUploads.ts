import { useRuntime } from '../../startup/runtime';
import { useRequeueFailedUploadsMutation } from './mediaApi';

/** Returns a function that retries the failed uploads of a page, or with null those of every page. */
export function useRetryUploads(): (pageId: string | null) => void {
  const { media } = useRuntime();
  const [requeueFailedUploads] = useRequeueFailedUploadsMutation();
  return (pageId) => void requeueFailedUploads(pageId).then(media.uploadNow);
}
