import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwipeArea } from '../../components/SwipeArea';
import { createStylesHook } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { DayCell, type PageCountsByDate } from './DayCell';
import { DayStepButton } from './DayStepButton';
import { DAYS_PER_WEEK, listWeekDates, shiftDays, type LocalDate } from './localDate';
import { WeekdayInitials } from './WeekdayInitials';

const ARROW_OVERLAP = spacing.xs;

/** In a narrower strip, the arrows would make each day narrower than a touch target. */
export const MIN_STRIP_WIDTH_WITH_ARROWS =
  (DAYS_PER_WEEK + 2) * size.touchTarget - 2 * ARROW_OVERLAP;

interface DateStripProps {
  selectedDate: LocalDate;
  pageCounts: PageCountsByDate;
  hasArrows: boolean;
  onSelect: (date: LocalDate) => void;
}

export function DateStrip({
  selectedDate,
  pageCounts,
  hasArrows,
  onSelect,
}: DateStripProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useCalendar();

  function moveSelection(dayCount: number): void {
    onSelect(shiftDays(selectedDate, dayCount));
  }

  return (
    <View style={styles.strip}>
      {hasArrows && <DayStepButton step={-1} onStep={moveSelection} />}
      <SwipeArea
        onSwipe={(step) => moveSelection(step * DAYS_PER_WEEK)}
        style={[styles.week, hasArrows && styles.betweenArrows]}
      >
        <WeekdayInitials />
        <View role="radiogroup" style={styles.days}>
          {listWeekDates(selectedDate, firstWeekday).map((date) => (
            <DayCell
              key={date}
              hasDots
              date={date}
              pageCount={pageCounts[date] ?? 0}
              isSelected={date === selectedDate}
              diameter={size.chip}
              onSelect={onSelect}
            />
          ))}
        </View>
      </SwipeArea>
      {hasArrows && <DayStepButton step={1} onStep={moveSelection} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  week: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  betweenArrows: { marginHorizontal: -ARROW_OVERLAP },
  days: { flexDirection: 'row', marginTop: spacing.xxs },
}));
