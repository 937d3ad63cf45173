import Archive from 'lucide-react-native/icons/archive';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { ScreenProps } from '../../../navigation/routes';
import { formatFileSize } from '../../attachments/formatFileSize';
import { useGetFileSummaryQuery } from '../../media/mediaApi';
import { useCountContentsQuery } from '../backupApi';
import { BackupLayout } from '../components/BackupLayout';
import { ContentsCard } from '../components/ContentsCard';
import { ExplanationCard } from '../components/ExplanationCard';
import { ExportSteps } from './ExportSteps';
import { useBackupExport } from './useBackupExport';

export function ExportBackupScreen({ navigation }: ScreenProps<'ExportBackup'>): ReactElement {
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const counts = useCountContentsQuery().data;
  const downloadableBytes = useGetFileSummaryQuery().data?.downloadableBytes ?? 0;
  const explanations = [
    { icon: LockOpen, text: t('backup.export.unprotected') },
    { icon: FileText, text: t('backup.export.readable') },
  ];
  if (downloadableBytes > 0) {
    const size = formatFileSize(downloadableBytes);
    explanations.unshift({ icon: CloudDownload, text: t('backup.export.downloads', { size }) });
  }
  return (
    <ExportSteps backupExport={backupExport} onDone={() => navigation.goBack()}>
      <BackupLayout
        icon={Archive}
        title={t('backup.export.title')}
        message={t('backup.export.message')}
        actions={<Button label={t('backup.export.start')} onPress={backupExport.startExport} />}
      >
        {counts && <ContentsCard counts={counts} />}
        <ExplanationCard items={explanations} />
      </BackupLayout>
    </ExportSteps>
  );
}
