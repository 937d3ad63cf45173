import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY_DIRECTORY } from './settings';

export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/** Compiles the Go server and returns the executable's path. An unchanged server is not relinked. */
export async function buildServer(): Promise<string> {
  try {
    await promisify(execFile)('go', ['build', '-o', 'bin/', './cmd/daybinder-server'], {
      cwd: SERVER_DIRECTORY,
    });
  } catch (error) {
    const isGoMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isGoMissing ? new Error('Cannot build the server: go is not on PATH.') : error;
  }
  return path.join(SERVER_DIRECTORY, 'bin/daybinder-server');
}

/** MailDev's arguments. It listens on loopback only, because its messages hold sign-in codes. */
export function buildInboxArguments(smtpPort: number, inboxPort: number): string[] {
  return ['--ip', '127.0.0.1', '--smtp', String(smtpPort), '--web', String(inboxPort)];
}
