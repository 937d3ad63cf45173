import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, size, spacing, typography } from '../theme/tokens';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  /** `label` is only the accessibility label. */
  isLabelHidden?: boolean;
  error?: string | undefined;
  /** An icon button inside the right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="section" color="secondary" style={styles.caption}>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            hasError && styles.invalid,
            trailing !== undefined && styles.besideTrailing,
            style,
          ]}
          {...props}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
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
  besideTrailing: { paddingRight: size.button },
  trailing: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
