import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { calendarRange } from '@parish/liturgy/calendar';
import { z } from 'zod';
import { describeFaults, LanguageCell, textCell } from '../../../../files/cell-schemas';
import { headingOf } from '../../../../files/columns';
import { packList } from '../../../../files/packed-list';
import {
  readRowsAndColumns,
  type Spreadsheet,
  type SpreadsheetRow,
} from '../../../../files/spreadsheet';
import { Refusal } from '../../../../refusal';
import { type DateOrder, findDateOrder, isAmbiguous, readDate } from './sheet-dates';

const inSpanish = (name: string) => [`${name} in Spanish`, `${name} Spanish`, `${name} es`];

const knownColumns = {
  date: ['fecha'],
  language: ['idioma'],
  theme: ['title'],
  scripture: ['verse', 'scripture text', 'Bible verse'],
  citation: ['reference', 'scripture reference'],
  reflection: ['meditation', 'devotional'],
  spanishTheme: [...inSpanish('theme'), 'tema', 'título'],
  spanishScripture: [...inSpanish('scripture'), 'escritura', 'versículo'],
  spanishCitation: [...inSpanish('citation'), 'cita', 'cita bíblica', 'referencia'],
  spanishReflection: [...inSpanish('reflection'), 'reflexión', 'meditación'],
  photo: ['photograph', 'picture', 'image', 'foto', 'fotografía', 'imagen'],
};

const DevotionalCells = z
  .object({
    language: LanguageCell,
    theme: textCell(limits.titleLength).optional(),
    scripture: textCell(limits.descriptionLength).optional(),
    citation: textCell(limits.nameLength).optional(),
    reflection: textCell(limits.reflectionLength),
    photo: textCell(limits.titleLength).optional(),
  })
  .refine(({ scripture, citation }) => Boolean(scripture) === Boolean(citation), {
    path: ['scripture'],
    error: 'and citation must be given together',
  });

/** One day in one language. A row that has both languages gives two. */
export type DevotionalEntry = z.infer<typeof DevotionalCells> & { row: number; date: string };

/** Rows with no theme, reflection or photo are the template's unwritten days, and are passed over. */
export async function readDevotionalFile(bytes: Uint8Array) {
  const required = ['date', ['reflection', 'spanishReflection']];
  const sheet = await readRowsAndColumns(bytes, required, knownColumns);
  const written = sheet.rows.filter(
    ({ cells }) => hasEnglish(cells) || hasSpanish(cells) || cells.photo,
  );
  checkCount(written.length);

  const order = findDateOrder(sheet.rows);
  const entries: DevotionalEntry[] = [];
  const skipped: ImportReport['skipped'] = [];

  for (const row of written) {
    const read = readRow(row, order ?? 'month first', entries);

    if ('reason' in read) skipped.push({ row: row.row, reason: read.reason });
    else entries.push(...read);
  }

  return {
    entries: packList(entries),
    skipped,
    leftOut: order ? [] : questionDateOrder({ ...sheet, rows: written }),
    columns: sheet.columns,
    hidden: sheet.hidden,
  };
}

function checkCount(rows: number): void {
  if (rows === 0) throw new Refusal('bad_input', 'No row of the file has a reflection.');

  if (rows > limits.devotionalsPerFile) {
    throw new Refusal(
      'too_large',
      `The file has more than ${limits.devotionalsPerFile} devotionals.`,
    );
  }
}

function readRow(
  { row, cells }: SpreadsheetRow,
  order: DateOrder,
  earlier: DevotionalEntry[],
): DevotionalEntry[] | { reason: string } {
  const date = readDate(cells.date ?? '', order);
  if (!date) return { reason: 'The date must be one real day with its year, like 3/14/2027' };

  const { first, last } = calendarRange;
  if (date < first || date > last) return { reason: `The date must be from ${first} to ${last}` };

  const entries: DevotionalEntry[] = [];

  for (const wording of wordingsIn(cells)) {
    const { data, error } = DevotionalCells.safeParse({ ...wording, photo: cells.photo });
    if (error) return { reason: `The ${describeFaults(error)}` };

    const twin = earlier.find((each) => each.date === date && each.language === data.language);
    if (twin) return { reason: `Row ${twin.row} has the same date and language` };

    entries.push({ row, date, ...data });
  }

  return entries;
}

/** A row has both languages side by side, or else the one that it or its headings name. */
function wordingsIn(cells: SpreadsheetRow['cells']) {
  const { theme, scripture, citation, reflection } = cells;
  const english = { language: 'en', theme, scripture, citation, reflection };
  const spanish = {
    language: 'es',
    theme: cells.spanishTheme,
    scripture: cells.spanishScripture,
    citation: cells.spanishCitation,
    reflection: cells.spanishReflection,
  };
  if (hasEnglish(cells) && hasSpanish(cells)) return [english, spanish];

  const wording = hasSpanish(cells) ? spanish : english;
  return [{ ...wording, language: cells.language ?? wording.language }];
}

function hasEnglish({ theme, reflection }: SpreadsheetRow['cells']): boolean {
  return Boolean(theme ?? reflection);
}

function hasSpanish({ spanishTheme, spanishReflection }: SpreadsheetRow['cells']): boolean {
  return Boolean(spanishTheme ?? spanishReflection);
}

function questionDateOrder({ rows, columns }: Spreadsheet) {
  const unclear = rows.find(({ cells }) => isAmbiguous(cells.date ?? ''));
  if (!unclear) return [];

  const reason = `Dates like ${unclear.cells.date} are read with the month first. If the day is first, write them like 2027-03-14`;
  return [{ row: unclear.row, column: headingOf(columns, 'date'), reason }];
}
