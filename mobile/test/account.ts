import axios, { type AxiosRequestConfig } from 'axios';
import type { PushRequest, VerifyResponse } from '../src/api/generated/schema';
import type { Database } from '../src/db/database';
import { openAccount } from '../src/features/auth/account';
import { createNotebook } from './notebook';

export function buildSession(userId = 'user-1'): VerifyResponse {
  return {
    token: `token-of-${userId}`,
    user: { id: userId, email: `${userId}@example.com`, createdAt: '2027-01-01T00:00:00.000Z' },
  };
}

/** A signed-in notebook with the page "Original" and an empty outbox. */
export async function createSyncedNotebook() {
  const notebook = await createNotebook();
  const pageId = await notebook.addPage({ text: 'Original' });
  const account = await openAccount(notebook.database, notebook.services);
  await account.signIn(buildSession(), 'upload');
  await notebook.database.query('DELETE FROM outbox');
  return { ...notebook, account, pageId };
}

export async function listOutboxPayloads(database: Database) {
  const entries = await database.query<{ payloadJson: string }>(
    'SELECT payloadJson FROM outbox ORDER BY sequence',
  );
  return entries.map(({ payloadJson }) => JSON.parse(payloadJson) as Record<string, unknown>);
}

function buildResponseBody({ url, data }: AxiosRequestConfig) {
  if (url === '/sync/pull') return { changes: [], cursor: '1', hasMore: false };
  if (url !== '/sync/push') return '';
  const { mutations } = data as PushRequest;
  return { results: mutations.map(({ mutationId }) => ({ mutationId, status: 'accepted' })) };
}

/** Replaces HTTP with a server that accepts every push and has nothing to pull. */
export function stubRequests() {
  return jest
    .spyOn(axios, 'request')
    .mockReset()
    .mockImplementation((config) =>
      Promise.resolve({ status: 200, data: buildResponseBody(config) }),
    );
}
