export interface NetworkState {
  /** The device has a link. The server can still be unreachable. */
  isConnected: boolean;
  isWifi: boolean;
}

export interface Network {
  getState: () => Promise<NetworkState>;
  /** Calls `listener` on each change, including a move to another network. Returns the unsubscribe function. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
}
