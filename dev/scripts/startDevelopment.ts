// `npm run dev`: starts the Go server, the SMTP inbox and the app.
import { buildInboxArguments, buildServer } from '../server/commands';
import { checkRedis, createDatabaseIfMissing } from '../server/services';
import { loadServerSettings, SMTP_PORT } from '../server/settings';
import { APP_PROCESSES, runProcesses } from './runProcesses';

const INBOX_PORT = 8025;

async function startDevelopment(): Promise<void> {
  const settings = loadServerSettings();
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await checkRedis(settings.REDIS_URL);
  console.log('Building the server…');
  const executable = await buildServer();

  runProcesses([
    {
      name: 'server',
      command: `"${executable}"`,
      env: settings,
      description: `Server: http://${settings.LISTEN_ADDR.replace(/^:/, 'localhost:')}`,
    },
    {
      name: 'inbox',
      command: ['maildev', ...buildInboxArguments(SMTP_PORT, INBOX_PORT)].join(' '),
      description: `Inbox, for sign-in codes: http://localhost:${INBOX_PORT} (SMTP on ${SMTP_PORT})`,
    },
    ...APP_PROCESSES,
  ]);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
