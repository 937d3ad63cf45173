import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, size, spacing } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { getDayOfMonth, type LocalDate } from './localDate';

const MAX_DOT_COUNT = 3;
const DOT_DIAMETER = 5;

export type PageCountsByDate = Partial<Record<LocalDate, number>>;

interface DayCellProps {
  date: LocalDate;
  pageCount: number;
  isSelected: boolean;
  isTinted?: boolean;
  /** Shows `pageCount` as dots under the number. */
  hasDots?: boolean;
  diameter: number;
  onSelect: (date: LocalDate) => void;
}

/** One day of the date strip or the month grid. */
export const DayCell = memo(function DayCell({
  date,
  pageCount,
  isSelected,
  isTinted = false,
  hasDots = false,
  diameter,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDate } = useCalendar();
  const isToday = date === today;
  const unselectedColor = isToday || isTinted ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('calendar.dayWithPages', { date: formatDate(date, 'long'), count: pageCount })}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          { maxWidth: diameter, maxHeight: diameter },
          isTinted && styles.tinted,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isSelected || isToday || isTinted ? 'label' : 'labelMedium'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      {hasDots && (
        <View style={styles.dots}>
          {Array.from({ length: Math.min(pageCount, MAX_DOT_COUNT) }, (_, index) => (
            <Dot key={index} diameter={DOT_DIAMETER} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, minHeight: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    // Leaves a gap between adjacent circles when the cell is narrower than `diameter`.
    width: '94%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  tinted: { backgroundColor: colors.tint },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dots: { height: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
