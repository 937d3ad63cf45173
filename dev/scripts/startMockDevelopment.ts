// `npm run dev:mock`: starts the in-memory mock server and the app.
import { TEST_LOGIN } from '../mockServer/routes';
import { APP_PROCESSES, runProcesses } from './runProcesses';

runProcesses([
  {
    name: 'mock',
    command: 'tsx dev/mockServer/main.ts',
    description: `Mock server: http://localhost:8080 (sign in as ${TEST_LOGIN.email} with the code ${TEST_LOGIN.code})`,
  },
  ...APP_PROCESSES,
]);
