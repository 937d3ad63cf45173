import { useTranslation } from 'react-i18next';
import type { RowReference } from '../../db/entities';
import { useRuntime } from '../../startup/runtime';
import { useMoveToTrashMutation, useRestoreFromTrashMutation } from './trashApi';

/** Returns a function that moves a row to Trash and shows `message` with Undo. */
export function useMoveToTrash(): (reference: RowReference, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const [moveToTrash] = useMoveToTrashMutation();
  const [restoreFromTrash] = useRestoreFromTrashMutation();

  return async (reference, message) => {
    const { error } = await moveToTrash(reference);
    if (error) return;
    toasts.show({
      message,
      action: { label: t('common.undo'), onPress: () => restoreFromTrash(reference) },
    });
  };
}
