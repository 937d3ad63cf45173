import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { formatDuration } from '../../lib/formatDuration';
import { useStackNavigation } from '../../navigation/routes';
import { FileTile } from '../attachments/strip/FileTile';
import { LabelledTile } from '../attachments/strip/LabelledTile';
import type { TileProps } from '../attachments/strip/tileProps';
import { UploadBadge } from '../media/UploadBadge';
import { TransportGlyph } from './TransportGlyph';

const GLYPH_DIAMETER = 32;

export function RecordingTile(props: TileProps): ReactElement {
  const navigation = useStackNavigation();
  if (props.uri === null) return <FileTile {...props} />;
  const { id, name, durationSec } = props.attachment;
  return (
    <LabelledTile
      leading={<TransportGlyph icon={Play} background="accent" diameter={GLYPH_DIAMETER} />}
      title={name}
      detail={formatDuration(durationSec ?? 0)}
      detailTrailing={<UploadBadge attachmentId={id} status={props.status} />}
      {...props.touchableProps}
      onPress={() => navigation.navigate('Attachment', { attachmentId: id, shouldAutoplay: true })}
    />
  );
}
