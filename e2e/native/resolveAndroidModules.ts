import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the JSON text that lists the classes which autolinking registers. */
export function resolveAndroidModules() {
  return execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { cwd: path.join(__dirname, '../../mobile'), encoding: 'utf8' },
  );
}
