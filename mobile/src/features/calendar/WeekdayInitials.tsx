import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';
import { useCalendar } from './CalendarContext';
import { listWeekDates } from './localDate';

export const WeekdayInitials = memo(function WeekdayInitials(): ReactElement {
  const { today, firstWeekday, formatDate } = useCalendar();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekDates(today, firstWeekday).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.initial}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  initial: { flex: 1, textAlign: 'center' },
});
