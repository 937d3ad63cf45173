import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/QueryFallback';
import { FallbackScreen } from '../../../navigation/FallbackScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { DeletedItemState } from '../../trash/DeletedItemState';
import { useFindTaskQuery } from '../tasksApi';
import { TaskEditor } from './TaskEditor';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  const taskQuery = useFindTaskQuery(route.params.taskId);
  const task = taskQuery.data;
  // The editor stays open if sync deletes the task, so that unsaved edits are not lost.
  const [lastLiveTask, setLastLiveTask] = useState(task);
  if (task && task !== lastLiveTask) setLastLiveTask(task);

  if (lastLiveTask) {
    return (
      <TaskEditor
        initialFields={lastLiveTask}
        storedTask={task ?? null}
        isDeletedElsewhere={!task}
      />
    );
  }
  return (
    <FallbackScreen>
      {task === null ? (
        <DeletedItemState title={t('tasks.deleted')} />
      ) : (
        <QueryFallback query={taskQuery} />
      )}
    </FallbackScreen>
  );
}
