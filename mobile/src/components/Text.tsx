import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from '../theme/theme';
import { maxFontScale, typography } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[variant]}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
