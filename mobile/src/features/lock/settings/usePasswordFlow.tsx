import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useRuntime } from '../../../startup/runtime';
import { PasswordSheet } from './PasswordSheet';
import type { PasswordAction } from './usePasswordForm';

interface PasswordFlow {
  startFlow: (action: PasswordAction) => void;
  /** The caller renders it. */
  flowSheet: ReactElement | null;
}

/** Opens the form of a password action. An offline-only user is warned before creating a password. */
export function usePasswordFlow(): PasswordFlow {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const [step, setStep] = useState<PasswordAction | 'warning' | null>(null);

  function startFlow(action: PasswordAction): void {
    const needsWarning = action === 'create' && account.state.get().status === 'offlineOnly';
    setStep(needsWarning ? 'warning' : action);
  }

  const flowSheet =
    step === 'warning' ? (
      <ConfirmDialog
        title={t('lock.offlineWarning.title')}
        message={t('lock.offlineWarning.message')}
        confirmLabel={t('lock.offlineWarning.confirm')}
        confirmVariant="primary"
        onConfirm={() => setStep('create')}
        onClosed={() => setStep(null)}
      />
    ) : (
      step && <PasswordSheet action={step} onClosed={() => setStep(null)} />
    );
  return { startFlow, flowSheet };
}
