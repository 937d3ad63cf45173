import { WebSocket } from 'ws';
import type { Server } from '../../../mobile/src/device/server';

export function createNodeServer(url: string): Server {
  return { url, openSocket: (socketUrl) => new WebSocket(socketUrl) };
}
