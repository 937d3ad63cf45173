import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { usePasswordFlow } from './usePasswordFlow';

/** Asks once, after a device restore that brought the notes but not their password. */
export function NewPasswordOffer(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useRuntime();
  const isPasswordLost = useObservable(lock.isPasswordLost);
  const { startFlow, flowSheet } = usePasswordFlow();
  const [isDialogClosed, setIsDialogClosed] = useState(false);
  const isFinished = isDialogClosed && flowSheet === null;

  // The offer stays pending while the form is open, so that a restart repeats it.
  useEffect(() => {
    if (isFinished) lock.isPasswordLost.set(false);
  }, [isFinished, lock]);

  return (
    <>
      {isPasswordLost && !isDialogClosed && (
        <ConfirmDialog
          title={t('lock.lost.title')}
          message={t('lock.lost.message')}
          confirmLabel={t('lock.lost.confirm')}
          confirmVariant="primary"
          onConfirm={() => startFlow('create')}
          onClosed={() => setIsDialogClosed(true)}
        />
      )}
      {flowSheet}
    </>
  );
}
