import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { Attachment } from '../attachments/attachmentsRepository';
import { useAccountState } from '../auth/useAccountState';
import { DownloadState } from './DownloadState';

/** Replaces the content of a file that is not on this device, and downloads it if the server has it. */
export function MissingFileState({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const hasAccount = useAccountState().status !== 'offlineOnly';
  if (attachment.remoteKey !== null) return <DownloadState attachment={attachment} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t('media.notUploaded.title')}
      message={t(hasAccount ? 'media.notUploaded.withAccount' : 'media.notUploaded.withoutAccount')}
    />
  );
}
