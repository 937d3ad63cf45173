import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingFileIcon } from '../../media/MissingFileIcon';
import { UploadBadge } from '../../media/UploadBadge';
import { FileTypeIcon } from '../FileTypeIcon';
import { formatFileSize } from '../formatFileSize';
import { LabelledTile } from './LabelledTile';
import type { TileProps } from './tileProps';

export function FileTile({ attachment, status, touchableProps }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { id, mime, name, sizeBytes } = attachment;
  const isMissing = status === 'missing' || status === 'downloading';
  return (
    <LabelledTile
      leading={
        isMissing ? <MissingFileIcon attachment={attachment} /> : <FileTypeIcon mime={mime} />
      }
      title={name}
      detail={isMissing ? t(`media.tileDetail.${status}`) : formatFileSize(sizeBytes)}
      detailTrailing={<UploadBadge attachmentId={id} status={status} />}
      {...touchableProps}
    />
  );
}
