import { createProtectedNotebook, PASSWORD } from '../../../test/lock';

test('the secure storage does not hold the password', async () => {
  const { services } = await createProtectedNotebook();
  expect(await services.secureStorage.getValue('lock')).not.toContain(PASSWORD);
});

test('equal passwords have different hashes', async () => {
  const { passwordStore } = await createProtectedNotebook();
  const firstDigest = passwordStore.findRecord()?.passwordHash.digest;
  await passwordStore.changePassword(PASSWORD, PASSWORD);
  expect(passwordStore.findRecord()?.passwordHash.digest).not.toBe(firstDigest);
});

test.each(['abc', '🌷🌷🌷'])('the password %s is too short', async (password) => {
  const { passwordStore } = await createProtectedNotebook();
  await expect(passwordStore.changePassword(PASSWORD, password)).rejects.toThrow('at least 4');
});

test('composed and decomposed accents are the same password', async () => {
  const { passwordStore } = await createProtectedNotebook();
  await passwordStore.changePassword(PASSWORD, 'caf\u00e9');
  expect(await passwordStore.checkPassword('cafe\u0301')).toBe(true);
});

test('changing the password needs the current one', async () => {
  const { passwordStore } = await createProtectedNotebook();
  await passwordStore.changePassword('wrong', 'daisy');
  expect(await passwordStore.checkPassword(PASSWORD)).toBe(true);
});

test('removing the password needs the current one', async () => {
  const { passwordStore } = await createProtectedNotebook();
  await passwordStore.removePassword('wrong');
  expect(passwordStore.hasPassword.get()).toBe(true);
});

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
])('%i failures give a backoff of %i ms', async (failureCount, expectedMs) => {
  const { services, passwordStore, failAttempts } = await createProtectedNotebook();
  for (let index = 0; index < failureCount; index++) {
    services.monotonicClock.advanceSeconds(60);
    await failAttempts(1);
  }
  expect(passwordStore.getRemainingBackoffMs()).toBe(expectedMs);
});

test('the correct password is refused during a backoff', async () => {
  const { passwordStore, failAttempts } = await createProtectedNotebook();
  await failAttempts(5);
  expect(await passwordStore.checkPassword(PASSWORD)).toBe(false);
});

test('concurrent attempts are each counted', async () => {
  const { passwordStore, failAttempts } = await createProtectedNotebook();
  await Promise.all([failAttempts(1), failAttempts(1)]);
  expect(passwordStore.findRecord()?.failureCount).toBe(2);
});

test('the correct password resets the failure count', async () => {
  const { passwordStore, failAttempts } = await createProtectedNotebook();
  await failAttempts(4);
  await passwordStore.checkPassword(PASSWORD);
  await failAttempts(4);
  expect(passwordStore.getRemainingBackoffMs()).toBe(0);
});

test('a restart and a later date do not shorten the backoff', async () => {
  const { services, failAttempts, launchLock } = await createProtectedNotebook();
  await failAttempts(5);
  services.monotonicClock.advanceSeconds(10);
  services.clock.setNow('2030-01-01T00:00:00');
  expect((await launchLock()).passwordStore.getRemainingBackoffMs()).toBe(20_000);
});

test('after a reboot, only the time since the boot counts', async () => {
  const { services, failAttempts, launchLock } = await createProtectedNotebook();
  await failAttempts(5);
  services.monotonicClock.rebootDevice();
  services.monotonicClock.advanceSeconds(12);
  expect((await launchLock()).passwordStore.getRemainingBackoffMs()).toBe(18_000);
});

test('failures are counted while the storage refuses writes', async () => {
  const { services, passwordStore, failAttempts } = await createProtectedNotebook();
  jest.spyOn(services.secureStorage, 'setValue').mockRejectedValue(new Error('disk is full'));
  await failAttempts(5);
  expect(passwordStore.getRemainingBackoffMs()).toBe(30_000);
});

test('a change that cannot be stored keeps the old password', async () => {
  const { services, passwordStore } = await createProtectedNotebook();
  jest.spyOn(services.secureStorage, 'setValue').mockRejectedValue(new Error('disk is full'));
  await expect(passwordStore.changePassword(PASSWORD, 'daisy')).rejects.toThrow('disk is full');
  expect(await passwordStore.checkPassword(PASSWORD)).toBe(true);
});
