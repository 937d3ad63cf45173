import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useStackNavigation } from '../../navigation/routes';
import { useSettings } from '../settings/SettingsContext';
import { useLastBackupLabel } from './useLastBackupLabel';

/** The section of Settings. `children` are the rows that follow the backup rows. */
export function BackupSection({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isBackupCloudConnected, hasBackupReminder } = useSettings();
  const lastBackupLabel = useLastBackupLabel();
  const connectedLabel = t(hasBackupReminder ? 'backup.cloud.weekly' : 'backup.cloud.manual');
  return (
    <>
      <SectionLabel>{t('backup.section')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Archive}
          label={t('backup.export.title')}
          value={lastBackupLabel}
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ListRow
          icon={ArchiveRestore}
          label={t('backup.restore.title')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon={CloudUpload}
          label={t('backup.cloud.title')}
          value={isBackupCloudConnected ? connectedLabel : t('backup.cloud.connect')}
          onPress={() => navigation.navigate('BackupCloud')}
        />
        {children}
      </RowGroup>
    </>
  );
}
