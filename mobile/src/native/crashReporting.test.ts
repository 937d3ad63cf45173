// Runs the real SDK. The transport stores each envelope and opens no connection.
import * as Sentry from '@sentry/react-native';
import { createCrashReporting } from './crashReporting';

const DSN = 'https://key@sentry.invalid/1';
const NOTE_TEXT = 'biopsy';
const BUNDLE_FRAME = '    at savePage (address at index.android.bundle:1:4200)';

function createReporter(dsn: string | undefined) {
  const envelopes: unknown[] = [];
  const crashReporting = createCrashReporting(dsn, {
    transport: () => ({
      send(envelope) {
        envelopes.push(envelope);
        return Promise.resolve({});
      },
      flush: () => Promise.resolve(true),
    }),
  });
  async function listEnvelopes() {
    await Sentry.flush();
    return envelopes.map((envelope) => JSON.stringify(envelope));
  }
  return { crashReporting, listEnvelopes };
}

/** Gives `error` the stack format of a release build on Hermes. */
function addReleaseStack(error: Error) {
  error.stack = `${error.name}: ${error.message}\n${BUNDLE_FRAME}`;
  return error;
}

/** Passes `error` to React Native's handler of uncaught errors, and returns the one envelope. */
async function reportUncaughtError(error: unknown, arrange?: () => void) {
  const { crashReporting, listEnvelopes } = createReporter(DSN);
  crashReporting.start();
  arrange?.();
  ErrorUtils.getGlobalHandler()(error, true);
  const envelopes = await listEnvelopes();
  expect(envelopes).toHaveLength(1);
  return envelopes[0];
}

// Sentry calls the previous handler, and the default one rethrows.
beforeAll(() => ErrorUtils.setGlobalHandler(() => undefined));
afterEach(() => Sentry.close());

test.each<[string, unknown]>([
  ['the message', addReleaseStack(new Error(`cannot save ${NOTE_TEXT}`))],
  [
    'a line that resembles a frame',
    addReleaseStack(new Error(`x\n at ${NOTE_TEXT} (${NOTE_TEXT}:9:30)`)),
  ],
  ['the name', Object.assign(new Error('failed'), { name: NOTE_TEXT })],
  ['the cause', new Error('failed', { cause: new Error(NOTE_TEXT) })],
  ['a property', Object.assign(new Error('failed'), { plainText: NOTE_TEXT })],
  ['a thrown string', NOTE_TEXT],
  ['a thrown object', { [NOTE_TEXT]: NOTE_TEXT }],
])('note text in %s never reaches the transport', async (_location, error) => {
  expect(await reportUncaughtError(error)).not.toContain(NOTE_TEXT);
});

test('note text in the scope never reaches the transport', async () => {
  const envelope = await reportUncaughtError(new Error('failed'), () => {
    Sentry.addBreadcrumb({ message: NOTE_TEXT });
    Sentry.setExtra('title', NOTE_TEXT);
    Sentry.setContext('page', { title: NOTE_TEXT });
  });
  expect(envelope).not.toContain(NOTE_TEXT);
});

test('numbers in note text are not sent as a line and a column', async () => {
  const error = addReleaseStack(new Error('x\n at home (safe:4711:15)'));
  expect(await reportUncaughtError(error)).not.toContain('"lineno":4711');
});

test('a report has the type of the error and its position in the bundle', async () => {
  const envelope = await reportUncaughtError(addReleaseStack(new TypeError(NOTE_TEXT)));
  expect(envelope).toContain('"type":"TypeError"');
  expect(envelope).toContain('"filename":"app:///index.android.bundle","lineno":1,"colno":4200');
});

test('a render error is reported as unhandled', async () => {
  const { crashReporting, listEnvelopes } = createReporter(DSN);
  crashReporting.start();
  crashReporting.reportRenderError(new Error('failed'));
  expect(await listEnvelopes()).toEqual([expect.stringContaining('"handled":false')]);
});

test('nothing is sent after stop', async () => {
  const { crashReporting, listEnvelopes } = createReporter(DSN);
  crashReporting.start();
  crashReporting.stop();
  await Sentry.flush();
  crashReporting.reportRenderError(new Error('failed'));
  expect(await listEnvelopes()).toEqual([]);
});

test('the SDK does not start without a DSN', () => {
  const previousClient = Sentry.getClient();
  createReporter(undefined).crashReporting.start();
  expect(Sentry.getClient()).toBe(previousClient);
});
