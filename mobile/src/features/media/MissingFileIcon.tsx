import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import type { Attachment } from '../attachments/attachmentsRepository';
import { TransferIcon } from './TransferIcon';

export function MissingFileIcon({ attachment }: { attachment: Attachment }): ReactElement {
  const icon = attachment.remoteKey === null ? CloudOff : CloudDownload;
  return <TransferIcon attachmentId={attachment.id} icon={icon} />;
}
