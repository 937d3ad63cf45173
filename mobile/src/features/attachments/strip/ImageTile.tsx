import type { ReactElement } from 'react';
import { Touchable } from '../../../components/Touchable';
import { MissingFileIcon } from '../../media/MissingFileIcon';
import { UploadBadge } from '../../media/UploadBadge';
import { Thumbnail } from '../Thumbnail';
import type { TileProps } from './tileProps';

export function ImageTile({ attachment, uri, status, touchableProps }: TileProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <Thumbnail uri={uri} placeholder={<MissingFileIcon attachment={attachment} />} />
      <UploadBadge isOverlay attachmentId={attachment.id} status={status} />
    </Touchable>
  );
}
