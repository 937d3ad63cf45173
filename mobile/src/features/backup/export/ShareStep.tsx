import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { ValueRow } from '../../../components/ValueRow';
import { useRuntime } from '../../../startup/runtime';
import { formatFileSize } from '../../attachments/formatFileSize';
import { useUpdateSettingsMutation } from '../../settings/settingsApi';
import { BackupLayout } from '../components/BackupLayout';
import { MissingFilesNotice } from '../components/MissingFilesNotice';
import type { ExportedBackup } from './exportBackup';

interface ShareStepProps {
  backup: ExportedBackup;
  onDone: () => void;
}

/** The share sheet opens only on a press: after a long export it could otherwise cover the lock. */
export function ShareStep({ backup, onDone }: ShareStepProps): ReactElement {
  const { t } = useTranslation();
  const { services, toasts } = useRuntime();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isSharing, setIsSharing] = useState(false);
  const [phase, setPhase] = useState<'ready' | 'exported'>('ready');
  const isExported = phase === 'exported';

  async function shareBackup(): Promise<void> {
    const uri = services.files.getUri(backup.archivePath);
    setIsSharing(true);
    try {
      await services.fileSharing.shareFile({ uri, name: backup.fileName, mime: 'application/zip' });
      await updateSettings({ lastBackupAt: services.clock.getNow().toISOString() });
      setPhase('exported');
    } catch {
      toasts.show({ message: t('backup.export.shareFailed') });
    }
    setIsSharing(false);
  }

  const actions = (
    <>
      {isExported && <Button label={t('common.done')} onPress={onDone} />}
      <Button
        icon={Share}
        variant={isExported ? 'secondary' : 'primary'}
        label={t(`backup.export.${phase}.share`)}
        disabled={isSharing}
        onPress={() => void shareBackup()}
      />
    </>
  );
  return (
    <BackupLayout
      icon={isExported ? Check : FileArchive}
      title={t(`backup.export.${phase}.title`)}
      message={t(`backup.export.${phase}.message`)}
      actions={actions}
    >
      {backup.isPartial && <Banner message={t('backup.export.partial')} />}
      <RowGroup>
        <ValueRow
          icon={FileArchive}
          label={backup.fileName}
          value={formatFileSize(backup.sizeBytes)}
        />
      </RowGroup>
      <MissingFilesNotice
        fileNames={backup.missingFileNames}
        explanation={t('backup.export.missingFiles')}
      />
    </BackupLayout>
  );
}
