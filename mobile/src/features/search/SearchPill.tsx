import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useIsCompactHeader } from '../../theme/useIsCompactHeader';
import { getPillStyle } from './pillStyle';

/** Opens Search. It fills the free width of a header. */
export function SearchPill(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactHeader();
  return (
    <Touchable
      aria-label={t('search.label')}
      onPress={() => navigation.navigate('Search')}
      style={styles.pill}
    >
      <Icon icon={Search} color="secondary" />
      <Text
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {t(isCompact ? 'search.title' : 'search.label')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((theme) => ({
  pill: getPillStyle(theme),
  label: { flex: 1, marginRight: spacing.md },
}));
