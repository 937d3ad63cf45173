import {
  configure,
  fetch,
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { wifi: 'wifi', cellular: 'cellular', none: 'none', unknown: 'unknown' },
  configure: jest.fn(),
  fetch: jest.fn(),
}));

test.each([
  [NetInfoStateType.wifi, true, { isConnected: true, isWifi: true }],
  [NetInfoStateType.cellular, true, { isConnected: true, isWifi: false }],
  [NetInfoStateType.none, false, { isConnected: false, isWifi: false }],
  [NetInfoStateType.unknown, null, { isConnected: true, isWifi: false }],
])('maps the connection type "%s"', async (type, isConnected, expected) => {
  jest.mocked(fetch).mockResolvedValue({ type, isConnected } as NetInfoState);
  expect(await createNetwork().getState()).toEqual(expected);
});

test('disables the reachability requests to a third party', () => {
  createNetwork();
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
