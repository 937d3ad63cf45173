import {
  addEventListener,
  configure,
  fetch,
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Network, NetworkState } from '../device/network';

function convertState({ isConnected, type }: NetInfoState): NetworkState {
  // An unknown state counts as connected, so that a request is attempted.
  return { isConnected: isConnected ?? true, isWifi: type === NetInfoStateType.wifi };
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google URL on iOS. The app does not use that result.
  configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertState(await fetch()),
    subscribe: (listener) => addEventListener((state) => listener(convertState(state))),
  };
}
