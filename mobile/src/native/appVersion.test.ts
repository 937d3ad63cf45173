import { appVersion } from './appVersion';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  nativeBuildVersion: '34',
}));

test('reports the version of the installed binary', () => {
  expect(appVersion).toEqual({ name: '1.2.0', build: '34' });
});
