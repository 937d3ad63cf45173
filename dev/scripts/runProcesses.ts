import concurrently from 'concurrently';

interface DevelopmentProcess {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** Printed at start, with the process's address. */
  description: string;
}

export const APP_PROCESSES: DevelopmentProcess[] = [
  {
    name: 'metro',
    command: 'npm run start -w mobile',
    description: 'Metro, for the development build: http://localhost:8081',
  },
  {
    name: 'preview',
    command: 'npm run start -w dev',
    description: 'Browser preview: http://localhost:8082 (add /?sample for a sample notebook)',
  },
];

/** Runs the processes until Ctrl-C, or the exit of one, stops all. */
export function runProcesses(processes: DevelopmentProcess[]): void {
  console.log(processes.map(({ description }) => description).join('\n'));
  concurrently(processes, {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  }).result.catch(() => {
    process.exitCode = 1;
  });
}
