import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { ScreenProps } from '../../../navigation/routes';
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
  return (
    <ExportSteps backupExport={backupExport} onDone={() => navigation.goBack()}>
      <BackupLayout
        icon={Archive}
        title={t('backup.export.title')}
        message={t('backup.export.message')}
        actions={<Button label={t('backup.export.start')} onPress={backupExport.startExport} />}
      >
        {counts && <ContentsCard counts={counts} />}
        <ExplanationCard
          items={[
            { icon: FileText, text: t('backup.export.readable') },
            { icon: LockOpen, text: t('backup.export.unprotected') },
          ]}
        />
      </BackupLayout>
    </ExportSteps>
  );
}
