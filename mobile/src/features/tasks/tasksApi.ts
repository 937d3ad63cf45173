import type { ChangeTag } from '../../db/database';
import { defineMutation, defineQuery, defineRowQuery, notebookApi } from '../../store/notebookApi';
import {
  countOpenTasks,
  countOverdueTasks,
  countTasksInTab,
  listCompletedTasks,
  listOpenTasks,
  listTasksDueOn,
} from './taskListRepository';
import {
  completeTask,
  createTask,
  deleteTask,
  findTask,
  listTasksByIds,
  reopenTask,
  reorderTask,
  updateTask,
} from './tasksRepository';

/** Deleting or restoring a Tab changes which tasks are live. */
const TASK_TAGS: ChangeTag[] = ['tab', 'task'];

export const {
  useListOpenTasksQuery,
  useListCompletedTasksQuery,
  useListTasksDueOnQuery,
  useLazyListTasksByIdsQuery,
  useFindTaskQuery,
  useCountOpenTasksQuery,
  useCountOverdueTasksQuery,
  useCountTasksInTabQuery,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useCompleteTaskMutation,
  useReopenTaskMutation,
  useDeleteTaskMutation,
  useReorderTaskMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listOpenTasks: build.query(defineQuery(listOpenTasks, TASK_TAGS)),
    listCompletedTasks: build.query(defineQuery(listCompletedTasks, TASK_TAGS)),
    listTasksDueOn: build.query(defineQuery(listTasksDueOn, TASK_TAGS)),
    listTasksByIds: build.query(defineQuery(listTasksByIds, [])),
    findTask: build.query(defineRowQuery(findTask, TASK_TAGS)),
    countOpenTasks: build.query(defineQuery(countOpenTasks, TASK_TAGS)),
    countOverdueTasks: build.query(defineQuery(countOverdueTasks, TASK_TAGS)),
    countTasksInTab: build.query(defineQuery(countTasksInTab, TASK_TAGS)),
    createTask: build.mutation(defineMutation(createTask)),
    updateTask: build.mutation(defineMutation(updateTask)),
    completeTask: build.mutation(defineMutation(completeTask)),
    reopenTask: build.mutation(defineMutation(reopenTask)),
    deleteTask: build.mutation(defineMutation(deleteTask)),
    reorderTask: build.mutation(defineMutation(reorderTask)),
  }),
});
