import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../lib/observable';
import { APP_ACCENT } from '../theme/palette';
import { getTheme, ThemeContext, useTheme } from '../theme/theme';
import { durationMs, radius, size, spacing } from '../theme/tokens';
import { Button } from './Button';
import { useContentVisibility } from './contentVisibility';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { messageLayout } from './messageLayout';
import { Text } from './Text';
import type { Toasts } from './toasts';

const TOAST_TIMEOUT_MS = 6000;

export function ToastHost({ toasts }: { toasts: Toasts }): ReactElement | null {
  const latestToast = useObservable(toasts.visibleToast);
  // Behind the lock a toast is not announced, and its timeout waits.
  const toast = useContentVisibility() === 'locked' ? null : latestToast;
  const anchorHeight = useObservable(toasts.anchor)?.height ?? 0;
  const { scheme, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toasts.dismiss(toast), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, action } = toast;
  const invertedTheme = getTheme(scheme === 'dark' ? 'light' : 'dark', APP_ACCENT);
  const clearance = Math.max(FLOATING_BUTTON_CLEARANCE, anchorHeight + spacing.xs);
  const surfaceStyle = {
    bottom: Math.max(insets.bottom, keyboardHeight) + clearance,
    backgroundColor: invertedTheme.colors.surface,
    boxShadow: floatingShadow,
  };
  return (
    <ThemeContext value={invertedTheme}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(durationMs.short)}
        style={[styles.toast, surfaceStyle]}
      >
        <View style={messageLayout.row}>
          <Text style={[messageLayout.text, styles.message]}>{message}</Text>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={() => {
                toasts.dismiss(toast);
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: size.dialogWidth,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
  message: { paddingHorizontal: spacing.md },
});
