import { useEffect, useState } from 'react';
import { useServices } from '../../device/ServicesContext';

/** Returns the URI of a stored file, or null if `path` is null or the file turns out to be missing. */
export function useFileUri(path: string | null): string | null {
  const { files } = useServices();
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const uri = path === null ? null : files.getUri(path);

  useEffect(() => {
    if (uri === null) return undefined;
    let isCurrent = true;
    void files.getSizeBytes(uri).then((sizeBytes) => {
      if (isCurrent) setMissingUri(sizeBytes === null ? uri : null);
    });
    return () => {
      isCurrent = false;
    };
  }, [files, uri]);

  return uri === missingUri ? null : uri;
}
