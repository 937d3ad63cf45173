import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/routes';
import { RecordingTile } from '../../audio/RecordingTile';
import { useFileStatus } from '../../media/useFileStatus';
import type { Attachment } from '../attachmentsRepository';
import { useFileUri } from '../useFileUri';
import { FileTile } from './FileTile';
import { ImageTile } from './ImageTile';
import type { TileProps } from './tileProps';

const TILE_COMPONENTS: Record<Attachment['kind'], ComponentType<TileProps>> = {
  photo: ImageTile,
  sketch: ImageTile,
  file: FileTile,
  audio: RecordingTile,
};

interface AttachmentTileProps {
  attachment: Attachment;
  onOpenMenu: (attachment: Attachment) => void;
}

export const AttachmentTile = memo(function AttachmentTile({
  attachment,
  onOpenMenu,
}: AttachmentTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const uri = useFileUri(attachment.localUri);
  const status = useFileStatus(attachment, uri !== null);
  const { id, kind, name } = attachment;
  const Tile = TILE_COMPONENTS[kind];
  return (
    <Tile
      attachment={attachment}
      uri={uri}
      status={status}
      touchableProps={{
        'aria-label': t(`media.tileLabel.${status}`, { name }),
        accessibilityActions: [{ name: 'menu', label: t('common.optionsFor', { name }) }],
        onAccessibilityAction: () => onOpenMenu(attachment),
        onLongPress: () => onOpenMenu(attachment),
        onPress: () => navigation.navigate('Attachment', { attachmentId: id }),
      }}
    />
  );
});
