import type { Server } from '@daybinder/mobile/src/device/server';

export function createServer(): Server {
  return {
    url:
      window.preview.serverUrl ??
      process.env.EXPO_PUBLIC_API_URL ??
      `http://${window.location.hostname}:8080`,
    openSocket: (url) => new WebSocket(url),
  };
}
