import { useRuntime } from '../../../startup/runtime';
import { scaleProgress } from '../operation';
import { useBackupOperation, type OperationState } from '../useBackupOperation';
import { exportBackup, type ExportedBackup } from './exportBackup';
import { selectDownloads } from './selectDownloads';

const DOWNLOAD_PROGRESS_SHARE = 0.25;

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
      // The export names the files that are still missing afterwards.
      await runtime.media.downloadMissingFiles({
        ...scaleProgress(options, 0, DOWNLOAD_PROGRESS_SHARE),
        attachmentIds: await selectDownloads(runtime),
      });
      return exportBackup(runtime, scaleProgress(options, DOWNLOAD_PROGRESS_SHARE, 1));
    });
  }

  return { state, startExport, resetExport: resetOperation };
}
