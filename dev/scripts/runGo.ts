// Runs `go` in server/ with the PostgreSQL and Redis addresses that `npm run dev` uses.
import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from '../server/commands';
import { loadServerSettings } from '../server/settings';

const { DATABASE_URL, REDIS_URL } = loadServerSettings();
const { status, error } = spawnSync('go', process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL, REDIS_URL },
  stdio: 'inherit',
});
if (error) throw error;
process.exitCode = status ?? 1;
