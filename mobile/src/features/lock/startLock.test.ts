import { createProtectedNotebook, PASSWORD } from '../../../test/lock';
import { updateSettings } from '../settings/settingsRepository';

const MESSAGE = { subject: 'Subject', body: 'Body' };

test('the app launches locked', async () => {
  const { launchLock } = await createProtectedNotebook();
  expect((await launchLock()).visibility.get()).toBe('locked');
});

test('the app launches locked when the secure storage is unreadable', async () => {
  const { services, launchLock } = await createProtectedNotebook();
  jest.spyOn(services.secureStorage, 'getValue').mockRejectedValue(new Error('keychain is locked'));
  expect((await launchLock()).visibility.get()).toBe('locked');
});

test('the app never locks without a password', async () => {
  const { lock, passwordStore, leaveApp } = await createProtectedNotebook();
  await passwordStore.removePassword(PASSWORD);
  leaveApp(3600);
  expect(lock.visibility.get()).toBe('visible');
});

test.each([
  [0, 0, 'locked'],
  [60, 59, 'visible'],
  [60, 60, 'locked'],
  [300, 299, 'visible'],
  [300, 300, 'locked'],
] as const)(
  'with a timeout of %i s, the app after %i s is %s',
  async (timeoutSec, seconds, expected) => {
    const { lock, leaveApp } = await createProtectedNotebook({ timeoutSec });
    leaveApp(seconds);
    expect(lock.visibility.get()).toBe(expected);
  },
);

test('an inactive app is covered but not locked', async () => {
  const { services, lock } = await createProtectedNotebook({ timeoutSec: 0 });
  services.lifecycle.emit('inactive');
  expect(lock.visibility.get()).toBe('covered');
});

test('screen privacy follows the password', async () => {
  const { services, passwordStore } = await createProtectedNotebook();
  await passwordStore.removePassword(PASSWORD);
  expect(services.screenPrivacy.setEnabled.mock.calls).toEqual([[false], [true], [false]]);
});

describe('a system dialog, with a timeout of 0', () => {
  async function openComposerFor(seconds: number) {
    const notebook = await createProtectedNotebook({ timeoutSec: 0 });
    const dialog = notebook.exemptServices.mail.composeMessage(MESSAGE);
    notebook.leaveApp(seconds);
    await dialog;
    return notebook;
  }

  test.each([
    [20, 'visible'],
    [120, 'locked'],
  ])('that is open for %i s leaves the app %s', async (seconds, expected) => {
    const { lock } = await openComposerFor(seconds);
    expect(lock.visibility.get()).toBe(expected);
  });

  test('gives no exemption once it has closed', async () => {
    const { lock, leaveApp } = await openComposerFor(20);
    leaveApp(0);
    expect(lock.visibility.get()).toBe('locked');
  });

  test('is exempt when it opens just after its call resolves', async () => {
    const { exemptServices, lock, leaveApp } = await createProtectedNotebook({ timeoutSec: 0 });
    await exemptServices.mail.shareText(MESSAGE);
    leaveApp(20);
    expect(lock.visibility.get()).toBe('visible');
  });
});

describe('biometrics', () => {
  test('a prompt that is reported as background does not lock the app again', async () => {
    const { services, lock } = await createProtectedNotebook({
      usesBiometrics: true,
      timeoutSec: 0,
    });
    services.lifecycle.emit('background');
    await lock.unlockWithBiometrics(services.biometrics);
    services.lifecycle.emit('active');
    expect(lock.visibility.get()).toBe('visible');
  });

  test('a prompt that succeeds after the user has left does not keep the app unlocked', async () => {
    const { services, lock } = await createProtectedNotebook({ usesBiometrics: true });
    services.lifecycle.emit('background');
    await lock.unlockWithBiometrics(services.biometrics);
    services.monotonicClock.advanceSeconds(60);
    services.lifecycle.emit('active');
    expect(lock.visibility.get()).toBe('locked');
  });

  test('leaving just after the prompt gets no exemption', async () => {
    const { exemptServices, lock, leaveApp } = await createProtectedNotebook({
      usesBiometrics: true,
    });
    await lock.unlockWithBiometrics(exemptServices.biometrics);
    leaveApp(60);
    expect(lock.visibility.get()).toBe('locked');
  });

  test.each([
    { usesBiometrics: true, isRecognized: true, failureCount: 0, expected: 'visible' },
    { usesBiometrics: true, isRecognized: false, failureCount: 0, expected: 'locked' },
    { usesBiometrics: false, isRecognized: true, failureCount: 0, expected: 'locked' },
    { usesBiometrics: true, isRecognized: true, failureCount: 5, expected: 'locked' },
  ])(
    'usesBiometrics $usesBiometrics, isRecognized $isRecognized and $failureCount failures leave the app $expected',
    async ({ usesBiometrics, isRecognized, failureCount, expected }) => {
      const { services, failAttempts, launchLock } = await createProtectedNotebook({
        usesBiometrics,
      });
      services.biometrics.verifyBiometrics.mockResolvedValue(isRecognized);
      await failAttempts(failureCount);
      const lock = await launchLock();
      await lock.unlockWithBiometrics(services.biometrics);
      expect(lock.visibility.get()).toBe(expected);
    },
  );
});

describe('the offer of a new password', () => {
  test('is made when the database outlives the secure storage', async () => {
    const { services, launchLock } = await createProtectedNotebook();
    await services.secureStorage.deleteValue('lock');
    expect((await launchLock()).isPasswordLost.get()).toBe(true);
  });

  test('is made even if the first write of expectsPassword was lost', async () => {
    const { database, services, launchLock } = await createProtectedNotebook();
    await updateSettings(database, { expectsPassword: false });
    await launchLock();
    await services.secureStorage.deleteValue('lock');
    expect((await launchLock()).isPasswordLost.get()).toBe(true);
  });

  test('is not repeated once it is declined', async () => {
    const { services, launchLock } = await createProtectedNotebook();
    await services.secureStorage.deleteValue('lock');
    (await launchLock()).isPasswordLost.set(false);
    expect((await launchLock()).isPasswordLost.get()).toBe(false);
  });

  test('is not made after the user removes the password', async () => {
    const { passwordStore, launchLock } = await createProtectedNotebook();
    await passwordStore.removePassword(PASSWORD);
    expect((await launchLock()).isPasswordLost.get()).toBe(false);
  });
});

test('setting a password resolves only after expectsPassword is committed', async () => {
  const { account, database, launchLock } = await createProtectedNotebook();
  await account.signOutAndWipe();
  const { passwordStore } = await launchLock();
  const handleCommit = jest.fn();
  database.subscribeToCommits(handleCommit);
  await passwordStore.createPassword(PASSWORD);
  expect(handleCommit).toHaveBeenCalledWith(['settings']);
});

test('a wipe removes the lock', async () => {
  const { account, lock, leaveApp } = await createProtectedNotebook();
  leaveApp(60);
  await account.signOutAndWipe();
  expect(lock.visibility.get()).toBe('visible');
});
