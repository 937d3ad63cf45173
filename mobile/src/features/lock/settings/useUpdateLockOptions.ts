import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../startup/runtime';
import type { LockOptions } from '../lockRecord';

/** Returns a function that saves `options`, and shows a toast if that fails. */
export function useUpdateLockOptions(): (options: Partial<LockOptions>) => Promise<void> {
  const { t } = useTranslation();
  const { lock, toasts } = useRuntime();
  return (options) =>
    lock.passwordStore
      .updateOptions(options)
      .catch(() => toasts.show({ message: t('common.writeFailed') }));
}
