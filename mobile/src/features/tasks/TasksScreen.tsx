import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ReminderPermissionBanner } from '../reminders/ReminderPermissionBanner';
import { useSettings } from '../settings/SettingsContext';
import { FirstSyncCard } from '../sync/FirstSyncCard';
import { useIsFirstSync } from '../sync/useIsFirstSync';
import { hasDue } from './dueDate';
import { ManualTaskList } from './ManualTaskList';
import { NoPendingTasks } from './NoPendingTasks';
import { TaskListFallback } from './TaskListFallback';
import { TaskListHeader } from './TaskListHeader';
import { useListOpenTasksQuery } from './tasksApi';
import { TaskSectionList, type TaskListProps } from './TaskSectionList';
import { TasksToolbar } from './TasksToolbar';
import { useTaskFilter } from './useTaskFilter';

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const { taskSort, lastTabId } = useSettings();
  const { tabs, selectedTab } = useTaskFilter();
  const tabId = selectedTab?.id ?? null;
  const tasksQuery = useListOpenTasksQuery({ tabId, sort: taskSort });
  const isFirstSync = useIsFirstSync();
  const isAwaitingSync = isFirstSync === true && tasksQuery.currentData?.length === 0;
  const tasks = isAwaitingSync ? undefined : tasksQuery.currentData;
  const hasAddButton = isAwaitingSync ? tabs.length > 0 : Boolean(tasksQuery.data?.length);

  function addTask(): void {
    const tab = selectedTab ?? tabs.find(({ id }) => id === lastTabId) ?? tabs[0];
    if (tab) navigation.navigate('NewTask', { tabId: tab.id });
  }

  const caption = tasks ? t('tasks.pendingCount', { count: tasks.length }) : ' ';
  const listProps: TaskListProps = {
    tasks,
    tabs,
    header: (
      <>
        <TaskListHeader caption={caption} title={t('tasks.title')} />
        {isAwaitingSync && <FirstSyncCard />}
        {tasks?.some(hasDue) && <ReminderPermissionBanner isHiddenWhenDenied />}
      </>
    ),
    emptyState: tasks ? (
      <NoPendingTasks onAddTask={addTask} />
    ) : (
      <TaskListFallback query={tasksQuery} />
    ),
  };
  return (
    <Screen>
      <TasksToolbar visibleTasks={tasks ?? []} />
      {taskSort === 'manual' ? (
        <ManualTaskList {...listProps} tabId={tabId} />
      ) : (
        <TaskSectionList {...listProps} grouping={taskSort === 'due' ? 'date' : 'priority'} />
      )}
      {hasAddButton && (
        <FloatingButton
          label={t('tasks.task')}
          accessibilityLabel={t('tasks.add')}
          onPress={addTask}
        />
      )}
    </Screen>
  );
}
