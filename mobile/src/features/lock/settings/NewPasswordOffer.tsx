import type { ReactElement } from 'react';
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
  return (
    <>
      {isPasswordLost && (
        <ConfirmDialog
          title={t('lock.lost.title')}
          message={t('lock.lost.message')}
          confirmLabel={t('lock.lost.confirm')}
          confirmVariant="primary"
          onConfirm={() => startFlow('create')}
          onClosed={() => lock.isPasswordLost.set(false)}
        />
      )}
      {flowSheet}
    </>
  );
}
