import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../device/ServicesContext';
import { BackupError, type BackupFailure } from './BackupError';
import type { OperationOptions } from './operation';
import { deleteStagedFiles } from './staging';

export type OperationState<Result> =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; failure: BackupFailure };

interface BackupOperation<Result> {
  state: OperationState<Result>;
  /** Aborts the previous operation, if it is still running. */
  runOperation: (operation: (options: OperationOptions) => Promise<Result>) => Promise<void>;
  /** Aborts the operation, or discards its result. */
  resetOperation: () => void;
}

/** Owns an operation and its staged files. Unmounting aborts the one and deletes the others. */
export function useBackupOperation<
  Result extends { stagingPath: string },
>(): BackupOperation<Result> {
  const { files, systemUi } = useServices();
  const [state, setState] = useState<OperationState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const isRunning = state.status === 'running';
  const stagingPath = state.status === 'succeeded' ? state.result.stagingPath : null;

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => (isRunning ? systemUi.keepScreenOn() : undefined), [isRunning, systemUi]);
  useEffect(() => {
    if (stagingPath === null) return undefined;
    return () => void deleteStagedFiles(files, stagingPath);
  }, [files, stagingPath]);

  return {
    state,
    async runOperation(operation) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;

      function onProgress(fraction: number): void {
        if (signal.aborted) return;
        const percent = Math.floor(fraction * 100);
        setState((current) =>
          current.status === 'running' && percent > current.percent
            ? { ...current, percent }
            : current,
        );
      }

      setState({ status: 'running', percent: 0 });
      try {
        const result = await operation({ signal, onProgress });
        if (signal.aborted) await deleteStagedFiles(files, result.stagingPath);
        else setState({ status: 'succeeded', result });
      } catch (error) {
        if (signal.aborted) return;
        setState({
          status: 'failed',
          failure: error instanceof BackupError ? error.failure : { reason: 'unknown' },
        });
      }
    },
    resetOperation() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
