import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, size, spacing, typography } from '../theme/tokens';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | undefined;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="secondary" style={styles.caption}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
        {...props}
      />
      {hasError && (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
          style={styles.caption}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  caption: { marginHorizontal: spacing.xs },
  input: {
    // No lineHeight: on iOS it shifts the text of a single-line input.
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
