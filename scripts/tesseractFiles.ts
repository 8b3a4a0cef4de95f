import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Expo serves public/ in development and copies it into the exported web app. */
export const TESSERACT_DIRECTORY = join(__dirname, '../public/vendor/tesseract');

const MODULE_DIRECTORY = join(__dirname, '../node_modules');
const LANGUAGES = ['eng', 'tur', 'deu', 'fra', 'ita', 'spa', 'por', 'pol'];

/** The files that tesseract.js would otherwise fetch from a CDN. A browser loads only the core that it supports. */
const MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((build) => `tesseract.js-core/tesseract-core-${build}.wasm.js`),
  ...LANGUAGES.map((language) => `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`),
];

export function copyTesseractFiles(): void {
  for (const path of MODULE_PATHS) cpSync(join(MODULE_DIRECTORY, path), join(TESSERACT_DIRECTORY, basename(path)));
}
