import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SwipeArea } from '../../components/SwipeArea';
import { createStylesHook } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { DayCell, type PageCountsByDate } from './DayCell';
import { DAYS_PER_WEEK, listWeekDates, shiftDays, type LocalDate } from './localDate';
import { WeekdayInitials } from './WeekdayInitials';

interface DateStripProps {
  selectedDate: LocalDate;
  pageCounts: PageCountsByDate;
  onSelect: (date: LocalDate) => void;
}

export function DateStrip({ selectedDate, pageCounts, onSelect }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { firstWeekday } = useCalendar();

  function moveSelection(dayCount: number): void {
    onSelect(shiftDays(selectedDate, dayCount));
  }

  return (
    <View style={styles.strip}>
      <IconButton
        icon={ChevronLeft}
        iconSize="medium"
        color="secondary"
        label={t('calendar.previousDay')}
        onPress={() => moveSelection(-1)}
      />
      <SwipeArea onSwipe={(step) => moveSelection(step * DAYS_PER_WEEK)} style={styles.week}>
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
      <IconButton
        icon={ChevronRight}
        iconSize="medium"
        color="secondary"
        label={t('calendar.nextDay')}
        onPress={() => moveSelection(1)}
      />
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
  week: {
    flex: 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  days: { flexDirection: 'row', marginTop: spacing.xxs },
}));
