import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../startup/runtime';
import { useSendMail } from '../mail/useSendMail';
import type { ExportedPage } from './exportedPage';
import { prepareExport, type ExportTarget, type PreparedExport } from './prepareExport';

type Preparation =
  | { status: 'running'; fraction: number }
  | { status: 'failed' }
  | ({ status: 'finished' } & PreparedExport);

const STARTED: Preparation = { status: 'running', fraction: 0 };

/** Prepares the export on mount, and aborts it on unmount. */
export function useExportPreparation(
  target: ExportTarget,
  page: ExportedPage,
): { preparation: Preparation; retryPreparation: () => void } {
  const { database, media, services } = useRuntime();
  const sendMail = useSendMail();
  const [preparation, setPreparation] = useState(STARTED);
  const [retryCount, setRetryCount] = useState(0);

  const startPreparation = useEffectEvent((signal: AbortSignal) => {
    const onProgress = (fraction: number): void => setPreparation({ status: 'running', fraction });
    prepareExport({ database, media, services, onProgress, signal }, target, page, sendMail).then(
      (prepared) => setPreparation({ status: 'finished', ...prepared }),
      () => setPreparation({ status: 'failed' }),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    startPreparation(controller.signal);
    return () => controller.abort();
  }, [retryCount]);

  return {
    preparation,
    retryPreparation() {
      setPreparation(STARTED);
      setRetryCount(retryCount + 1);
    },
  };
}
