import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiErrorCode } from '../../api/ApiError';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useRuntime } from '../../startup/runtime';
import { RecordingWipeWarning } from '../audio/RecordingWipeWarning';
import { DraftWipeWarning } from '../sketch/DraftWipeWarning';
import { describeFailure } from './describeFailure';

export function DeleteAccountRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { account, toasts } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    try {
      await account.deleteAccount();
      toasts.show({ message: t('auth.deleteAccount.done') });
    } catch (error) {
      // A 401 opens the sign-in screen, which explains it.
      if (getApiErrorCode(error) !== 'unauthorized')
        toasts.show({ message: describeFailure(error) });
    }
    setIsDeleting(false);
  }

  return (
    <>
      <ListRow
        icon={UserRoundX}
        color="danger"
        label={t('auth.deleteAccount.action')}
        disabled={isDeleting}
        trailing={isDeleting ? <Spinner label={t('auth.deleteAccount.inProgress')} /> : null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('auth.deleteAccount.title')}
          message={t('auth.deleteAccount.message', { email })}
          confirmLabel={t('auth.deleteAccount.action')}
          onConfirm={deleteAccount}
          onClosed={() => setIsConfirming(false)}
        >
          <RecordingWipeWarning />
          <DraftWipeWarning />
        </ConfirmDialog>
      )}
    </>
  );
}
