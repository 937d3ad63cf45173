import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
import { useIsWideWindow } from '../theme/useIsWideWindow';
import { useIsAwaitingUnlock } from './contentVisibility';
import { FormScrollView } from './FormScrollView';
import { PrivateContent } from './PrivateContent';
import { Text } from './Text';
import type { SheetController } from './useSheet';
import { useSheetMotion } from './useSheetMotion';

/** With less height above the keyboard, a title and a fixed footer leave no room for an input. */
const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

interface SheetProps extends PropsWithChildren {
  sheet: SheetController;
  title: string;
  /** The content draws its own heading, and `title` is only the accessibility label. */
  isTitleHidden?: boolean;
  /** Centres the sheet on phones too. In wide windows every sheet is centred. */
  isDialog?: boolean;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Stays visible while the content scrolls, except in a dialog. */
  footer?: ReactNode;
  /** Focus inputs here: Android opens no keyboard for `autoFocus` inside a modal. */
  onShow?: () => void;
}

function getInsetStyle(insets: EdgeInsets, isCentered: boolean, isCompact: boolean): ViewStyle {
  const margin = isCompact ? spacing.xs : spacing.lg;
  const marginTop = insets.top + margin;
  const bottomInset = isCompact ? 0 : insets.bottom;
  if (isCentered) return { marginTop, marginBottom: bottomInset + margin };
  return {
    marginTop,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset + spacing.md,
  };
}

export function Sheet({
  sheet,
  title,
  isTitleHidden = false,
  isDialog = false,
  isFullHeight = false,
  footer,
  onShow,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal that opened now would be above the Lock screen.
  const isAwaitingUnlock = useIsAwaitingUnlock();
  const isCentered = useIsWideWindow() || isDialog;
  const { scrimStyle, panelStyle, dragGesture } = useSheetMotion(sheet, isCentered);
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isCompact = windowHeight - keyboardHeight < MIN_HEIGHT_ABOVE_KEYBOARD;
  // A dialog's buttons follow its text, so that nobody confirms with a warning out of view.
  const isFooterFixed = !isCompact && !isDialog;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={!isAwaitingUnlock && (sheet.phase === 'open' || sheet.phase === 'closing')}
      onShow={onShow}
      onRequestClose={() => sheet.close()}
      onDismiss={sheet.handleModalDismiss}
    >
      <PrivateContent>
        <GestureHandlerRootView>
          <KeyboardAvoidingView
            behavior="padding"
            style={isCentered ? styles.centeredLayout : styles.bottomLayout}
          >
            <Animated.View style={[styles.scrim, scrimStyle]}>
              <Pressable
                role="button"
                aria-label={t('common.close')}
                onPress={() => sheet.close()}
                style={styles.scrimButton}
              />
            </Animated.View>
            <Animated.View
              style={[
                styles.panel,
                isCentered && styles.centeredPanel,
                isFullHeight && styles.fullHeightPanel,
                getInsetStyle(insets, isCentered, isCompact),
                panelStyle,
              ]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.header}>
                  {!isCentered && <View style={styles.handle} />}
                  {!isTitleHidden && !isCompact && (
                    <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                      {title}
                    </Text>
                  )}
                </View>
              </GestureDetector>
              <FormScrollView contentContainerStyle={styles.content}>
                {children}
                {footer !== undefined && !isFooterFixed && (
                  <View style={isCompact ? styles.compactFooter : styles.dialogFooter}>
                    {footer}
                  </View>
                )}
              </FormScrollView>
              {footer !== undefined && isFooterFixed && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </PrivateContent>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bottomLayout: { flex: 1, justifyContent: 'flex-end' },
  centeredLayout: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimButton: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  centeredPanel: {
    width: '90%',
    maxWidth: size.dialogWidth,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
  },
  fullHeightPanel: { flexGrow: 1 },
  header: { minHeight: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  dialogFooter: { gap: spacing.sm, paddingTop: spacing.xl },
  compactFooter: { gap: spacing.sm, paddingTop: spacing.sm },
}));
