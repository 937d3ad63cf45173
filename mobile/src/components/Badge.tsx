import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps extends ViewProps {
  icon: LucideIcon;
  label: string;
}

/** A short status in the accent colour. */
export function Badge({ icon, label, style, ...props }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]} {...props}>
      <Icon icon={icon} size="small" color="accent" />
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
