import { execFileSync } from 'node:child_process';

/** Runs Expo's CLI in mobile/ and returns its standard output. */
export function runExpo(...cliArguments: string[]) {
  return execFileSync('npm', ['run', '--silent', 'cli', '-w', 'mobile', '--', ...cliArguments], {
    encoding: 'utf8',
  });
}
