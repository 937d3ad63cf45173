import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import { describeDue } from './describeTask';
import { hasDue } from './dueDate';
import type { TaskSummary } from './taskListRepository';

/** What the heading above a row already says, so that the row leaves it out. */
export interface ImpliedDetails {
  impliedDate?: LocalDate | undefined;
  isOverdueImplied?: boolean;
}

interface TaskDetailsProps extends ImpliedDetails {
  task: TaskSummary;
  tabName: string | undefined;
  isOverdue: boolean;
}

/** The line under a task's title: its Tab, when it is due, and whether it repeats. */
export function TaskDetails({
  task,
  tabName,
  isOverdue,
  impliedDate,
  isOverdueImplied = false,
}: TaskDetailsProps): ReactElement {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const dueColor = isOverdue ? 'danger' : 'secondary';
  return (
    <View style={styles.details}>
      <Text variant="caption" color="secondary" style={styles.text}>
        <Text variant="caption" color="accent">
          {tabName}
        </Text>
        {tabName !== undefined && hasDue(task) && ' · '}
        {hasDue(task) && (
          <Text variant="caption" color={dueColor}>
            {isOverdue && !isOverdueImplied && `${t('tasks.sections.overdue')} · `}
            {describeDue(task, calendar, impliedDate)}
          </Text>
        )}
      </Text>
      {hasDue(task) && task.recurRule !== 'none' && (
        <View role="img" aria-label={t('tasks.repeats')}>
          <Icon icon={Repeat} size="small" color={dueColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
