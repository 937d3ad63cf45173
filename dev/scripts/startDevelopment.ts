// `npm run dev`: starts every development process. Ctrl-C, or the exit of one, stops all.
import concurrently from 'concurrently';

const PROCESSES = [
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

console.log(PROCESSES.map(({ description }) => description).join('\n'));

concurrently(PROCESSES, {
  killOthersOn: ['failure', 'success'],
  prefixColors: 'auto',
}).result.catch(() => {
  process.exitCode = 1;
});
