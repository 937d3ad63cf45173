// Runs `npm run generate` and fails if that changes a file.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../server/settings';

const GENERATED_FILES = [
  'mobile/src/api/generated/schema.ts',
  'server/internal/api/types.gen.go',
  'server/internal/httpapi/routes.gen.go',
];

function readContent(file: string): string {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, file), 'utf8');
}

const previousContents = GENERATED_FILES.map(readContent);
execSync('npm run generate', { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readContent(file) !== previousContents[index],
);

if (staleFiles.length > 0) {
  console.error(
    `These files were stale and are now regenerated. Commit them:\n${staleFiles.join('\n')}`,
  );
  process.exitCode = 1;
}
