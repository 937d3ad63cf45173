import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { TaskRow } from '../../../db/entities';
import { useRuntime } from '../../../startup/runtime';
import { useRestoreFromTrashMutation } from '../../trash/trashApi';
import { computeNextDue } from '../recurrence';
import { useDeleteTaskMutation } from '../tasksApi';
import type { TaskDeletion } from '../tasksRepository';
import { useFormSheet } from './useFormSheet';

const DELETION_CHOICES = [
  { scope: 'occurrence', icon: Trash },
  { scope: 'series', icon: CalendarOff },
] as const;

interface TaskActionsProps {
  task: TaskRow;
  onShare: () => void;
  onDeleted: () => void;
}

export function TaskActions({ task, onShare, onDeleted }: TaskActionsProps): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const [deleteTask] = useDeleteTaskMutation();
  const [restoreFromTrash] = useRestoreFromTrashMutation();
  const [openSheet, setOpenSheet] = useFormSheet<'scope'>();
  const isRecurring = task.status === 'open' && computeNextDue(task) !== null;

  async function deleteTaskWithUndo(scope: TaskDeletion['scope']): Promise<void> {
    const { data: trashedIds } = await deleteTask({ id: task.id, scope });
    if (!trashedIds) return;
    onDeleted();
    toasts.show({
      message: t('tasks.delete.done'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          Promise.all(trashedIds.map((id) => restoreFromTrash({ entity: 'task', id }))),
      },
    });
  }

  const scopeActions = DELETION_CHOICES.map(({ scope, icon }) => ({
    icon,
    label: t(`tasks.delete.${scope}`),
    isDestructive: true,
    onPress: () => deleteTaskWithUndo(scope),
  }));
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Mail}
          color="accent"
          label={t('tasks.mail.shareTask')}
          trailing={null}
          onPress={onShare}
        />
        <ListRow
          icon={Trash}
          color="danger"
          label={t('tasks.delete.action')}
          trailing={null}
          onPress={() =>
            isRecurring ? setOpenSheet('scope') : void deleteTaskWithUndo('occurrence')
          }
        />
      </RowGroup>
      {openSheet === 'scope' && (
        <ActionSheet
          title={t('tasks.delete.recurringTitle')}
          actions={scopeActions}
          onClosed={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
