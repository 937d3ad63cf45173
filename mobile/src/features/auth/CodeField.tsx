import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, fontFamily, radius, size, spacing } from '../../theme/tokens';
import { CODE_LENGTH, extractCode } from './signInCode';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the six boxes, so that autofill, paste and screen readers work. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text
              variant="title"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.digit}
            >
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={t('auth.code.label')}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: size.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
  },
  current: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  digit: { fontFamily: fontFamily.semiBold },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.015 },
}));
