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
  const showsTabName = tabName !== undefined;
  const showsOverdueLabel = isOverdue && !isOverdueImplied;
  const separator = (
    <Text variant="caption" color="secondary" style={styles.separator}>
      ·
    </Text>
  );
  return (
    <View style={styles.details}>
      {showsTabName && (
        <View style={styles.detail}>
          <Text variant="caption" color="accent" numberOfLines={1} style={styles.text}>
            {tabName}
          </Text>
        </View>
      )}
      {showsOverdueLabel && (
        <View style={styles.detail}>
          {showsTabName && separator}
          <Text variant="caption" color="danger">
            {t('tasks.sections.overdue')}
          </Text>
        </View>
      )}
      {hasDue(task) && (
        <View style={styles.detail}>
          {(showsTabName || showsOverdueLabel) && separator}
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
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, overflow: 'hidden' },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Positioned in the column gap, so `details` clips it when its detail wraps to a new line.
  separator: {
    position: 'absolute',
    top: 0,
    left: -spacing.md,
    width: spacing.md,
    textAlign: 'center',
  },
  text: { flexShrink: 1 },
});
