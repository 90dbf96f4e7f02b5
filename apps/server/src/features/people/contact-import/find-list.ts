import { contactFileLimits } from '@parish/contract/office';
import {
  cellAt,
  type Header,
  isBlank,
  refuseSeveralSheets,
  type Table,
} from '../../../files/tables';
import { Refusal } from '../../../refusal';
import { addressesIn } from './addresses';
import { isEmailUse, useOfHeading } from './headings';

/** In characters. A form's question can be a heading, and this bounds the work of matching it. */
const longestHeading = 200;

/** Finds the list of people in a file. It may have a title, unknown headings, or no header at all. */
export function findList(tables: Table[]): Header {
  const lists = tables.filter(holdsList);
  refuseSeveralSheets(lists);

  const [best] = lists.map(headerOf).sort(byLikelihood);
  if (!best) throw new Refusal('bad_input', 'The file has no column headed: email.');

  if (best.headings.length > contactFileLimits.columns) {
    throw new Refusal('too_large', `The file has more than ${contactFileLimits.columns} columns.`);
  }
  return best;
}

function holdsList(table: Table): boolean {
  const filled = table.firstRecords.filter((record) => !record.every(isBlank));
  const isMostlyAddresses = filled.filter(hasAddress).length >= Math.max(1, filled.length / 2);

  return isMostlyAddresses || possibleHeaders(table).some(hasEmailHeading);
}

function headerOf(table: Table): Header {
  const firstRowWithAddress = table.firstRecords.findIndex(hasAddress) + 1;

  const [best] = possibleHeaders(table)
    .filter(
      (header) => hasEmailHeading(header) || (header.row < firstRowWithAddress && !isTitle(header)),
    )
    .sort(byLikelihood);
  if (best) return best;

  const width = Math.max(...table.firstRecords.map((record) => record.length));
  return { table, row: 0, headings: Array.from({ length: width }, () => '') };
}

function possibleHeaders(table: Table): Header[] {
  return table.firstRecords.flatMap((record, index) => {
    if (record.length > contactFileLimits.columns || hasAddress(record)) return [];

    const row = index + 1;
    const headings = record.map((_, column) =>
      cellAt({ row, record }, column).slice(0, longestHeading),
    );
    return { table, row, headings };
  });
}

/** A title such as "Email" can pass for a header, but the real one names more columns. */
function byLikelihood(a: Header, b: Header): number {
  const countKnown = ({ headings }: Header) => headings.filter(useOfHeading).length;

  return countKnown(b) - countKnown(a) || b.headings.length - a.headings.length;
}

function isTitle({ headings }: Header): boolean {
  return headings.filter(Boolean).length < 2;
}

function hasEmailHeading({ headings }: Header): boolean {
  return headings.some((heading) => isEmailUse(useOfHeading(heading)));
}

function hasAddress(record: string[]): boolean {
  return record.some((cell) => addressesIn(cell).length > 0);
}
