import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useStackNavigation } from '../../../navigation/routes';
import { createStylesHook } from '../../../theme/theme';
import { radius, size } from '../../../theme/tokens';
import { PhotoAccessDialog, type PhotoSource } from '../PhotoAccessDialog';
import { usePickAttachments } from './usePickAttachments';

interface AddAttachmentButtonProps {
  pageId: string;
  /** Draws a chip with text instead of a square tile. */
  isLabelled: boolean;
}

export function AddAttachmentButton({
  pageId,
  isLabelled,
}: AddAttachmentButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const pickAttachments = usePickAttachments(pageId, setDeniedSource);

  const actions: SheetAction[] = [
    { icon: Camera, label: t('attachments.add.camera'), onPress: () => pickAttachments('camera') },
    {
      icon: Images,
      label: t('attachments.add.library'),
      onPress: () => pickAttachments('library'),
    },
    {
      icon: FolderOpen,
      label: t('attachments.add.files'),
      onPress: () => pickAttachments('files'),
    },
    {
      icon: PenLine,
      label: t('sketch.create'),
      onPress: () => navigation.navigate('Sketch', { pageId, attachmentId: null }),
    },
  ];
  const buttonProps = { label: t('attachments.add.action'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {isLabelled ? (
        <Chip
          variant="tinted"
          leading={<Icon icon={Paperclip} size="small" color="accent" />}
          {...buttonProps}
        />
      ) : (
        <IconButton icon={Plus} color="accent" style={styles.tile} {...buttonProps} />
      )}
      {isSheetOpen && (
        <ActionSheet
          title={t('attachments.add.title')}
          actions={actions}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
      {deniedSource && (
        <PhotoAccessDialog
          deniedSource={deniedSource}
          onUseSource={pickAttachments}
          onClosed={() => setDeniedSource(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.tint,
  },
}));
