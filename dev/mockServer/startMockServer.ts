import type {
  CursorEvent,
  ErrorCode,
  EventsAuthentication,
} from '@daybinder/mobile/src/api/generated/schema';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import * as z from 'zod/mini';
import { buildError, handleRequest, type MockResponse, type MockState } from './routes';

const FAULT_CODES = {
  401: 'unauthorized',
  413: 'payload_too_large',
  500: 'internal',
} satisfies Record<number, ErrorCode>;
const CLOSE_UNAUTHORIZED = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Range',
};

/** Applies to each request whose path starts with `pathPrefix`, until it is replaced. */
const faultSchema = z.strictObject({
  delayMs: z.optional(z.int().check(z.nonnegative())),
  status: z.optional(z.literal([401, 413, 500])),
  pathPrefix: z.optional(z.string()),
});

type Fault = z.infer<typeof faultSchema>;

export interface MockServer {
  url: string;
  /** `PUT /mock/fault` does the same. `{}` removes the fault. */
  setFault: (fault: Fault) => void;
  stop: () => Promise<void>;
}

/** The default is a free port on the loopback interface. */
export async function startMockServer(port = 0, host = '127.0.0.1'): Promise<MockServer> {
  const state: MockState = { accountsByEmail: new Map(), accountsByToken: new Map() };
  let fault: Fault = {};

  async function buildResponse(message: IncomingMessage): Promise<MockResponse> {
    const { method = 'GET', headers } = message;
    const url = new URL(message.url ?? '/', 'http://localhost');
    const body = await buffer(message);
    if (method === 'OPTIONS') return { status: 204 };
    if (method === 'PUT' && url.pathname === '/mock/fault') {
      fault = faultSchema.parse(JSON.parse(body.toString()));
      return { status: 204 };
    }
    const { delayMs = 0, status, pathPrefix = '/' } = fault;
    if (url.pathname.startsWith(pathPrefix)) {
      await sleep(delayMs, undefined, { ref: false });
      if (status) return buildError(status, FAULT_CODES[status]);
    }
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    return handleRequest(state, { method, url, token, body });
  }

  const server = createServer((message, response) => {
    void buildResponse(message)
      .catch(() => buildError(400, 'bad_request'))
      .then((result) => sendResponse(response, result));
  });
  const sockets = new WebSocketServer({ server, path: '/sync/events' });
  sockets.on('connection', (socket) => streamCursors(state, socket));
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFault(nextFault) {
      fault = nextFault;
    },
    async stop() {
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function sendResponse(response: ServerResponse, { status, body }: MockResponse): void {
  const isMedia = Buffer.isBuffer(body);
  const contentType = isMedia ? 'application/octet-stream' : 'application/json';
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType });
  response.end(isMedia ? body : JSON.stringify(body));
}

function streamCursors(state: MockState, socket: WebSocket): void {
  socket.once('message', (data: Buffer) => {
    const account = state.accountsByToken.get(parseToken(data));
    if (!account) {
      socket.close(CLOSE_UNAUTHORIZED);
      return;
    }
    const sendCursor = (): void =>
      socket.send(JSON.stringify({ cursor: account.getCursor() } satisfies CursorEvent));
    account.cursorListeners.add(sendCursor);
    const heartbeatTimer = setInterval(sendCursor, HEARTBEAT_INTERVAL_MS);
    socket.on('close', () => {
      clearInterval(heartbeatTimer);
      account.cursorListeners.delete(sendCursor);
    });
    sendCursor();
  });
}

function parseToken(data: Buffer): string {
  try {
    return (JSON.parse(data.toString()) as EventsAuthentication).token;
  } catch {
    return '';
  }
}
