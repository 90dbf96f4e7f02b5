import { limits } from '@parish/contract';
import { passageUses } from '@parish/contract/office';
import { z } from 'zod';
import { describeFaults, LanguageCell, textCell } from '../../../files/cell-schemas';
import { type PackedList, packList } from '../../../files/packed-list';
import {
  readRowsAndColumns,
  type Spreadsheet,
  type SpreadsheetRow,
} from '../../../files/spreadsheet';
import { Refusal, rowRefusal } from '../../../refusal';
import { type CitedPassage, isCitation, passageKey } from './cited-passages';
import { licenceFiller } from './fill-licences';
import type { StoredLicence } from './licences';

const knownColumns = {
  citation: ['cita'],
  use: ['uso'],
  language: ['idioma'],
  text: ['texto'],
  translation: ['traducción'],
  copyright: ['copyright line'],
};

const PassageCells = z.object({
  citation: textCell(200).refine(isCitation, 'must be written like "1 Sm 3:3b-10, 19"'),
  use: z
    .string()
    .toLowerCase()
    .pipe(z.enum(passageUses, `must be one of: ${passageUses.join(', ')}`))
    .default('reading'),
  text: textCell(limits.passageLength),
});

const LicenceCells = z
  .object({ language: LanguageCell, translation: textCell(200), copyright: textCell(2000) })
  .partial();

export type LicensedRow = z.infer<typeof PassageCells> &
  Required<z.infer<typeof LicenceCells>> & { row: number };

interface LicensedFile extends Omit<Spreadsheet, 'rows'> {
  rows: PackedList<LicensedRow>;
}

/** Passes over the rows that have no text, and refuses the whole file at its first bad row. */
export async function readLicensedText(
  bytes: Uint8Array,
  stored: StoredLicence[],
): Promise<LicensedFile> {
  const sheet = await readRowsAndColumns(bytes, ['citation', 'language', 'text'], knownColumns);
  const filled = sheet.rows.filter(({ cells }) => cells.text);
  if (filled.length === 0) throw new Refusal('bad_input', 'No row of the file has any text.');

  const fillLicence = licenceFiller(
    sheet.rows.map((row) => readCells(LicenceCells, row)),
    stored,
  );
  const rows = filled.map((row) => ({
    ...readCells(PassageCells, row),
    ...fillLicence(readCells(LicenceCells, row)),
  }));
  refuseRepeatedPassages(rows);

  return { ...sheet, rows: packList(rows) };
}

/** A file for the publisher to fill in. No citation holds a quotation mark to be escaped. */
export function licensedTextTemplate(passages: CitedPassage[]): string {
  const rows = passages.map(({ citation, use }) => `"${citation}",${use},,,,\n`);

  return `citation,use,language,text,translation,copyright\n${rows.join('')}`;
}

function readCells<Cells>(schema: z.ZodType<Cells>, { row, cells }: SpreadsheetRow) {
  const result = schema.safeParse(cells);
  if (!result.success) throw rowRefusal(row, describeFaults(result.error));

  return { row, ...result.data };
}

function refuseRepeatedPassages(rows: LicensedRow[]): void {
  const firstRows = new Map<string, number>();

  for (const { row, language, ...passage } of rows) {
    const key = language + passageKey(passage);
    const first = firstRows.get(key);
    if (first) throw rowRefusal(row, `${passage.citation} is already in row ${String(first)}`);

    firstRows.set(key, row);
  }
}
