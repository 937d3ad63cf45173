import {
  buildSession,
  createSyncedNotebook,
  listOutboxPayloads,
  stubRequests,
} from '../../../test/account';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openDatabase } from '../../db/database';
import { getSettings } from '../settings/settingsRepository';
import { createSyncCycle } from '../sync/syncCycle';
import { listTabs } from '../tabs/tabsRepository';
import { openAccount } from './account';

test('a sign-in survives a restart', async () => {
  const { database, services } = await createSyncedNotebook();
  const account = await openAccount(database, services);
  expect(account.state.get()).toMatchObject({ status: 'signedIn', token: 'token-of-user-1' });
});

test('a new database clears what an earlier install left in the secure storage', async () => {
  const services = createFakeServices();
  await services.secureStorage.setValue('session', JSON.stringify(buildSession()));
  await openAccount(await openDatabase(services), services);
  expect(await services.secureStorage.getValue('session')).toBeNull();
});

test('a database restored without the secure storage needs a new sign-in', async () => {
  const { database, services } = await createSyncedNotebook();
  await services.secureStorage.deleteValue('session');
  expect((await openAccount(database, services)).state.get().status).toBe('expired');
});

test('a token of another account is not used for the database', async () => {
  const { database, services } = await createSyncedNotebook();
  await services.secureStorage.setValue('session', JSON.stringify(buildSession('user-2')));
  expect((await openAccount(database, services)).state.get().status).toBe('expired');
});

test('a 401 for an earlier token is ignored', async () => {
  const { account } = await createSyncedNotebook();
  account.expireToken('earlier');
  expect(account.state.get().status).toBe('signedIn');
});

test('signing in to the same account again enqueues nothing', async () => {
  const { account, database } = await createSyncedNotebook();
  await account.signIn(buildSession(), 'upload');
  expect(await listOutboxPayloads(database)).toEqual([]);
});

test('uploading to another account requeues the media', async () => {
  const { account, database, pageId } = await createSyncedNotebook();
  await database.query(
    `INSERT INTO attachments (id, pageId, kind, name, mime, sizeBytes, remoteKey, uploadState, createdAt, updatedAt)
     VALUES ('file', ?, 'file', 'Plan.pdf', 'application/pdf', 1, 'key', 'done', '', '')`,
    [pageId],
  );
  await account.signIn(buildSession('user-2'), 'upload');
  expect(await database.query('SELECT remoteKey, uploadState FROM attachments')).toEqual([
    { remoteKey: null, uploadState: 'pending' },
  ]);
});

describe('a sign-out with no connection', () => {
  async function signOutOffline() {
    const notebook = await createSyncedNotebook();
    stubRequests().mockRejectedValue(new Error('Network Error'));
    await notebook.account.signOutAndWipe();
    return notebook;
  }

  test('wipes the notes', async () => {
    const { database } = await signOutOffline();
    expect(
      await database.query('SELECT id FROM pages UNION ALL SELECT id FROM searchEntries'),
    ).toEqual([]);
  });

  test('resets the settings', async () => {
    const { database } = await signOutOffline();
    expect((await getSettings(database)).hasSeenWelcome).toBe(false);
  });

  test('deletes the token', async () => {
    const { services } = await signOutOffline();
    expect(await services.secureStorage.getValue('session')).toBeNull();
  });
});

test('a sign-out revokes the token', async () => {
  const { account } = await createSyncedNotebook();
  const request = stubRequests();
  await account.signOutAndWipe();
  expect(request.mock.lastCall?.[0].url).toBe('/auth/sign-out');
});

test('a pull that is answered after a sign-out is not stored', async () => {
  const { account, database } = await createSyncedNotebook();
  stubRequests();
  const api = {
    pushMutations: jest.fn(),
    pullChanges: () =>
      account.signOutAndWipe().then(() => ({ changes: [], cursor: '1', hasMore: false })),
  };
  await expect(createSyncCycle(database, api, 'user-1')()).rejects.toThrow('no longer belongs');
});

test('a failed account deletion keeps the notes', async () => {
  const { account, database } = await createSyncedNotebook();
  stubRequests().mockRejectedValue(new Error('Network Error'));
  await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'network' });
  expect(await listTabs(database)).toHaveLength(1);
});
