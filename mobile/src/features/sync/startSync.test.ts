import { createSyncedNotebook, listOutboxPayloads, stubRequests } from '../../../test/account';
import { savePageContent } from '../pages/pagesRepository';
import { startSync } from './startSync';

/** Starts sync and lets its first cycle end. The requests of that cycle are not counted. */
async function startSignedIn() {
  const notebook = await createSyncedNotebook();
  const { database, services, account, pageId } = notebook;
  const request = stubRequests();
  jest.useFakeTimers();
  const sync = startSync(database, services, account);
  await jest.advanceTimersByTimeAsync(0);
  request.mockClear();
  return {
    ...notebook,
    request,
    sync,
    saveText: (text: string) =>
      savePageContent(database, pageId, { bodyJson: text, plainText: text }),
    announceCursor: (cursor: string) =>
      services.server.sockets.at(-1)?.emit('message', { data: JSON.stringify({ cursor }) }),
    countRequestsAfter: async (elapsedMs: number, path: string) => {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return request.mock.calls.filter(([{ url }]) => url === path).length;
    },
  };
}

test('a local write is pushed at once', async () => {
  const { saveText, countRequestsAfter } = await startSignedIn();
  await saveText('one');
  expect(await countRequestsAfter(0, '/sync/push')).toBe(1);
});

test('continuous typing is pushed every 10 s', async () => {
  const { saveText, announceCursor, countRequestsAfter } = await startSignedIn();
  announceCursor('1');
  for (let elapsedSec = 0; elapsedSec < 38; elapsedSec += 2) {
    await saveText(String(elapsedSec));
    await jest.advanceTimersByTimeAsync(2000);
  }
  expect(await countRequestsAfter(0, '/sync/push')).toBe(4);
});

test('a save in the background does not wait for the push interval', async () => {
  const { database, services, saveText } = await startSignedIn();
  await saveText('one');
  services.lifecycle.emit('background');
  await jest.advanceTimersByTimeAsync(0);
  await saveText('two');
  await jest.advanceTimersByTimeAsync(0);
  expect(await listOutboxPayloads(database)).toEqual([]);
});

test('returning to the foreground pulls', async () => {
  const { services, countRequestsAfter } = await startSignedIn();
  services.lifecycle.emit('active');
  expect(await countRequestsAfter(0, '/sync/pull')).toBe(1);
});

test('an offline edit is pushed on reconnect, and not before', async () => {
  const { services, saveText, countRequestsAfter } = await startSignedIn();
  services.network.setState({ isConnected: false, isWifi: false });
  await saveText('one');
  expect(await countRequestsAfter(120_000, '/sync/push')).toBe(0);
  services.network.setState({ isConnected: true, isWifi: false });
  expect(await countRequestsAfter(0, '/sync/push')).toBe(1);
});

test.each([
  ['a new cursor', '2', 1],
  ['the stored cursor', '1', 0],
])('an event with %s (%s) causes %i pulls', async (_, cursor, expectedCount) => {
  const { announceCursor, countRequestsAfter } = await startSignedIn();
  announceCursor(cursor);
  expect(await countRequestsAfter(45_000, '/sync/pull')).toBe(expectedCount);
});

test('polls every 15 s while the socket is down', async () => {
  const { countRequestsAfter } = await startSignedIn();
  expect(await countRequestsAfter(45_000, '/sync/pull')).toBe(3);
});

test('the token is the first message of the socket, and is not in its URL', async () => {
  const [socket] = (await startSignedIn()).services.server.sockets;
  socket?.emit('open');
  expect(socket).toMatchObject({
    url: 'wss://daybinder.invalid/sync/events',
    sentMessages: ['{"token":"token-of-user-1"}'],
  });
});

test('a socket that misses its heartbeats is replaced', async () => {
  const { services, announceCursor } = await startSignedIn();
  announceCursor('1');
  await jest.advanceTimersByTimeAsync(61_000);
  expect(services.server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a 500 is retried after 1, 2, 4 and 8 s, even if the user writes in between', async () => {
  const { request, saveText, countRequestsAfter } = await startSignedIn();
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  request.mockResolvedValue({ status: 500, data: '', headers: {} });
  await saveText('one');
  await jest.advanceTimersByTimeAsync(11_000);
  await saveText('two');
  expect([
    await countRequestsAfter(3999, '/sync/push'),
    await countRequestsAfter(1, '/sync/push'),
  ]).toEqual([4, 5]);
  random.mockRestore();
});

test('a 401 stops sync and keeps the outbox', async () => {
  const { account, database, request, saveText, countRequestsAfter } = await startSignedIn();
  request.mockResolvedValue({
    status: 401,
    data: { error: { code: 'unauthorized', message: '' } },
    headers: {},
  });
  await saveText('one');
  expect(await countRequestsAfter(120_000, '/sync/push')).toBe(1);
  expect(account.state.get().status).toBe('expired');
  expect(await listOutboxPayloads(database)).toHaveLength(1);
});
