import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { CalendarPicker } from '../calendar/CalendarPicker';
import type { LocalDate } from '../calendar/localDate';
import type { Tab } from '../tabs/tabsRepository';
import { useMonthPageCounts } from './useMonthPageCounts';

interface CalendarSheetProps {
  /** Null means all Tabs. */
  tab: Tab | null;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClosed: () => void;
}

export function CalendarSheet({
  tab,
  selectedDate,
  onSelect,
  onClosed,
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const sheet = useSheet(onClosed);
  const monthProps = useMonthPageCounts(tab?.id ?? null, selectedDate);
  const { pageCounts } = monthProps;

  function selectDate(date: LocalDate): void {
    onSelect(date);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={t('calendar.chooseDate')} isTitleHidden>
      <CalendarPicker {...monthProps} selectedDate={selectedDate} onSelect={selectDate} />
      <View style={styles.footer}>
        <Text variant="caption" color="secondary" style={styles.summary}>
          {pageCounts &&
            t('pages.monthSummary', {
              count: Object.keys(pageCounts).length,
              tab: tab?.name ?? t('pages.yourTabs'),
            })}
        </Text>
        <Chip label={t('calendar.today')} onPress={() => selectDate(today)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  summary: { flex: 1 },
});
