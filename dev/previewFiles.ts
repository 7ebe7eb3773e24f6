import { cpSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PUBLIC_DIRECTORY = path.join(__dirname, 'browser/public');

/** Source paths by the URL path at which the browser preview requests them. */
const PREVIEW_FILES = {
  'canvaskit.wasm': 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  'sqlite/index.mjs': 'node_modules/@sqlite.org/sqlite-wasm/dist/index.mjs',
  'sqlite/sqlite3.wasm': 'node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  litert: 'node_modules/@litertjs/core/wasm',
  models: 'assets/models',
  'tesseract/worker.min.js': 'node_modules/tesseract.js/dist/worker.min.js',
  'tesseract/tesseract-core-simd-lstm.wasm.js':
    'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract/eng.traineddata.gz':
    'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'fonts/unifont-latin-400-normal.woff2':
    'node_modules/@fontsource/unifont/files/unifont-latin-400-normal.woff2',
};

export function copyPreviewFiles(): void {
  for (const [urlPath, sourcePath] of Object.entries(PREVIEW_FILES)) {
    cpSync(path.join(REPOSITORY_ROOT, sourcePath), path.join(PUBLIC_DIRECTORY, urlPath), {
      recursive: true,
    });
  }
}
