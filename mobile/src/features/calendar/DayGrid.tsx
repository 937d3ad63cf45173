import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { DayCell, type PageCountsByDate } from './DayCell';
import {
  DAYS_PER_WEEK,
  getMonthRange,
  listWeekDates,
  shiftDays,
  type LocalDate,
} from './localDate';
import { WeekdayInitials } from './WeekdayInitials';

const MAX_WEEK_COUNT = 6;
const DAY_DIAMETER = 40;

interface DayGridProps {
  /** Any date of the month to show. */
  month: LocalDate;
  selectedDate: LocalDate | null;
  pageCounts: PageCountsByDate;
  onSelect: (date: LocalDate) => void;
}

export function DayGrid({ month, selectedDate, pageCounts, onSelect }: DayGridProps): ReactElement {
  const { firstWeekday } = useCalendar();
  const { firstDate, lastDate } = getMonthRange(month);
  const isInMonth = (date: LocalDate): boolean => date >= firstDate && date <= lastDate;
  const weeks = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    listWeekDates(shiftDays(firstDate, index * DAYS_PER_WEEK), firstWeekday),
  ).filter((week) => week.some(isInMonth));

  function renderDay(date: LocalDate): ReactElement {
    if (!isInMonth(date)) return <View key={date} style={styles.blankCell} />;
    const pageCount = pageCounts[date] ?? 0;
    return (
      <DayCell
        key={date}
        date={date}
        pageCount={pageCount}
        isSelected={date === selectedDate}
        isTinted={pageCount > 0}
        diameter={DAY_DIAMETER}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <WeekdayInitials />
      <View role="radiogroup" style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the grid extends into the padding around it.
  grid: {
    flexGrow: 1,
    width: '100%',
    minWidth: DAYS_PER_WEEK * size.touchTarget,
    alignSelf: 'center',
  },
  weeks: { flexGrow: 1, justifyContent: 'space-around', marginTop: spacing.xs },
  week: { flexDirection: 'row' },
  blankCell: { flex: 1 },
});
