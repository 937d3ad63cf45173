import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useRecordingSession } from '../../audio/useRecordingSession';
import { useAccountState } from '../../auth/useAccountState';
import { useCalendar } from '../../calendar/CalendarContext';
import { toLocalDate } from '../../calendar/localDate';
import { useSettings } from '../../settings/SettingsContext';
import { BackupLayout } from '../components/BackupLayout';
import { ContentsCard } from '../components/ContentsCard';
import { ExplanationCard } from '../components/ExplanationCard';
import { MissingFilesNotice } from '../components/MissingFilesNotice';
import type { StagedBackup } from './stageBackup';

interface ReviewStepProps {
  backup: StagedBackup;
  onConfirm: () => void;
}

export function ReviewStep({ backup, onConfirm }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useCalendar();
  const { hasSeenWelcome: hasNotebook } = useSettings();
  const account = useAccountState();
  // The recording would be attached to a page that the restore has moved to Trash.
  const isRecording = useRecordingSession() !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  const createdAt = new Date(backup.manifest.createdAt);
  const localEffect = t(
    hasNotebook ? 'backup.restore.effect.replace' : 'backup.restore.effect.fill',
  );
  const remoteEffect =
    account.status === 'offlineOnly'
      ? t('backup.restore.effect.offline')
      : t('backup.restore.effect.synced', { email: account.email });
  return (
    <BackupLayout
      icon={ArchiveRestore}
      title={t('backup.restore.review')}
      message={t('backup.restore.createdAt', {
        date: formatDate(toLocalDate(createdAt), 'full'),
        time: formatTime(createdAt),
      })}
      actions={
        <Button
          label={t('backup.restore.start')}
          disabled={isRecording}
          onPress={hasNotebook ? () => setIsConfirming(true) : onConfirm}
        />
      }
    >
      {isRecording && <Banner icon={Mic} message={t('backup.restore.stopRecording')} />}
      <ContentsCard counts={backup.counts} />
      <MissingFilesNotice
        fileNames={backup.attachmentsWithoutFiles.map(({ name }) => name)}
        explanation={t('backup.restore.missingFiles')}
      />
      <ExplanationCard
        items={[
          { icon: Smartphone, text: localEffect },
          { icon: TabletSmartphone, text: remoteEffect },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.restore.confirm.title')}
          message={`${localEffect}\n\n${remoteEffect}`}
          confirmLabel={t('backup.restore.confirm.action')}
          onConfirm={onConfirm}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </BackupLayout>
  );
}
