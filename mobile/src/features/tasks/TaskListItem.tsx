import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { DragProps } from '../../components/SortableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { isOverdue } from './dueDate';
import { PriorityBadge } from './PriorityBadge';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskDetails, type ImpliedDetails } from './TaskDetails';
import type { TaskSummary } from './taskListRepository';
import { useRowExit } from './useRowExit';
import { useToggleTask } from './useToggleTask';

interface TaskListItemProps extends ImpliedDetails {
  task: TaskSummary;
  now: Date;
  tabName?: string | undefined;
  isPriorityImplied?: boolean;
  dragProps?: DragProps;
}

/** A row of a list that holds tasks of one status, so toggling the task removes the row. */
export function TaskListItem({
  task,
  now,
  tabName,
  isPriorityImplied = false,
  dragProps,
  ...impliedDetails
}: TaskListItemProps): ReactElement {
  const navigation = useStackNavigation();
  const toggleTask = useToggleTask();
  const { isExiting, startExit, exitStyle, measureRow } = useRowExit(() => toggleTask(task));
  const isCompleted = task.completedAt !== null;
  const isChecked = isExiting ? !isCompleted : isCompleted;
  const showsOverdue = !isCompleted && isOverdue(task, now);
  const openColor = showsOverdue ? 'danger' : 'text';

  return (
    <View style={styles.clip}>
      <Animated.View onLayout={measureRow} style={[styles.row, exitStyle]}>
        <TaskCheckbox title={task.title} isChecked={isChecked} onPress={() => void startExit()} />
        <Touchable
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
          style={styles.content}
          {...dragProps}
        >
          <View style={styles.text}>
            <Text
              variant="labelMedium"
              color={isChecked ? 'secondary' : openColor}
              numberOfLines={3}
              style={isChecked && styles.checkedTitle}
            >
              {task.title}
            </Text>
            <TaskDetails
              task={task}
              tabName={tabName}
              isOverdue={showsOverdue}
              {...impliedDetails}
            />
          </View>
          {!isPriorityImplied && <PriorityBadge priority={task.priority} />}
        </Touchable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  checkedTitle: { textDecorationLine: 'line-through' },
});
