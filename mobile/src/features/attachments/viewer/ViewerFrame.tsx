import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../../../components/HeaderBar';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { BackButton } from '../../../navigation/BackButton';
import { useStackNavigation } from '../../../navigation/routes';
import { createStylesHook } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, size, spacing } from '../../../theme/tokens';
import { useSketchAction } from '../../sketch/useSketchAction';
import type { Attachment } from '../attachmentsRepository';
import { RenameSheet } from '../RenameSheet';
import { useAttachmentActions } from '../useAttachmentActions';

const MAX_ACTION_WIDTH = 120;

interface ViewerFrameProps extends PropsWithChildren {
  attachment: Attachment;
  subtitle: string;
  headerTrailing?: ReactNode;
  /** Fills the whole screen, behind the bars. */
  backdrop?: ReactNode;
  areBarsHidden?: boolean;
}

/** The viewer's header and action bar. */
export function ViewerFrame({
  attachment,
  subtitle,
  headerTrailing,
  backdrop,
  areBarsHidden = false,
  children,
}: ViewerFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const sketchAction = useSketchAction(attachment, 'replace');
  const fileActions = useAttachmentActions(attachment, {
    onRename: () => setIsRenaming(true),
    onDelete: () => navigation.goBack(),
  });
  const actions = [sketchAction, ...fileActions].filter(({ isHidden }) => !isHidden);
  const barStyle = [styles.bar, areBarsHidden && styles.hidden];

  return (
    <Screen>
      <View style={styles.backdrop}>{backdrop}</View>
      <View style={[barStyle, styles.header, { marginTop: -insets.top, paddingTop: insets.top }]}>
        <HeaderBar leading={<BackButton />} trailing={headerTrailing}>
          <View style={styles.title}>
            <Text
              role="heading"
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              ellipsizeMode="middle"
            >
              {attachment.name}
            </Text>
            <Text
              aria-live="polite"
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          </View>
        </HeaderBar>
      </View>
      <View style={styles.content}>{children}</View>
      <View style={[barStyle, styles.actions, { paddingBottom: insets.bottom }]}>
        {actions.map(({ icon, label, isDestructive, onPress }) => (
          <Touchable key={label} onPress={() => onPress()} style={styles.action}>
            <Icon icon={icon} color={isDestructive ? 'danger' : 'text'} />
            <Text
              variant="caption"
              color={isDestructive ? 'danger' : 'text'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {isRenaming && <RenameSheet attachment={attachment} onClosed={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden' },
  bar: { backgroundColor: colors.background, borderColor: colors.border },
  hidden: { display: 'none' },
  header: { borderBottomWidth: 1 },
  title: { flex: 1, marginHorizontal: spacing.xs },
  content: { flex: 1, pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  action: {
    flex: 1,
    maxWidth: MAX_ACTION_WIDTH,
    minHeight: size.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
}));
