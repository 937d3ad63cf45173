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
  const separator = (
    <Text variant="caption" color="secondary">
      ·
    </Text>
  );
  return (
    <View style={styles.details}>
      {tabName !== undefined && (
        <View style={styles.detail}>
          <Text variant="caption" color="accent" numberOfLines={1} style={styles.text}>
            {tabName}
          </Text>
          {hasDue(task) && separator}
        </View>
      )}
      {isOverdue && !isOverdueImplied && (
        <View style={styles.detail}>
          <Text variant="caption" color="danger">
            {t('tasks.sections.overdue')}
          </Text>
          {separator}
        </View>
      )}
      {hasDue(task) && (
        <View style={styles.detail}>
          <Text variant="caption" color={dueColor} style={styles.text}>
            {describeDue(task, calendar, impliedDate)}
          </Text>
          {task.recurRule !== 'none' && (
            <View role="img" aria-label={t('tasks.repeats')}>
              <Icon icon={Repeat} size="small" color={dueColor} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
