// Writes the web workers and their data files to public/dist/, which Expo serves in development
// and copies into a static export. Without them, tesseract.js would download its files from a CDN.
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../public/dist');

const PACKAGE_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract.js/dist/worker.min.js',
  // tesseract.js loads the core that matches the browser's SIMD support.
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
];

buildSync({
  entryPoints: [path.resolve(__dirname, '../sqlite/sqliteWorker.ts')],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  format: 'esm',
});

for (const file of PACKAGE_FILES) {
  copyFileSync(require.resolve(file), path.join(OUTPUT_DIRECTORY, path.basename(file)));
}
