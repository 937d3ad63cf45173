import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useRuntime } from '../../../startup/runtime';
import { RecordingWipeWarning } from '../../audio/RecordingWipeWarning';
import { useHasPendingRecording } from '../../audio/useRecordingSession';
import { useListLossesQuery } from '../lockApi';
import { LockLayout } from './LockLayout';
import { LossList } from './LossList';

/** A full screen instead of a dialog, because on iOS a modal would open below the lock. */
export function WipeConfirmation({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account, toasts } = useRuntime();
  // The wipe signs out before this screen closes, and its wording must not change meanwhile.
  const [initialAccountStatus] = useState(account.state.get().status);
  const mode = initialAccountStatus === 'offlineOnly' ? 'offlineOnly' : 'account';
  const { data: losses, isError, refetch } = useListLossesQuery();
  const hasPendingRecording = useHasPendingRecording();
  const [status, setStatus] = useState<'idle' | 'wiping' | 'failed'>('idle');

  async function wipeDevice(): Promise<void> {
    setStatus('wiping');
    // A toast that waits behind the lock can name a note.
    toasts.visibleToast.set(null);
    try {
      await account.signOutAndWipe();
    } catch {
      setStatus('failed');
    }
  }

  const buttons = (
    <>
      {status === 'failed' && <Banner message={t('lock.forgot.failed')} />}
      <Button
        variant="danger"
        label={t(`lock.forgot.${mode}.confirm`)}
        disabled={!losses || status === 'wiping'}
        onPress={() => void wipeDevice()}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={status === 'wiping'}
        onPress={onCancel}
      />
    </>
  );
  return (
    <LockLayout
      title={t(`lock.forgot.${mode}.title`)}
      message={t(`lock.forgot.${mode}.message`)}
      footer={buttons}
    >
      {losses && losses.length > 0 && <LossList losses={losses} />}
      {losses?.length === 0 && !hasPendingRecording && status !== 'wiping' && (
        <Banner color="accent" icon={CircleCheck} message={t('lock.losses.none')} />
      )}
      <RecordingWipeWarning />
      {isError && (
        <Banner
          message={t('lock.forgot.countFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </LockLayout>
  );
}
