import type { EventsAuthentication, paths } from '../../api/generated/schema';
import { cursorEventSchema } from '../../api/responseSchemas';
import type { Server, Socket } from '../../device/server';
import { computeRetryDelayMs } from '../../lib/backoff';
import { createTimer } from '../../lib/timer';

/** The server repeats its cursor every 25 s. A longer silence means that the connection is dead. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const EVENTS_PATH: keyof paths = '/sync/events';

interface EventStream {
  /** Replaces the current connection, and reconnects after each failure until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  /** True from a connection's first event until it ends. */
  isConnected: () => boolean;
}

/** The WebSocket over which the server announces the account's newest cursor. */
export function createEventStream(
  server: Server,
  token: string,
  onCursor: (cursor: string) => void,
): EventStream {
  const reconnectTimer = createTimer(connect);
  const heartbeatTimer = createTimer(handleFailure);
  let currentSocket: Socket | null = null;
  let isConnected = false;
  let failureCount = 0;

  function connect(): void {
    disconnect();
    const socket = server.openSocket(server.url.replace(/^http/, 'ws') + EVENTS_PATH);
    currentSocket = socket;
    heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS);
    socket.addEventListener('open', () => {
      const authentication: EventsAuthentication = { token };
      if (socket === currentSocket) socket.send(JSON.stringify(authentication));
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket === currentSocket) handleMessage(data);
    });
    for (const type of ['error', 'close'] as const) {
      socket.addEventListener(type, () => {
        if (socket === currentSocket) handleFailure();
      });
    }
  }

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = null;
    isConnected = false;
    reconnectTimer.cancel();
    heartbeatTimer.cancel();
    socket?.close();
  }

  function handleMessage(data: unknown): void {
    const cursor = parseCursor(data);
    if (cursor === null) return;
    isConnected = true;
    failureCount = 0;
    heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS);
    onCursor(cursor);
  }

  /** A refused token needs no case of its own: the next poll gets a 401. */
  function handleFailure(): void {
    disconnect();
    failureCount += 1;
    reconnectTimer.start(computeRetryDelayMs(failureCount));
  }

  return { connect, disconnect, isConnected: () => isConnected };
}

function parseCursor(data: unknown): string | null {
  try {
    return cursorEventSchema.parse(JSON.parse(String(data))).cursor;
  } catch {
    return null;
  }
}
