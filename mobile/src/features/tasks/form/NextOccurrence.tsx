import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import { getDueDate, type OptionalDue } from '../dueDate';
import { computeNextDue, type Recurrence } from '../recurrence';

export function NextOccurrence({ task }: { task: OptionalDue & Recurrence }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useCalendar();
  const nextDue = computeNextDue(task);
  if (!nextDue) return null;
  return (
    <Text variant="caption" color="secondary" style={styles.caption}>
      {t('tasks.repeat.next', { date: formatDate(getDueDate(nextDue), 'long') })}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
