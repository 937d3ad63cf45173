import Constants from 'expo-constants';
import type { Server } from '../device/server';

const DEVELOPMENT_PORT = 8080;

/** `metroHostUri` is `host:port`, and is set in a development build only. */
export function resolveServerUrl(
  configuredUrl: string | undefined,
  metroHostUri: string | undefined,
): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!metroHostUri) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${metroHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}

export function createServer(): Server {
  return {
    url: resolveServerUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    openSocket: (url) => new WebSocket(url),
  };
}
