import type { AxiosProgressEvent } from 'axios';
import { stubRequests } from '../../test/account';
import { createApiClient } from './apiClient';
import { getApiErrorCode } from './ApiError';

function pullChanges() {
  return createApiClient({ serverUrl: 'https://daybinder.invalid', token: 'secret' }).pullChanges(
    {},
  );
}

/** The request ends only when it is aborted. */
function startStalledRequest() {
  jest.useFakeTimers();
  const request = stubRequests().mockImplementation(
    ({ signal }) => new Promise((_, reject) => void signal?.addEventListener?.('abort', reject)),
  );
  const onFailure = jest.fn(getApiErrorCode);
  pullChanges().catch(onFailure);
  return { onFailure, config: request.mock.lastCall?.[0] };
}

test('sends the token as a Bearer header', async () => {
  const request = stubRequests();
  await pullChanges();
  expect(request.mock.lastCall?.[0].headers).toEqual({ Authorization: 'Bearer secret' });
});

test.each([
  ['the page of a captive portal', 200, '<html>', 'network'],
  ['a 401 from a proxy', 401, '<html>', 'network'],
  ['a 413 from a proxy', 413, '<html>', 'payload_too_large'],
  ['a 401 from the server', 401, { error: { code: 'unauthorized', message: '' } }, 'unauthorized'],
])('classifies %s', async (_, status, data, code) => {
  stubRequests().mockResolvedValue({ status, data, headers: {} });
  await expect(pullChanges()).rejects.toMatchObject({ code });
});

test('times out after 15 s without progress', async () => {
  const { onFailure } = startStalledRequest();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(onFailure).toHaveReturnedWith('timeout');
});

test('progress restarts the timeout', async () => {
  const { onFailure, config } = startStalledRequest();
  await jest.advanceTimersByTimeAsync(14_000);
  config?.onUploadProgress?.({ loaded: 1 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(14_000);
  expect(onFailure).not.toHaveBeenCalled();
});
