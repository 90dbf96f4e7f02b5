import { limits } from '@parish/contract';
import type { ColumnUse, ImportReport, Meaning } from '@parish/contract/office';
import { clip } from '@parish/presentation';
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { cellAt, type TableRow } from '../../../files/tables';
import { addressesIn } from './addresses';
import { isMarked } from './cells';
import { isGroupName, splitGroups } from './group-names';
import { isEmailUse } from './headings';
import type { Column } from './read-columns';

interface Cell {
  heading: string;
  readAs: ColumnUse;
  text: string;
}

export interface ContactRow {
  /** Those that are read and not blank, the preferred column of each use first. */
  cells: Cell[];
  /** What each refusal column says of the row. */
  answers: { heading: string; meaning: Meaning | null }[];
  /** The entries of its columns of groups. Not all of them name a group. */
  tags: Omit<Cell, 'readAs'>[];
}

export type Person =
  | { name: string; email: string; phone: string | null }
  | { name: string; email: null; phone: string };

export type LeftOut = NonNullable<ImportReport['leftOut']>[number];
type ReportFault = (column: string, reason: string) => void;

export function readRow(tableRow: TableRow, columns: Column[], groupKeys: Set<string>): ContactRow {
  const row: ContactRow = { cells: [], answers: [], tags: [] };

  for (const { index, heading, readAs, refusal } of columns) {
    if (!readAs) continue;

    const text = cellAt(tableRow, index);
    if (refusal) row.answers.push({ heading, meaning: refusal.meaningOf(text) });
    if (text === '') continue;

    row.cells.push({ heading, readAs, text });
    if (readAs === 'group' && isMarked(text)) row.tags.push({ heading, text: heading });
    if (readAs === 'groups') {
      for (const tag of splitGroups(text, groupKeys)) row.tags.push({ heading, text: tag });
    }
  }
  return row;
}

export function textsOf({ cells }: ContactRow, use: ColumnUse): string[] {
  return cells.filter(({ readAs }) => readAs === use).map(({ text }) => text);
}

export function emailCellsOf({ cells }: ContactRow): Cell[] {
  return cells.filter(({ readAs }) => isEmailUse(readAs));
}

/**
 * One for each address that is to be mailed. The row's mobile number goes to the first, and is a
 * person by itself if there is none.
 */
export function peopleIn(
  row: ContactRow,
  country: CountryCode | undefined,
  reportFault: ReportFault,
): Person[] {
  const main = textsOf(row, 'email').flatMap(addressesIn);
  const spares = textsOf(row, 'spareEmail').map(addressesIn);
  const own = [main, ...spares].find((addresses) => addresses.length > 0) ?? [];
  const emails = new Set([...own, ...textsOf(row, 'spouseEmail').flatMap(addressesIn)]);

  for (const { heading, text } of emailCellsOf(row).filter((cell) => isMarked(cell.text))) {
    const expected = Math.max(1, text.split('@').length - 1);
    if (addressesIn(text).length < expected)
      reportFault(heading, `${quote(text)} has a faulty address`);
  }

  const phone = mobileIn(row, country, reportFault);
  if (phone && emails.size === 0) return [{ email: null, name: tidyName(nameIn(row)), phone }];

  return [...emails].map((email, position) => ({
    email,
    name: tidyName(own.includes(email) ? nameIn(row) : spouseNameIn(row)),
    phone: position === 0 ? phone : null,
  }));
}

/** What tells a contact apart: its email, or else its mobile number. */
export function addressOf(person: Person): string {
  return person.email ?? person.phone;
}

export function groupsIn({ tags }: ContactRow, reportFault: ReportFault): string[] {
  const names = new Set<string>();

  for (const { heading, text } of tags.filter((tag) => isGroupName(tag.text))) {
    if (names.size === limits.groupsPerAccount) {
      reportFault(heading, `Only the first ${limits.groupsPerAccount} groups are read`);
      break;
    }

    if (text.length <= limits.nameLength) names.add(text);
    else reportFault(heading, `${quote(text)} is too long for a group’s name`);
  }
  return [...names];
}

export function quote(text: string): string {
  return `"${text.slice(0, 100)}"`;
}

export function mobileIn(
  { cells }: ContactRow,
  country: CountryCode | undefined,
  reportFault?: ReportFault,
) {
  const cell = cells.find(({ readAs, text }) => readAs === 'mobile' && isMarked(text));
  if (!cell) return null;

  const number = parsePhoneNumberFromString(cell.text, country);
  if (number?.isValid()) return number.number;

  reportFault?.(cell.heading, `${quote(cell.text)} is not a whole phone number`);
  return null;
}

function nameIn(row: ContactRow): string {
  const [name] = textsOf(row, 'name');
  const [firstName] = textsOf(row, 'firstName');
  const [lastName] = textsOf(row, 'lastName');

  if (firstName && lastName) return withLastName(firstName, lastName);
  if (name?.includes(' ')) return name;
  return withLastName(firstName ?? name, lastName);
}

function spouseNameIn(row: ContactRow): string {
  const name = textsOf(row, 'spouseName').join(' ');

  return name.includes(' ') ? name : withLastName(name, textsOf(row, 'lastName')[0]);
}

function withLastName(firstName = '', lastName = ''): string {
  return `${firstName} ${lastName}`;
}

function tidyName(name: string): string {
  return clip(name.replace(/[\s\p{Control}]+/gu, ' ').trim(), limits.nameLength);
}
