import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useStackNavigation } from '../../navigation/routes';
import type { Attachment } from '../attachments/attachmentsRepository';
import { useFileUri } from '../attachments/useFileUri';

/**
 * Annotate for a photo, and Edit for a sketch. The viewer uses `replace`, because a save moves the
 * sketch that it shows to Trash.
 */
export function useSketchAction(
  { id, pageId, kind, localUri, remoteKey }: Attachment,
  navigationMethod: 'push' | 'replace',
): SheetAction & { icon: LucideIcon } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const fileUri = useFileUri(localUri);
  // A sketch is edited from its strokes, but a photo needs its file.
  const isAvailablePhoto = kind === 'photo' && (fileUri !== null || remoteKey !== null);
  return {
    icon: Brush,
    label: t(kind === 'sketch' ? 'sketch.edit' : 'sketch.annotate'),
    isHidden: kind !== 'sketch' && !isAvailablePhoto,
    onPress: () => navigation[navigationMethod]('Sketch', { pageId, attachmentId: id }),
  };
}
