import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook, type ColorName } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon icon={icon} color={color} size={variant === 'link' ? 'small' : 'medium'} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: size.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));
