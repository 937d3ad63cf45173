import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { ValueRow } from '../../../components/ValueRow';
import { useRuntime } from '../../../startup/runtime';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { useUpdateSettingsMutation } from '../../settings/settingsApi';
import { useSettings } from '../../settings/SettingsContext';
import { BackupLayout } from '../components/BackupLayout';
import { ExplanationCard } from '../components/ExplanationCard';
import { ExportSteps } from '../export/ExportSteps';
import { useBackupExport } from '../export/useBackupExport';
import { useLastBackupLabel } from '../useLastBackupLabel';

export function BackupCloudScreen(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const { isBackupCloudConnected: isConnected, hasBackupReminder } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const backupExport = useBackupExport();
  const lastBackupLabel = useLastBackupLabel();
  const [isOfferingReminder, setIsOfferingReminder] = useState(false);

  function setReminder(isOn: boolean): void {
    void updateSettings({ hasBackupReminder: isOn });
    if (isOn) void reminders.requestPermission();
  }

  async function finishExport(): Promise<void> {
    await updateSettings({ isBackupCloudConnected: true });
    backupExport.resetExport();
    setIsOfferingReminder(!isConnected);
  }

  const exportButton = (
    <Button
      label={t(isConnected ? 'backup.cloud.backUpNow' : 'backup.cloud.start')}
      onPress={backupExport.startExport}
    />
  );
  return (
    <ExportSteps backupExport={backupExport} onDone={() => void finishExport()}>
      <BackupLayout
        icon={CloudUpload}
        title={t('backup.cloud.title')}
        message={t(isConnected ? 'backup.cloud.connectedMessage' : 'backup.cloud.message')}
        actions={exportButton}
      >
        {isConnected ? (
          <RowGroup>
            <ValueRow icon={Archive} label={t('backup.cloud.lastExport')} value={lastBackupLabel} />
            <SwitchRow
              icon={Bell}
              label={t('backup.cloud.reminder')}
              isOn={hasBackupReminder}
              onChange={setReminder}
            />
          </RowGroup>
        ) : (
          <ExplanationCard
            items={[
              { icon: Archive, text: t('backup.cloud.steps.create') },
              { icon: Share, text: t('backup.cloud.steps.share') },
              { icon: Bell, text: t('backup.cloud.steps.repeat') },
              { icon: LockOpen, text: t('backup.export.unprotected') },
            ]}
          />
        )}
        {hasBackupReminder && <ReminderPermissionBanner message={t('reminders.denied.message')} />}
        {isConnected && (
          <Button
            variant="link"
            label={t('backup.cloud.disconnect')}
            onPress={() =>
              void updateSettings({ isBackupCloudConnected: false, hasBackupReminder: false })
            }
          />
        )}
        {isOfferingReminder && (
          <ConfirmDialog
            title={t('backup.cloud.offer.title')}
            message={t('backup.cloud.offer.message')}
            confirmLabel={t('backup.cloud.offer.confirm')}
            confirmVariant="primary"
            onConfirm={() => setReminder(true)}
            onClosed={() => setIsOfferingReminder(false)}
          />
        )}
      </BackupLayout>
    </ExportSteps>
  );
}
