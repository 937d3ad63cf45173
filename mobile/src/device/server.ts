/** The part of the WebSocket API that React Native, browsers and the `ws` package share. */
export interface Socket {
  addEventListener(type: 'open' | 'error' | 'close', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(message: string): void;
  close(): void;
}

export interface Server {
  /** The API's base URL, without a trailing slash. */
  url: string;
  openSocket: (url: string) => Socket;
}
