import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { seasons } from '@parish/liturgy/vocabulary';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { describeFaults } from '../../../files/cell-schemas';
import { readSpreadsheet, type SpreadsheetRow } from '../../../files/spreadsheet';
import { rowRefusal } from '../../../refusal';
import type { Shelf, StarterPicture } from './shelves';

const Fraction = z
  .string()
  .transform(Number)
  .refine((number) => number >= 0 && number <= 1, 'must be a number from 0 to 1, like 0.25');

const Cells = z.object({
  // With its kind before it, the name must fit in an id.
  file: z
    .string('is required')
    .max(60, 'must have at most 60 characters')
    .regex(/^[^/\\]+\.\w+$/, 'must be the name of a file in this folder'),
  title: z.string('is required'),
  year: z.string().optional(),
  licence: z.string().optional(),
  source_page: z.string().optional(),
  season: z
    .string()
    .toLowerCase()
    .pipe(z.enum(seasons, `must be one of: ${seasons.join(', ')}`))
    .optional(),
  subject: z.string().optional(),
  focal_x: Fraction.optional(),
  focal_y: Fraction.optional(),
});

export async function readManifest(bytes: Uint8Array, { kind, makerColumn, starters }: Shelf) {
  const rows = await readSpreadsheet(bytes, ['file', 'title', makerColumn]);
  const ids = new Set<string>();

  return rows.map(({ row, cells }) => {
    const { data, error } = Cells.safeParse(underPlainHeadings(cells));
    if (error) throw rowRefusal(row, describeFaults(error));

    const { file, title, season = null, subject = null } = data;
    const artist = cells[makerColumn];
    if (!artist) throw rowRefusal(row, `${makerColumn} is required`);

    const id = `${kind}-${parse(file).name}`;
    if (ids.has(id)) throw rowRefusal(row, `${file} has the name of an earlier row's file`);
    ids.add(id);

    const starter = starters.find((known) => known.file === file && known.artist === artist);

    return {
      file,
      focalX: data.focal_x ?? starter?.focalX,
      focalY: data.focal_y ?? starter?.focalY,
      facts: { id, kind, title, artist, season, subject, credit: creditLine(artist, data) },
    };
  });
}

/** People write "focal y" for `focal_y`, and Americans "license". */
function underPlainHeadings(cells: SpreadsheetRow['cells']) {
  const plain = (heading: string) => heading.replace(/[ -]/g, '_').replace('license', 'licence');

  return Object.fromEntries(Object.entries(cells).map(([heading, cell]) => [plain(heading), cell]));
}

function creditLine(artist: string, { title, year, licence, source_page }: z.output<typeof Cells>) {
  // A remark in brackets after the licence is for the publisher, not for readers.
  const terms = licence?.replace(/\s*\(.*\)$/, '');
  const source = source_page?.includes('//commons.wikimedia.org/') && 'via Wikimedia Commons';

  const work = [title, artist, year].filter(Boolean).join(', ');
  const rights = [terms, source].filter(Boolean).join(', ');

  return rights ? `${work}. ${rights}.` : `${work}.`;
}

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
