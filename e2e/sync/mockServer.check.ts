import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMockServer } from '../../dev/mockServer/startMockServer';

void test('a fault set over HTTP applies to its path prefix only', async (context) => {
  const { url, stop } = await startMockServer();
  context.after(stop);
  await fetch(`${url}/mock/fault`, { method: 'PUT', body: '{"status":413,"pathPrefix":"/sync"}' });
  assert.equal((await fetch(`${url}/sync/pull`)).status, 413);
  assert.equal((await fetch(`${url}/livez`)).status, 200);
});
