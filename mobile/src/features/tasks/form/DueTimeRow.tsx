import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useServices } from '../../../device/ServicesContext';
import { size, spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import { copyTimeToDate, getDueDate, type Due } from '../dueDate';

interface DueTimeRowProps {
  due: Due;
  onChange: (due: Due) => void;
}

export function DueTimeRow({ due, onChange }: DueTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatTime, uses24HourClock } = useCalendar();
  const label = t('tasks.form.time');
  const value = new Date(due.dueAt);
  return (
    <View style={styles.row}>
      <Icon icon={Clock} color="secondary" />
      <Text aria-hidden variant="row" style={styles.label}>
        {label}
      </Text>
      <TimePicker
        label={label}
        value={value}
        formattedValue={formatTime(value)}
        uses24HourClock={uses24HourClock}
        onChange={(time) => onChange(copyTimeToDate(time, getDueDate(due)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
