import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createAttachmentNotebook } from '../../test/attachments';
import type { Database } from '../db/database';
import type { RowReference } from '../db/entities';
import { useListAttachmentsOfSamePageQuery } from '../features/attachments/attachmentsApi';
import { useFindPageSummaryQuery } from '../features/pages/pagesApi';
import { useFindTaskQuery } from '../features/tasks/tasksApi';
import { createTask } from '../features/tasks/tasksRepository';
import { moveToTrash } from '../features/trash/trashRepository';
import { createStore } from './store';

/** Mounts `useQuery` before and after the deletion of `row`, and returns its first data after. */
async function remountAfterDeletion(
  database: Database,
  row: RowReference,
  useQuery: () => { data?: unknown },
) {
  jest.useFakeTimers();
  // No commit reaches this store, as while a pending request delays invalidation.
  const store = createStore({ ...database, subscribeToCommits: () => jest.fn() }, jest.fn());
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store}>{children}</Provider>
  );

  async function readFirstData() {
    const { result, unmount } = renderHook(useQuery, { wrapper });
    await waitFor(() => expect(result.current.data).toBeDefined());
    unmount();
    jest.advanceTimersByTime(0);
    return result.current.data;
  }

  await readFirstData();
  await moveToTrash(database, row);
  return readFirstData();
}

test('a task that was just deleted is not read from the cache', async () => {
  const { database, tabId } = await createAttachmentNotebook();
  const id = await createTask(database, { tabId, title: 'Call' });
  const useTask = () => useFindTaskQuery(id);
  expect(await remountAfterDeletion(database, { entity: 'task', id }, useTask)).toBeNull();
});

test('a page that was just deleted is not read from the cache', async () => {
  const { database, pageId: id } = await createAttachmentNotebook();
  const usePage = () => useFindPageSummaryQuery(id);
  expect(await remountAfterDeletion(database, { entity: 'page', id }, usePage)).toBeNull();
});

test('an attachment that was just deleted is not read from the cache', async () => {
  const { database, attachPdf } = await createAttachmentNotebook();
  const id = await attachPdf();
  const useFiles = () => useListAttachmentsOfSamePageQuery(id);
  expect(await remountAfterDeletion(database, { entity: 'attachment', id }, useFiles)).toEqual([]);
});
