import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SwipeArea } from '../../components/SwipeArea';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size, spacing } from '../../theme/tokens';
import { useIsCompactWindow } from '../../theme/useIsCompactWindow';
import { useCalendar } from './CalendarContext';
import type { PageCountsByDate } from './DayCell';
import { DayGrid } from './DayGrid';
import { getYear, shiftMonths, type LocalDate } from './localDate';
import { MonthGrid } from './MonthGrid';

/** Fits six weeks, so that the arrows stay under the finger from month to month. */
const GRID_HEIGHT = 292;

interface CalendarPickerProps {
  /** Any date of the visible month. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  pageCounts?: PageCountsByDate | undefined;
}

export function CalendarPicker({
  month,
  onMonthChange,
  selectedDate,
  onSelect,
  pageCounts = {},
}: CalendarPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useCalendar();
  const isCompact = useIsCompactWindow();
  const [isYearView, setIsYearView] = useState(false);
  const monthName = formatDate(month, 'monthYear');
  const monthTitle = isCompact ? formatDate(month, 'monthYearShort') : monthName;
  const year = getYear(month);

  function moveVisibleRange(step: 1 | -1): void {
    onMonthChange(shiftMonths(month, isYearView ? step * 12 : step));
  }

  function selectMonth(selectedMonth: LocalDate): void {
    onMonthChange(selectedMonth);
    setIsYearView(false);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={
            isYearView
              ? t('calendar.showDaysOf', { year })
              : t('calendar.chooseMonthFrom', { month: monthName })
          }
          onPress={() => setIsYearView(!isYearView)}
          style={styles.titleButton}
        >
          <Text variant="title" style={styles.title}>
            {isYearView ? year : monthTitle}
          </Text>
          <Icon icon={isYearView ? ChevronUp : ChevronDown} />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label={t(isYearView ? 'calendar.previousYear' : 'calendar.previousMonth')}
          onPress={() => moveVisibleRange(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t(isYearView ? 'calendar.nextYear' : 'calendar.nextMonth')}
          onPress={() => moveVisibleRange(1)}
        />
      </View>
      <SwipeArea onSwipe={moveVisibleRange} style={styles.grid}>
        {isYearView ? (
          <MonthGrid month={month} onSelect={selectMonth} />
        ) : (
          <DayGrid
            month={month}
            selectedDate={selectedDate}
            pageCounts={pageCounts}
            onSelect={onSelect}
          />
        )}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  titleButton: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  title: { flexShrink: 1, paddingTop: spacing.xs },
  grid: { minHeight: GRID_HEIGHT },
});
