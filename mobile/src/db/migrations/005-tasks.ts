// The index holds every column that the Tasks overview lists, in manual order.
export const createOpenTasksIndex = `
CREATE INDEX openTasksInOrder
  ON tasks (status, deletedAt, sortOrder, id, tabId, dueAt, allDay, priority, recurRule, completedAt, title)
  WHERE status = 'open' AND deletedAt IS NULL;
`;
