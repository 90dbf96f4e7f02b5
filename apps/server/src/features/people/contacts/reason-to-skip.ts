import { bareWords } from '../../../files/columns';
import { ageGroupOf } from './birth-date';
import type { ContactCells } from './columns';

const wordsForNo = ['no', 'n', 'false', 'f', 'falso', '0'];
const wordsForNothing = ['', 'na', 'null', 'none', '00000000'];

export function saysUnsubscribed(cells: ContactCells): boolean {
  return (
    isMarked(cells.unsubscribed) ||
    saysNo(cells.subscribed) ||
    hasStatus(cells, /(un|non|not)subscribed|cleaned|optedout|donotemail/)
  );
}

/** Why this person should get no mail, if the row gives a reason. */
export function reasonToSkip(cells: ContactCells, today: string): string | undefined {
  return reasonGone(cells) ?? reasonOfAge(cells, today);
}

/** Why this person no longer belongs to the parish, if the row says so. */
export function reasonGone(cells: ContactCells): string | undefined {
  if (isMarked(cells.deceased) || isMarked(cells.dateOfDeath)) return 'Deceased';
  if (hasStatus(cells, /deceased|fallecid|difunt/)) return 'Deceased';

  if (isMarked(cells.inactive) || saysNo(cells.active)) return 'Inactive';
  if (hasStatus(cells, /inactiv|notactive|moved|archived/)) return 'Inactive';

  if (isMarked(cells.unregistered) || saysNo(cells.registered)) return 'Unregistered';
  if (hasStatus(cells, /(un|non|not)registered/)) return 'Unregistered';

  return undefined;
}

function reasonOfAge(cells: ContactCells, today: string): string | undefined {
  const ageGroup = cells.birthDate ? ageGroupOf(cells.birthDate, today) : 'adult';

  if (ageGroup === 'child' || isMarked(cells.child) || Number(cells.age) < 18) return 'Under 18';

  if (ageGroup === 'unclear') {
    return `The birth date ${cells.birthDate ?? ''} may mean under 18. Write it like 2009-03-14`;
  }
  return undefined;
}

function saysNo(cell: string | undefined): boolean {
  return cell !== undefined && wordsForNo.includes(bareWords(cell));
}

/** A yes, a cross, a date or a reason. */
function isMarked(cell: string | undefined): boolean {
  if (cell === undefined) return false;

  return /[✓✔]/.test(cell) || !(saysNo(cell) || wordsForNothing.includes(bareWords(cell)));
}

function hasStatus({ status, membership, emailStatus }: ContactCells, pattern: RegExp): boolean {
  return [status, membership, emailStatus].some((cell) => cell && pattern.test(bareWords(cell)));
}
