import { listOpenTasks } from '../src/features/tasks/taskListRepository';
import type { TaskSort } from '../src/features/tasks/taskOrder';
import { createTask, type NewTask } from '../src/features/tasks/tasksRepository';
import { createNotebook } from './notebook';

/** Extends `createNotebook` with builders for tasks. */
export async function createTaskNotebook() {
  const notebook = await createNotebook();
  const { database } = notebook;

  const addTask = (fields: Partial<NewTask> = {}) =>
    createTask(database, { tabId: notebook.tabId, title: 'Call', ...fields });
  const listOpen = (sort: TaskSort = 'manual', tabId: string | null = null) =>
    listOpenTasks(database, { sort, tabId });
  const listOpenTitles = async (...filter: Parameters<typeof listOpen>) =>
    (await listOpen(...filter)).map(({ title }) => title);

  return { ...notebook, addTask, listOpen, listOpenTitles };
}
