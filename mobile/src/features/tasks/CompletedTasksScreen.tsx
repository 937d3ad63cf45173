import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBar } from '../../components/HeaderBar';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../navigation/BackButton';
import { TaskListFallback } from './TaskListFallback';
import { TaskListHeader } from './TaskListHeader';
import { useListCompletedTasksQuery } from './tasksApi';
import { TaskSectionList } from './TaskSectionList';
import { useTaskFilter } from './useTaskFilter';

export function CompletedTasksScreen(): ReactElement {
  const { t } = useTranslation();
  const { tabs, selectedTab } = useTaskFilter();
  const tasksQuery = useListCompletedTasksQuery({ tabId: selectedTab?.id ?? null });
  const tasks = tasksQuery.currentData;

  const caption = tasks ? t('tasks.count', { count: tasks.length }) : ' ';
  const emptyState = (
    <EmptyState
      icon={CircleCheck}
      title={t('tasks.completed.emptyTitle')}
      message={t('tasks.completed.emptyMessage')}
    />
  );
  return (
    <Screen>
      <HeaderBar leading={<BackButton />} />
      <TaskSectionList
        tasks={tasks}
        tabs={tabs}
        grouping="date"
        header={<TaskListHeader caption={caption} title={t('tasks.completed.title')} />}
        emptyState={tasks ? emptyState : <TaskListFallback query={tasksQuery} />}
      />
    </Screen>
  );
}
