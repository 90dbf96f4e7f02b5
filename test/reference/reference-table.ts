import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

/** Reads a CSV file by its path under REFERENCE_DIR, such as `reference/liturgy/calendar-ranks.csv`. */
export function referenceTable(path: string): Record<string, string>[] {
  return parse(readFileSync(referencePath(path)), { columns: true, bom: true });
}

export function referencePath(path: string): string {
  const directory = process.env.REFERENCE_DIR;
  if (!directory) {
    throw new Error('Set REFERENCE_DIR to the folder that holds the reference tables.');
  }

  return join(directory, path);
}
