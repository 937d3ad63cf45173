import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildInboxArguments, buildServer } from './commands';
import { pollUntilDefined } from './pollUntilDefined';
import {
  checkRedis,
  createDatabaseIfMissing,
  deleteJobQueue,
  dropDatabase,
  replaceDatabaseName,
} from './services';
import { loadServerSettings } from './settings';
import type { StackUrls } from './signIn';

type Cleanup = () => Promise<void>;

export interface ServerStack extends StackUrls {
  databaseUrl: string;
  mediaDirectory: string;
  /** Stops both processes and deletes the database, the job queue and the media. */
  stop: Cleanup;
}

/**
 * Builds and starts the real server with an SMTP inbox. Each stack has its own temporary database,
 * media directory and Redis namespace, so any number can run at once.
 */
export async function startServerStack(): Promise<ServerStack> {
  const settings = loadServerSettings();
  const name = `daybinder_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(settings.DATABASE_URL, name);
  await checkRedis(settings.REDIS_URL);
  const executable = await buildServer();

  const cleanups: Cleanup[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };
  try {
    await createDatabaseIfMissing(databaseUrl);
    cleanups.push(() => dropDatabase(databaseUrl));
    cleanups.push(() => deleteJobQueue(settings.REDIS_URL, name));
    const directory = await mkdtemp(path.join(tmpdir(), 'daybinder-'));
    cleanups.push(() => rm(directory, { recursive: true }));

    const smtpPort = await findFreePort();
    const inboxPort = await findFreePort();
    const inboxUrl = `http://127.0.0.1:${inboxPort}`;
    const inbox = startProcess(
      process.execPath,
      [
        require.resolve('maildev/bin/maildev'),
        '--silent',
        ...buildInboxArguments(smtpPort, inboxPort),
      ],
      { ...process.env, MAILDEV_MAIL_DIRECTORY: path.join(directory, 'mail') },
    );
    cleanups.push(inbox.stop);
    await inbox.waitUntilReady(`${inboxUrl}/healthz`);

    const listenAddress = `127.0.0.1:${await findFreePort()}`;
    const apiUrl = `http://${listenAddress}`;
    const mediaDirectory = path.join(directory, 'media');
    const server = startProcess(executable, [], {
      ...settings,
      DATABASE_URL: databaseUrl,
      REDIS_NAMESPACE: name,
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MEDIA_BUCKET_URL: pathToFileURL(mediaDirectory).href,
      LISTEN_ADDR: listenAddress,
      LOG_LEVEL: 'warn',
    });
    cleanups.push(server.stop);
    await server.waitUntilReady(`${apiUrl}/readyz`);
    return { apiUrl, inboxUrl, databaseUrl, mediaDirectory, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

interface RunningProcess {
  waitUntilReady: (healthUrl: string) => Promise<unknown>;
  stop: Cleanup;
}

function startProcess(command: string, args: string[], env: NodeJS.ProcessEnv): RunningProcess {
  const child = spawn(command, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
  const exited = once(child, 'exit');
  return {
    waitUntilReady: (healthUrl) =>
      pollUntilDefined(healthUrl, async () => {
        if (child.exitCode !== null) {
          throw new Error(`${child.spawnargs.join(' ')} exited with code ${child.exitCode}`);
        }
        const response = await fetch(healthUrl).catch(() => undefined);
        return response?.ok ? response : undefined;
      }),
    stop: async () => {
      // The data is temporary, so there is no reason to wait for open connections.
      child.kill('SIGKILL');
      await exited;
    },
  };
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
