import { addEventListener, getInitialURL } from 'expo-linking';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createEmitter } from '../lib/emitter';
import { deliverQueuedIntents } from './intentQueue';
import { createShareIntents } from './shareIntents';

const mockShares = createEmitter<{ value: unknown }>();
const mockGetShareIntent = jest.fn();
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual<object>('expo-share-intent'),
  getScheme: () => 'daybinder',
  getShareExtensionKey: () => 'daybinderShareKey',
  ShareIntentModule: {
    addListener: (_: string, listener: () => void) => mockShares.subscribe(listener),
    clearShareIntent: jest.fn(),
    getShareIntent: (url: string) => void mockGetShareIntent(url),
  },
}));
jest.mock('./intentQueue');

beforeEach(() => jest.clearAllMocks());

async function launchApp(platform: 'ios' | 'android', launchUrl: string | null = null) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getInitialURL).mockResolvedValue(launchUrl);
  const listener = jest.fn();
  const shareIntents = createShareIntents();
  shareIntents.subscribe(listener);
  await setImmediate();
  return { listener, shareIntents };
}

test('reads a file shared on Android from its content URI', async () => {
  const { listener } = await launchApp('android');
  const file = {
    contentUri: 'content://mail/1',
    filePath: '/cache/a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  };
  mockShares.emit({ value: { files: [file] } });
  expect(listener.mock.lastCall).toMatchObject([
    { files: [{ uri: 'content://mail/1', name: 'a.pdf', mime: 'application/pdf' }] },
  ]);
});

test('reads a link shared on iOS with its title', async () => {
  const { listener } = await launchApp('ios');
  mockShares.emit({
    value: JSON.stringify({
      weburls: [{ url: 'https://example.com', meta: '{"title":"Example"}' }],
    }),
  });
  expect(listener).toHaveBeenCalledWith({
    files: [],
    text: 'https://example.com',
    title: 'Example',
  });
});

test('requests the share that launched the app on iOS', async () => {
  await launchApp('ios', 'daybinder://dataUrl=daybinderShareKey#file');
  expect(mockGetShareIntent).toHaveBeenLastCalledWith('daybinder://dataUrl=daybinderShareKey#file');
});

test('decodes the name of a file opened with the app on iOS', async () => {
  const { listener } = await launchApp('ios', 'file:///Inbox/Plan%20%232.pdf');
  expect(listener.mock.lastCall).toMatchObject([{ files: [{ name: 'Plan #2.pdf' }] }]);
});

test('reports a text file opened with the app on Android once, as a file', async () => {
  const { listener } = await launchApp('android');
  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: 'content://files/1' });
  mockShares.emit({ value: { text: 'content://files/1' } });
  await setImmediate();
  expect(listener.mock.calls).toMatchObject([[{ files: [expect.anything()], text: '' }]]);
});

test('Android requests the queued shares again for a new activity', async () => {
  const { listener, shareIntents } = await launchApp('android');
  shareIntents.subscribe(listener);
  expect(deliverQueuedIntents).toHaveBeenNthCalledWith(2, [
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
    'android.intent.action.VIEW',
  ]);
});

test('Android leaves the launch URL to the queue', async () => {
  const { listener } = await launchApp('android', 'content://files/1');
  expect(listener).not.toHaveBeenCalled();
});

test('iOS delivers the launch URL once', async () => {
  const { listener, shareIntents } = await launchApp('ios', 'file:///Inbox/a.pdf');
  shareIntents.subscribe(listener);
  await setImmediate();
  expect(listener).toHaveBeenCalledTimes(1);
});
