import { limits } from '@parish/contract';
import { passageUses } from '@parish/contract/office';
import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { type PackedList, packList } from '../../../files/packed-list';
import {
  readRowsAndColumns,
  type Spreadsheet,
  type SpreadsheetRow,
} from '../../../files/spreadsheet';
import { Refusal, rowRefusal } from '../../../refusal';
import { type CitedPassage, isCitation, passageKey } from './cited-passages';

const requiredColumns = ['citation', 'language', 'text', 'translation', 'copyright'];

const LicensedCells = z.object({
  citation: cell(200).refine(isCitation, 'must be written like "1 Sm 3:3b-10, 19"'),
  use: oneOf(passageUses).default('reading'),
  language: oneOf(languages),
  text: cell(limits.passageLength),
  translation: cell(200),
  copyright: cell(2000),
});

export type LicensedRow = z.infer<typeof LicensedCells> & { row: number };

interface LicensedFile {
  rows: PackedList<LicensedRow>;
  hidden: Spreadsheet['hidden'];
}

/** Refuses the whole file at its first bad row. */
export async function readLicensedText(bytes: Uint8Array): Promise<LicensedFile> {
  const sheet = await readRowsAndColumns(bytes, requiredColumns);
  const rows = sheet.rows.map(toLicensedRow);
  if (rows.length === 0) throw new Refusal('bad_input', 'The file has no rows below its header.');

  refuseRepeatedPassages(rows);
  refuseSecondCopyrights(rows);

  return { rows: packList(rows), hidden: sheet.hidden };
}

/** A file for the publisher to fill in. No citation holds a quotation mark to be escaped. */
export function licensedTextTemplate(passages: CitedPassage[]): string {
  const rows = passages.map(({ citation, use }) => `"${citation}",${use},,,,\n`);

  return `citation,use,language,text,translation,copyright\n${rows.join('')}`;
}

function toLicensedRow({ row, cells }: SpreadsheetRow): LicensedRow {
  const result = LicensedCells.safeParse(cells);
  if (result.success) return { row, ...result.data };

  const faults = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw rowRefusal(row, faults.join('; '));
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

function refuseSecondCopyrights(rows: LicensedRow[]): void {
  const copyrights = new Map<string, string>();

  for (const { row, translation, copyright } of rows) {
    const earlier = copyrights.get(translation) ?? copyright;
    if (earlier !== copyright) {
      throw rowRefusal(row, `the rows above give "${translation}" another copyright line`);
    }

    copyrights.set(translation, copyright);
  }
}

function cell(maxLength: number) {
  return z.string('is blank').max(maxLength, `is over ${String(maxLength)} characters long`);
}

function oneOf<Word extends string>(words: readonly Word[]) {
  return z
    .string('is blank')
    .toLowerCase()
    .pipe(z.enum(words, `must be one of: ${words.join(', ')}`));
}
