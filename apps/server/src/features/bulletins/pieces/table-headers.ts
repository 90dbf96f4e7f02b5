import { leadingDay, startsWithTime } from './schedule-lines';
import {
  filled,
  hasAmount,
  hasTime,
  isColumnWord,
  isDay,
  isLabel,
  isRole,
  isWhen,
  standsOut,
  textOf,
  type Row,
} from './table-cells';

/** What a row's cells are, if each is the subject of the cells beneath it. */
export function subjectsOf(row: Row, below: Row | undefined) {
  if (!below || filled(row).length < 2 || !row.every(isLabel)) return undefined;

  if (headsByDay(row, below)) return 'days';
  if (headsByTime(row, below)) return 'times';
  if (headsByRole(row, below)) return 'roles';
  return headsByTitle(row, below) ? 'titles' : undefined;
}

/** "Saturday | Sunday" */
function headsByDay(row: Row, below: Row): boolean {
  const hasDayBelow = below.some((cell) => leadingDay(textOf(cell)));

  return filled(row).filter(isDay).length > 1 && !row.some(hasTime) && !hasDayBelow;
}

/** "Sat 5:00 | Sun 8:00" above the names of those who serve. */
function headsByTime(row: Row, below: Row): boolean {
  const [corner = []] = row;
  const isRota =
    hasTime(corner) || corner.length === 0 || isColumnWord(corner) || isRole(below[0] ?? []);

  return isRota && filled(row).filter(hasTime).length > 1 && !below.some(isWhen);
}

/** "Lectors | Ushers" */
function headsByRole([first = [], second = []]: Row, below: Row): boolean {
  return isRole(first) && isRole(second) && !isRole(below[0] ?? []);
}

/** "Confessions | Adoration" above the hours of each, or two headings above their articles. */
function headsByTitle(row: Row, below: Row): boolean {
  const [first = []] = below;
  const entries = filled(below);
  if (row.some(isWhen) || textOf(row[0]) === '' || first.length === 0 || entries.length < 2) {
    return false;
  }

  const areHours =
    entries.every((cell) => isDay(cell) && hasTime(cell)) ||
    entries.every((cell) => startsWithTime(textOf(cell)));
  const areArticles =
    row.every(standsOut) && !row.some(isColumnWord) && !isLabel(first) && !isDay(first);

  return areHours || areArticles;
}

/** Under subjects, whether the first column says what each row holds: "Lector", or "St. Anne". */
export function namesRows([corner = []]: Row, [first = [], ...rest]: Row): boolean {
  const isSubject = isWhen(corner) || isRole(corner) || !isLabel(first);
  const isLikeTheRest = hasTime(first) && rest.some(hasTime);

  return isRole(first) || !(isSubject || isLikeTheRest);
}

/** Whether a row says what each column holds: "Mass | Lector | Usher". */
export function namesColumns(row: Row, below: Row = []): boolean {
  const [corner = [], ...names] = row;
  if (row.some((cell) => hasTime(cell) || hasAmount(cell)) || !row.every(isLabel)) return false;

  const areRoles = filled(names).length > 1 && filled(names).every(isRole);
  const isBolder = row.every(standsOut) && !below.every(standsOut);
  const hasDayOverTime = row.some(
    (cell, column) => isDay(cell) && startsWithTime(textOf(below[column])),
  );

  if (corner.length === 0 || areRoles) return true;
  return !isDay(corner) && (isBolder || hasDayOverTime || row.some(isColumnWord));
}
