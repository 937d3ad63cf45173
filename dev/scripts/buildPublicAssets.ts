// Builds the files that the preview loads at run time, outside Metro's bundle.
import { buildSync } from 'esbuild';
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildPdf } from '../sample/buildPdf';
import { buildSampleAudio } from '../sample/buildSampleAudio';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/generated');

buildSync({
  entryPoints: [
    path.join(__dirname, '../standIns/sqliteWorker.ts'),
    path.join(__dirname, '../standIns/pdfFrame.ts'),
  ],
  bundle: true,
  format: 'esm',
  outdir: OUTPUT_DIRECTORY,
});
copyFileSync(
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  path.join(OUTPUT_DIRECTORY, 'sqlite3.wasm'),
);
copyFileSync(
  require.resolve('pdfjs-dist/build/pdf.worker.min.mjs'),
  path.join(OUTPUT_DIRECTORY, 'pdf.worker.min.mjs'),
);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'melody.wav'), buildSampleAudio());
void buildPdf({ title: 'Sales forecast', pageCount: 3 }).then((pdf) =>
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'forecast.pdf'), pdf),
);
