import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { describeResult } from './describeResult';
import { HighlightedText } from './HighlightedText';
import { parseTerms } from './normalizeText';
import type { SearchResult } from './searchRepository';
import { useOpenResult } from './useOpenResult';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  isFirst: boolean;
  isLast: boolean;
}

/** The list is virtualized, so each row draws its own part of its group's card. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
  isFirst,
  isLast,
}: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const { formatRecentDate, formatTime } = useCalendar();
  const openResult = useOpenResult();
  const terms = parseTerms(query);
  const { icon, title, detail } = describeResult(result, terms, formatTime);

  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Touchable
        onPress={() => openResult(result, query)}
        style={[styles.row, !isFirst && styles.separator]}
      >
        <Icon icon={icon} color="accent" />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="label" numberOfLines={3} style={styles.title}>
              <HighlightedText text={title} terms={terms} />
            </Text>
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {formatRecentDate(result.date)}
            </Text>
          </View>
          {detail !== '' && (
            <Text color="secondary" numberOfLines={2}>
              {result.entity === 'page' ? <HighlightedText text={detail} terms={terms} /> : detail}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  separator: { borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
}));
