import { useEffect, useState } from 'react';
import type { DeviceServices } from '../../device/DeviceServices';
import type { SourceFile } from '../../device/files';
import { useServices } from '../../device/ServicesContext';
import {
  getFailureReason,
  measureAttachableFile,
  type AttachFailureReason,
} from '../attachments/attachFailure';
import { describeSourceFile, type SourceDescription } from '../attachments/describeSourceFile';

export interface SharedFile extends SourceDescription {
  uri: string;
  sizeBytes: number;
  /** Null if the file can be attached. */
  failureReason: AttachFailureReason | null;
}

async function inspectFile(
  { files, clock }: DeviceServices,
  source: SourceFile,
): Promise<SharedFile> {
  const description = { uri: source.uri, ...describeSourceFile(source, clock.getNow()) };
  try {
    return {
      ...description,
      sizeBytes: await measureAttachableFile(files, source.uri),
      failureReason: null,
    };
  } catch (error) {
    return { ...description, sizeBytes: 0, failureReason: getFailureReason(error) };
  }
}

/** Measures `sources`, so that problems show before the user chooses a page. Undefined until then. */
export function useSharedFiles(sources: SourceFile[]): SharedFile[] | undefined {
  const services = useServices();
  const [sharedFiles, setSharedFiles] = useState<SharedFile[]>();

  useEffect(() => {
    void Promise.all(sources.map((source) => inspectFile(services, source))).then(setSharedFiles);
  }, [services, sources]);

  return sharedFiles;
}
