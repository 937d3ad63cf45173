import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { formatFileSize } from '../fileType';
import { FileTypeIcon } from '../FileTypeIcon';
import { LabelledTile } from './LabelledTile';
import type { TileProps } from './tileProps';

export function FileTile({ attachment, uri, touchableProps }: TileProps): ReactElement {
  const { t } = useTranslation();
  const isOnDevice = uri !== null;
  return (
    <LabelledTile
      leading={
        isOnDevice ? (
          <FileTypeIcon mime={attachment.mime} />
        ) : (
          <Icon icon={CloudOff} color="secondary" />
        )
      }
      title={attachment.name}
      detail={isOnDevice ? formatFileSize(attachment.sizeBytes) : t('attachments.missing.title')}
      {...touchableProps}
    />
  );
}
