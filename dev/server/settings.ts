import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseEnv } from 'node:util';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export const SMTP_PORT = 1025;

const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:5432/daybinder_development',
  REDIS_URL: 'redis://127.0.0.1:6379',
  REDIS_NAMESPACE: 'daybinder_development',
  JWT_SECRET: 'development-only-secret-never-deploy-it',
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  MAIL_FROM: 'Daybinder <sign-in@daybinder.test>',
  MEDIA_BUCKET_URL: pathToFileURL(path.join(REPOSITORY_DIRECTORY, 'server/media')).href,
  // Every interface, so that a phone on the same network can connect.
  LISTEN_ADDR: ':8080',
  ALLOWED_ORIGINS: '*',
  // Every simulated device has the same address.
  SIGN_IN_IP_LIMIT: '100000',
};

type ServerSettings = typeof DEVELOPMENT_SETTINGS & NodeJS.ProcessEnv;

/** The development settings, overridden by the repository's `.env`, then by the environment. */
export function loadServerSettings(): ServerSettings {
  const envFile = path.join(REPOSITORY_DIRECTORY, '.env');
  const fileSettings = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  return { ...DEVELOPMENT_SETTINGS, ...fileSettings, ...process.env };
}
