import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useServices } from '../../device/ServicesContext';
import { useRuntime } from '../../startup/runtime';
import { useMoveToTrash } from '../trash/useMoveToTrash';
import type { Attachment } from './attachmentsRepository';
import { toOutgoingFile } from './toOutgoingFile';
import { useFileUri } from './useFileUri';

interface ActionHandlers {
  onRename: () => void;
  /** Called before the attachment moves to Trash. */
  onDelete?: () => void;
}

/** Share, Rename and Delete, for a tile's menu and for the viewer. */
export function useAttachmentActions(
  attachment: Attachment,
  { onRename, onDelete }: ActionHandlers,
): (SheetAction & { icon: LucideIcon })[] {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { toasts } = useRuntime();
  const moveToTrash = useMoveToTrash();
  const uri = useFileUri(attachment.localUri);

  async function shareAttachment(): Promise<void> {
    try {
      if (uri !== null) await fileSharing.shareFile(toOutgoingFile(attachment, uri));
    } catch {
      toasts.show({ message: t('attachments.share.failed') });
    }
  }

  function deleteAttachment(): Promise<void> {
    onDelete?.();
    return moveToTrash(
      { entity: 'attachment', id: attachment.id },
      t(`attachments.delete.done.${attachment.kind}`),
    );
  }

  return [
    {
      icon: Share,
      label: t('attachments.share.action'),
      isHidden: uri === null,
      onPress: shareAttachment,
    },
    { icon: Pencil, label: t('attachments.rename.action'), onPress: onRename },
    {
      icon: Trash,
      label: t('attachments.delete.action'),
      isDestructive: true,
      onPress: deleteAttachment,
    },
  ];
}
