import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageFolder = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** A folder of data that ships with PDF.js, which wants a closing "/" on Windows too. */
export function pdfjsFolder(name: 'cmaps' | 'standard_fonts' | 'wasm'): string {
  return `${join(packageFolder, name)}/`;
}
