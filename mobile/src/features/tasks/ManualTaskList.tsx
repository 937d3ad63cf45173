import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { SortableList } from '../../components/SortableList';
import type { DragProps } from '../../components/SortableRow';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { TaskListItem } from './TaskListItem';
import type { TaskFilter, TaskSummary } from './taskListRepository';
import { useReorderTaskMutation } from './tasksApi';
import { TASK_LIST_WINDOW_SIZE, type TaskListProps } from './TaskSectionList';

export function ManualTaskList({
  tasks = [],
  tabs,
  tabId,
  header,
  emptyState,
}: TaskListProps & TaskFilter): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const now = useCurrentMinute();
  const [reorderTask] = useReorderTaskMutation();

  function renderTask(task: TaskSummary, dragProps: DragProps): ReactElement {
    const tab = tabs.find(({ id }) => id === task.tabId);
    return (
      <TabAccent colour={tab?.colour}>
        <Card style={styles.card}>
          <TaskListItem task={task} now={now} tabName={tab?.name} dragProps={dragProps} />
        </Card>
      </TabAccent>
    );
  }

  return (
    <SortableList
      items={tasks}
      renderItem={renderTask}
      pullToRefresh={pullToRefresh}
      onReorder={(reordering) => reorderTask({ ...reordering, tabId })}
      windowSize={TASK_LIST_WINDOW_SIZE}
      header={
        <>
          {header}
          {tasks.length > 0 && <SectionLabel>{t('tasks.sort.manualHint')}</SectionLabel>}
        </>
      }
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
