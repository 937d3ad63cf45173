import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { Icon } from './Icon';

const BACKGROUNDS = { accent: 'tint', secondary: 'fill', danger: 'dangerTint' } as const;

interface IconBadgeProps {
  icon: LucideIcon;
  iconSize?: 'medium' | 'large';
  color?: keyof typeof BACKGROUNDS;
}

/** A decorative icon on a tinted circle. */
export function IconBadge({
  icon,
  iconSize = 'large',
  color = 'accent',
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[BACKGROUNDS[color]] }]}>
      <Icon icon={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
