import type { ColumnUse } from '@parish/contract/office';
import { bareWords } from '../../../files/columns';
import { withoutAddresses } from './addresses';
import { ageGroupOf } from './birth-date';
import { isMarked, mentionsRefusal, saysNo } from './cells';
import { type ContactRow, emailCellsOf, textsOf } from './read-row';
import { isStatus, statusWords } from './statuses';

const usesOfName: ColumnUse[] = ['name', 'firstName', 'lastName'];

export function saysUnsubscribed(row: ContactRow): boolean {
  const tags = row.tags.map(({ text }) => text);

  return (
    row.answers.some(({ meaning }) => meaning === 'no') ||
    hasStatus(row, statusWords.unsubscribed) ||
    [...textsOf(row, 'status'), ...tags, ...remarksIn(row)].some(mentionsRefusal)
  );
}

/** Why this person no longer belongs to the parish, if the row says so. */
export function reasonGone(row: ContactRow): 'Deceased' | 'Inactive' | 'Unregistered' | undefined {
  const isTicked = (use: ColumnUse) => textsOf(row, use).some(isMarked);
  const isDenied = (use: ColumnUse) => textsOf(row, use).some(saysNo);

  if (isTicked('deceased') || hasStatus(row, statusWords.deceased)) return 'Deceased';
  if (remarksIn(row).some((remark) => /\b(deceased|fallecid[oa])\b/i.test(remark)))
    return 'Deceased';

  if (isTicked('inactive') || isDenied('active')) return 'Inactive';
  if (hasStatus(row, statusWords.inactive)) return 'Inactive';

  if (isTicked('unregistered') || isDenied('registered')) return 'Unregistered';
  if (hasStatus(row, statusWords.unregistered)) return 'Unregistered';

  return undefined;
}

export function reasonOfAge(row: ContactRow, today: string): string | undefined {
  const [birthDate = ''] = textsOf(row, 'birthDate');
  const [age] = textsOf(row, 'age');
  const ageGroup = birthDate ? ageGroupOf(birthDate, today) : 'adult';

  if (ageGroup === 'child' || textsOf(row, 'child').some(isMarked) || Number(age) < 18) {
    return 'Under 18';
  }

  if (ageGroup === 'unclear') {
    return `The birth date ${birthDate} may mean under 18. Write it like 2009-03-14`;
  }
  return undefined;
}

export function reasonOfAnswers({ answers }: ContactRow): string | undefined {
  const answer = answers.find(({ meaning }) => meaning === 'skip');

  return answer && `Left out by the column “${answer.heading}”`;
}

function hasStatus(row: ContactRow, words: RegExp): boolean {
  const tags = row.tags.map(({ text }) => text);

  return [...textsOf(row, 'status'), ...tags.filter(isStatus)].some((status) =>
    words.test(bareWords(status)),
  );
}

/** People type "(deceased)" or "do not email" beside a name or an address. */
function remarksIn(row: ContactRow): string[] {
  const names = usesOfName.flatMap((use) => textsOf(row, use));
  const addresses = emailCellsOf(row).filter(({ text }) => text.includes('@'));

  return [...names, ...addresses.map(({ text }) => text)].map(withoutAddresses);
}
