import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../startup/runtime';
import { useCalendar } from '../calendar/CalendarContext';
import { describeDue } from './describeTask';
import type { TaskSummary } from './taskListRepository';
import { useCompleteTaskMutation, useReopenTaskMutation } from './tasksApi';

/**
 * Returns a function that completes an open task or reopens a completed one, and offers Undo.
 * It resolves to whether the write succeeded.
 */
export function useToggleTask(): (task: TaskSummary) => Promise<boolean> {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const calendar = useCalendar();
  const [completeTask] = useCompleteTaskMutation();
  const [reopenTask] = useReopenTaskMutation();

  async function completeTaskWithUndo(id: string): Promise<boolean> {
    const { data: nextDue, error } = await completeTask(id);
    if (error) return false;
    toasts.show({
      message: nextDue
        ? t('tasks.complete.doneWithNext', { date: describeDue(nextDue, calendar) })
        : t('tasks.complete.done'),
      action: { label: t('common.undo'), onPress: () => reopenTask(id) },
    });
    return true;
  }

  async function reopenTaskWithUndo(id: string): Promise<boolean> {
    const { error } = await reopenTask(id);
    if (error) return false;
    toasts.show({
      message: t('tasks.reopen.done'),
      action: { label: t('common.undo'), onPress: () => completeTask(id) },
    });
    return true;
  }

  return ({ id, completedAt }) => (completedAt ? reopenTaskWithUndo(id) : completeTaskWithUndo(id));
}
