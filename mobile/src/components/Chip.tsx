import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  leading?: ReactNode;
  variant?: 'outlined' | 'selected' | 'tinted';
  /** Caps the label's growth where the chip has no room to widen. */
  maxFontScale?: number;
}

export function Chip({
  label,
  leading,
  variant = 'outlined',
  maxFontScale,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isAccented = variant !== 'outlined';
  return (
    <Touchable style={[styles.touchTarget, style]} {...props}>
      <View style={[styles.chip, styles[variant]]}>
        {leading}
        <Text
          variant={isAccented ? 'chipStrong' : 'chip'}
          color={isAccented ? 'accent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  label: { flexShrink: 1 },
}));
