import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { getMonthRange, getYear, shiftMonths, type LocalDate } from './localDate';

interface MonthGridProps {
  /** Any date of the selected month. The grid shows its year. */
  month: LocalDate;
  onSelect: (month: LocalDate) => void;
}

export function MonthGrid({ month, onSelect }: MonthGridProps): ReactElement {
  const { formatDate } = useCalendar();
  const selectedMonth = getMonthRange(month).firstDate;
  const months = Array.from({ length: 12 }, (_, index) =>
    shiftMonths(`${getYear(month)}-01-01`, index),
  );
  return (
    <View style={styles.grid}>
      {months.map((firstDate) => (
        <Button
          key={firstDate}
          variant={firstDate === selectedMonth ? 'primary' : 'secondary'}
          label={formatDate(firstDate, 'month')}
          aria-label={formatDate(firstDate, 'monthYear')}
          onPress={() => onSelect(firstDate)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  month: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: spacing.xs },
});
