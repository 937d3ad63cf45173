import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createStylesHook, useTheme } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, size, spacing, typography } from '../../theme/tokens';
import { getPillStyle } from './pillStyle';

/** Keeps the number of terms far below SQLite's limit on the depth of an expression. */
const MAX_QUERY_LENGTH = 500;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize="medium"
          color="secondary"
          label={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  pill: getPillStyle(theme),
  focused: { borderColor: theme.colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: theme.colors.text,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
