// Builds the files that the preview loads at run time, outside Metro's bundle.
import { buildSync } from 'esbuild';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/generated');

buildSync({
  entryPoints: [path.join(__dirname, '../standIns/sqliteWorker.ts')],
  bundle: true,
  format: 'esm',
  outdir: OUTPUT_DIRECTORY,
});
copyFileSync(
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  path.join(OUTPUT_DIRECTORY, 'sqlite3.wasm'),
);
