import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Sheet } from '../../../components/Sheet';
import { useSheet } from '../../../components/useSheet';
import { spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import { CalendarPicker } from '../../calendar/CalendarPicker';
import { shiftDays, toLocalDate, type LocalDate } from '../../calendar/localDate';

interface DueDateSheetProps {
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
  onClosed: () => void;
}

export function DueDateSheet({
  selectedDate,
  onSelect,
  onClosed,
}: DueDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const sheet = useSheet(onClosed);
  const [month, setMonth] = useState(selectedDate ?? today);
  const selectDate = (date: LocalDate | null): void => sheet.close(() => onSelect(date));
  const title = t('tasks.due.title');

  const quickChoices = [
    { value: today, label: t('calendar.today') },
    { value: shiftDays(today, 1), label: t('tasks.due.tomorrow') },
    { value: toLocalDate(nextMonday(parseISO(today))), label: t('tasks.due.nextWeek') },
  ];
  const removeButton = (
    <Button variant="secondary" label={t('tasks.due.remove')} onPress={() => selectDate(null)} />
  );
  return (
    <Sheet sheet={sheet} title={title} footer={selectedDate === null ? undefined : removeButton}>
      <View style={styles.content}>
        <ChipGroup
          label={title}
          options={quickChoices}
          selectedValue={selectedDate}
          onSelect={selectDate}
        />
        <CalendarPicker
          month={month}
          onMonthChange={setMonth}
          selectedDate={selectedDate}
          onSelect={selectDate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
