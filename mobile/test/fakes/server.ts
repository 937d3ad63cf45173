import { EventEmitter } from 'node:events';
import type { Socket } from '../../src/device/server';

/** A test plays the server's side with `emit`. */
class FakeSocket extends EventEmitter implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    super();
  }

  addEventListener(type: string, listener: (event: { data?: unknown }) => void) {
    this.on(type, listener);
  }

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }
}

export function createFakeServer() {
  const sockets: FakeSocket[] = [];
  return {
    url: 'https://daybinder.invalid',
    sockets,
    openSocket: (url: string) => {
      const socket = new FakeSocket(url);
      sockets.push(socket);
      return socket;
    },
  };
}
