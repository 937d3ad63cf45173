import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { COMPACT_MAX_FONT_SCALE, size, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { getDayOfMonth, getMonthRange, type LocalDate } from '../calendar/localDate';

interface TimelineRowProps {
  date: LocalDate;
  /** The date of the row above. A row names its day and its month only where they change. */
  precedingDate: LocalDate | undefined;
  children: ReactElement;
}

export function TimelineRow({ date, precedingDate, children }: TimelineRowProps): ReactElement {
  const { formatDate } = useCalendar();
  const startsMonth = !precedingDate || precedingDate > getMonthRange(date).lastDate;
  return (
    <View>
      {startsMonth && <SectionLabel>{formatDate(date, 'monthYear')}</SectionLabel>}
      <View style={styles.row}>
        <View style={styles.day}>
          {date !== precedingDate && (
            <>
              <Text
                variant="captionStrong"
                color="accent"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatDate(date, 'weekdayShort')}
              </Text>
              <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {getDayOfMonth(date)}
              </Text>
            </>
          )}
        </View>
        <View style={styles.card}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  day: { width: size.touchTarget, alignItems: 'center', paddingTop: spacing.md },
  card: { flex: 1 },
});
