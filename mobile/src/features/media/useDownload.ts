import { useEffect, useState } from 'react';
import { useRuntime } from '../../startup/runtime';
import type { DownloadFailure } from './downloader';

interface Download {
  failure: DownloadFailure | null;
  retryDownload: () => void;
}

/** Starts the download of attachment `id`, which continues after an unmount. */
export function useDownload(id: string): Download {
  const { media, sync } = useRuntime();
  const [failure, setFailure] = useState<DownloadFailure | null>(null);

  useEffect(() => {
    if (failure !== null) return;
    void media.downloadFile(id).then((outcome) => {
      if (outcome !== 'stored') setFailure(outcome);
    });
  }, [failure, id, media]);

  // A change of the connection or the session retries, unless the user has cancelled.
  useEffect(
    () =>
      sync.lastOutcome.subscribe(() => {
        if (failure !== 'cancelled') setFailure(null);
      }),
    [failure, sync],
  );

  return { failure, retryDownload: () => setFailure(null) };
}
