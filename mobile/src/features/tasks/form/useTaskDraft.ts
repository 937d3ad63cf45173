import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskRow } from '../../../db/entities';
import { MAX_BODY_MEGABYTES, MAX_TASK_TITLE_LENGTH } from '../../../db/limits';
import { countCodePoints } from '../../../lib/codePoints';
import { normalizeLine } from '../../../lib/normalizeLine';
import { useRuntime } from '../../../startup/runtime';
import { useListTabsQuery } from '../../tabs/tabsApi';
import type { Tab } from '../../tabs/tabsRepository';
import { areNotesTooLong, validateTaskTitle, type TaskFields } from '../taskFields';
import { useCreateTaskMutation, useUpdateTaskMutation } from '../tasksApi';

/** The props of a part of the Task editor. */
export interface TaskFieldsProps {
  fields: TaskFields;
  onChange: (changes: Partial<TaskFields>) => void;
}

interface TaskDraft extends TaskFieldsProps {
  tab: Tab | undefined;
  /** `fields.title` as it will be saved. */
  title: string;
  titleError: string | undefined;
  /** Set while the last edit of the notes was refused. */
  notesError: string | undefined;
  isDirty: boolean;
  /** Shows the validation errors, and returns whether there are none. */
  validateDraft: () => boolean;
  /** The draft must be valid. Resolves to whether it is now stored. */
  saveDraft: () => Promise<boolean>;
}

/**
 * Holds the user's edits over `storedTask`, and saves only those, so that a field that changes on
 * another device meanwhile is kept. With no `storedTask`, saving creates one from `initialFields`.
 */
export function useTaskDraft(initialFields: TaskFields, storedTask: TaskRow | null): TaskDraft {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const { data: tabs = [] } = useListTabsQuery();
  const [createTask, creation] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [edits, setEdits] = useState<Partial<TaskFields>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasRefusedNotes, setHasRefusedNotes] = useState(false);

  const baseFields = storedTask ?? initialFields;
  const editedFields = { ...baseFields, ...edits };
  // Another device can delete the chosen Tab.
  const tab = tabs.find(({ id }) => id === editedFields.tabId) ?? tabs[0];
  const fields = { ...editedFields, tabId: tab?.id ?? editedFields.tabId };
  const changedNames = (Object.keys(edits) as (keyof TaskFields)[]).filter(
    (name) => fields[name] !== baseFields[name],
  );

  const title = normalizeLine(fields.title);
  const errorName = validateTaskTitle(title);
  const titleError =
    errorName && (hasSubmitted || errorName === 'titleTooLong')
      ? t(`tasks.form.${errorName}`, {
          limit: MAX_TASK_TITLE_LENGTH,
          length: countCodePoints(title),
        })
      : undefined;

  function applyChanges(changes: Partial<TaskFields>): void {
    const isRefused = areNotesTooLong(changes.notes ?? '');
    setHasRefusedNotes(isRefused);
    if (!isRefused) setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function validateDraft(): boolean {
    setHasSubmitted(true);
    return errorName === null;
  }

  async function saveDraft(): Promise<boolean> {
    if (creation.isLoading || creation.isSuccess) return false;
    const values = { ...fields, title };
    const changes = Object.fromEntries(changedNames.map((name) => [name, values[name]]));
    const { error } = await (storedTask
      ? updateTask({ ...changes, id: storedTask.id })
      : createTask(values));
    if (error) return false;
    // The Page editor, unlike Tasks, has no list in which the new task appears.
    if (!storedTask && initialFields.pageId) toasts.show({ message: t('tasks.form.created') });
    return true;
  }

  return {
    fields,
    onChange: applyChanges,
    tab,
    title,
    titleError,
    notesError: hasRefusedNotes
      ? t('tasks.form.notesTooLong', { megabytes: MAX_BODY_MEGABYTES })
      : undefined,
    isDirty: changedNames.length > 0,
    validateDraft,
    saveDraft,
  };
}
