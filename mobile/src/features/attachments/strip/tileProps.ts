import type { TouchableProps } from '../../../components/Touchable';
import type { FileStatus } from '../../media/useFileStatus';
import type { Attachment } from '../attachmentsRepository';

export interface TileProps {
  attachment: Attachment;
  /** Null if the file is not on this device. */
  uri: string | null;
  status: FileStatus;
  /** For the tile's Touchable: its label, a press that opens the viewer and a long press for the menu. */
  touchableProps: TouchableProps;
}
