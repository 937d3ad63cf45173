import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 15_000 });

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values: unknown[]) => void consoleErrors.push(format(...values)));
});

afterEach(() => {
  jest.useRealTimers();
  expect(consoleErrors).toEqual([]);
});
