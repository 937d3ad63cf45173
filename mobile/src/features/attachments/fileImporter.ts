import type { DeviceServices } from '../../device/DeviceServices';
import type { SourceFile } from '../../device/files';
import { createObservable, type Observable } from '../../lib/observable';
import { getFailureReason, type AttachFailureReason } from './attachFailure';
import type { AttachmentStorage } from './attachmentStorage';
import { describeSourceFile } from './describeSourceFile';
import { encodePhoto } from './encodePhoto';

export interface ImportJob {
  id: string;
  pageId: string;
  fileCount: number;
  finishedCount: Observable<number>;
  /** Skips the files that have not started. */
  cancel: () => void;
}

interface ImportFailure {
  pageId: string;
  name: string;
  reason: AttachFailureReason;
}

/** Attaches picked and shared files. An import continues after its page is closed. */
export interface FileImporter {
  activeJobs: Observable<ImportJob[]>;
  /** Failures stay here until the user dismisses them. */
  failures: Observable<ImportFailure[]>;
  /** Attaches `sources` in order and discards their temporary files. Resolves to the failure count. */
  importFiles: (pageId: string, sources: SourceFile[]) => Promise<number>;
  dismissFailures: (pageId: string) => void;
}

export function createFileImporter(
  storage: AttachmentStorage,
  services: Pick<DeviceServices, 'clock' | 'files' | 'idGenerator' | 'imageProcessor'>,
): FileImporter {
  const { clock, files, idGenerator } = services;
  const activeJobs = createObservable<ImportJob[]>([]);
  const failures = createObservable<ImportFailure[]>([]);

  /** Resolves to false after it records a failure. */
  async function importFile(pageId: string, source: SourceFile): Promise<boolean> {
    const fields = { pageId, ...describeSourceFile(source, clock.getNow()) };
    let jpegUri: string | undefined;
    try {
      if (fields.kind === 'photo') jpegUri = await encodePhoto(services, source.uri);
      await storage.attachFile(jpegUri ?? source.uri, fields);
      return true;
    } catch (error) {
      const failure = { pageId, name: source.name ?? fields.name, reason: getFailureReason(error) };
      failures.set([...failures.get(), failure]);
      return false;
    } finally {
      if (jpegUri !== undefined) files.discardTemporaryFile(jpegUri);
    }
  }

  async function importFiles(pageId: string, sources: SourceFile[]): Promise<number> {
    const cancellation = new AbortController();
    const job: ImportJob = {
      id: idGenerator.generateId(),
      pageId,
      fileCount: sources.length,
      finishedCount: createObservable(0),
      cancel: () => cancellation.abort(),
    };
    let failureCount = 0;
    activeJobs.set([...activeJobs.get(), job]);
    for (const source of sources) {
      if (!cancellation.signal.aborted && !(await importFile(pageId, source))) failureCount += 1;
      job.finishedCount.set(job.finishedCount.get() + 1);
    }
    for (const { uri } of sources) files.discardTemporaryFile(uri);
    activeJobs.set(activeJobs.get().filter((activeJob) => activeJob !== job));
    return failureCount;
  }

  return {
    activeJobs,
    failures,
    importFiles,
    dismissFailures: (pageId) =>
      failures.set(failures.get().filter((failure) => failure.pageId !== pageId)),
  };
}
