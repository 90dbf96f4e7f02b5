import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { readSpreadsheet } from '../../../files/spreadsheet';
import type { Shelf, StarterPicture } from './shelves';

/** Adds a row for each starter picture in the folder. The publisher's own rows and edits stay. */
export async function listInManifest(folder: string, { makerColumn, starters }: Shelf) {
  const path = join(folder, 'manifest.csv');
  const required = ['file', 'title', makerColumn];
  const listed = existsSync(path) ? await readSpreadsheet(await readFile(path), required) : [];

  const rows = listed.map(({ cells }) => cells);
  for (const picture of starters) {
    const isListed = rows.some(({ file }) => file === picture.file);
    if (!isListed && existsSync(join(folder, picture.file)))
      rows.push(rowFor(picture, makerColumn));
  }

  const columns = [...new Set([...required, ...rows.flatMap((row) => Object.keys(row))])];

  // Without the byte order mark, Excel garbles the accents.
  await writeFile(path, stringify(rows, { header: true, columns, bom: true }));
}

function rowFor(picture: StarterPicture, makerColumn: string) {
  return {
    file: picture.file,
    title: picture.title,
    [makerColumn]: picture.artist,
    year: picture.year,
    licence: picture.licence,
    source_page: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(picture.commonsFile)}`,
    season: picture.season,
    subject: picture.subject,
    focal_x: picture.focalX?.toString(),
    focal_y: picture.focalY?.toString(),
  };
}
