import { limits } from '@parish/contract';
import { contactFileLimits, type ImportReport } from '@parish/contract/office';
import type { CountryCode } from 'libphonenumber-js';
import { type Header, rowsBelow } from '../../../files/tables';
import { Refusal } from '../../../refusal';
import { addressesIn } from './addresses';
import { rankOfHeading } from './headings';
import type { Column } from './read-columns';
import {
  type ContactRow,
  emailCellsOf,
  groupsIn,
  type LeftOut,
  mobileIn,
  peopleIn,
  type Person,
  quote,
  readRow,
} from './read-row';
import { reasonGone, reasonOfAge, reasonOfAnswers, saysUnsubscribed } from './reason-to-skip';

export type ListedContact = Person & { row: number; groups: string[] };

export interface RowSettings {
  today: string;
  /** Of a phone number that names none. */
  country: CountryCode | undefined;
  /** Those of the parish's groups. */
  groupKeys: Set<string>;
}

/** What the rows say, each by itself. */
export interface GatheredRows {
  people: ListedContact[];
  /** The addresses of the rows of each kind. A shared one may be in several. */
  addresses: Record<'unsubscribed' | 'deceased' | 'livingAdult' | 'gone', Set<string>>;
  skipped: ImportReport['skipped'];
  leftOut: LeftOut[];
  hiddenRows: number;
}

export async function gatherRows(
  header: Header,
  columns: Column[],
  { today, country, groupKeys }: RowSettings,
): Promise<GatheredRows> {
  const preferredFirst = columns.toSorted(
    (a, b) => rankOfHeading(a.heading) - rankOfHeading(b.heading),
  );
  const gathered = nothingGathered();

  // A cell can hold thousands of addresses or groups, so the limit on rows does not bound them.
  const countAddresses = createCounter(limits.spreadsheetRows, 'addresses');
  const countPlaces = createCounter(contactFileLimits.groupPlaces, 'places in groups');

  for await (const tableRow of rowsBelow(header)) {
    const { row, isHidden } = tableRow;
    const contactRow = readRow(tableRow, preferredFirst, groupKeys);
    const emails = emailCellsOf(contactRow).flatMap(({ text }) => addressesIn(text));
    const onlyNumber = emails.length === 0 ? mobileIn(contactRow, country) : null;
    const addresses = onlyNumber ? [onlyNumber] : emails;
    countAddresses(addresses.length);

    const gone = reasonGone(contactRow);
    const tooYoung = reasonOfAge(contactRow, today);
    const isDeceased = gone === 'Deceased';
    const isUnsubscribed = saysUnsubscribed(contactRow);

    // A no or a death counts even in a hidden row.
    if (isUnsubscribed) addAll(gathered.addresses.unsubscribed, emails);
    if (isDeceased) addAll(gathered.addresses.deceased, emails);
    if (!isDeceased && !tooYoung) addAll(gathered.addresses.livingAdult, emails);
    if (gone && !isHidden) addAll(gathered.addresses.gone, addresses);

    if (isHidden) gathered.hiddenRows += 1;

    const refusal = isUnsubscribed ? 'Unsubscribed' : reasonOfAnswers(contactRow);
    const fault = gone ?? tooYoung ?? faultOfAddresses(contactRow, addresses) ?? refusal;
    const reason = isHidden ? 'Hidden in Excel' : fault;
    if (reason) {
      gathered.skipped.push({ row, reason });
      continue;
    }

    const reportFault = (column: string, why: string) =>
      gathered.leftOut.push({ row, column, reason: why });
    const groups = groupsIn(contactRow, reportFault);

    for (const person of peopleIn(contactRow, country, reportFault)) {
      countPlaces(groups.length);
      gathered.people.push({ row, ...person, groups });
    }
  }
  return gathered;
}

function nothingGathered(): GatheredRows {
  return {
    people: [],
    addresses: {
      unsubscribed: new Set(),
      deceased: new Set(),
      livingAdult: new Set(),
      gone: new Set(),
    },
    skipped: [],
    leftOut: [],
    hiddenRows: 0,
  };
}

function faultOfAddresses(row: ContactRow, addresses: string[]): string | undefined {
  if (addresses.length > 0) return undefined;

  const [cell] = emailCellsOf(row);
  return cell ? `${quote(cell.text)} is not an email address` : 'No email address';
}

function addAll(set: Set<string>, addresses: string[]): void {
  for (const address of addresses) set.add(address);
}

function createCounter(most: number, things: string) {
  let total = 0;

  return (count: number) => {
    total += count;
    if (total > most) throw new Refusal('too_large', `The file has more than ${most} ${things}.`);
  };
}
