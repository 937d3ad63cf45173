import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
import { useContentVisibility } from './contentVisibility';
import { Icon } from './Icon';
import { messageLayout } from './messageLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  /** What a screen reader announces, if `message` changes too often for that. */
  announcement?: string;
  color?: 'danger' | 'accent';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void } | undefined;
}

export function Banner({
  message,
  announcement = message,
  color = 'danger',
  icon = CircleAlert,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLocked = useContentVisibility() === 'locked';
  const backgroundColor = color === 'danger' ? colors.dangerTint : colors.tint;

  // iOS has no live regions, so `aria-live` would announce on Android only.
  useEffect(() => {
    if (!isLocked) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, isLocked]);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={messageLayout.row}>
        <Text role="alert" variant="chip" color={color} style={messageLayout.text}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  icon: { alignSelf: 'flex-start', paddingTop: spacing.md },
  action: {
    flexShrink: 1,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    marginLeft: spacing.md,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
