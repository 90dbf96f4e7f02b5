import { minutesBetween, restOfYear } from '@parish/contract';
import { marked, type DraftRow } from './draft';

/**
 * The row that would hold outside an edited row's season, so that the year has no gap or overlap.
 * `rows` are as they were before the edit.
 */
export function rowForRestOfYear(rows: DraftRow[], edited: DraftRow) {
  const before = rows.find(({ key }) => key === edited.key);
  if (!before || edited.season === null || edited.season === before.season) return undefined;

  const season = restOfYear(edited.season);

  if (before.season === null) {
    return isAltered(before, edited)
      ? marked({ ...before, season, outcome: undefined })
      : undefined;
  }

  const partner = nearestInRestOfYear(rows, before);
  const isMutual = partner && nearestInRestOfYear(rows, partner) === before;

  return isMutual ? { ...partner, season } : undefined;
}

function isAltered(before: DraftRow, edited: DraftRow): boolean {
  const fields = ['start', 'end', 'churchId', 'location'] as const;

  return fields.some((name) => before[name] !== edited[name]);
}

function nearestInRestOfYear(rows: DraftRow[], row: DraftRow): DraftRow | undefined {
  const minutesAway = ({ start }: DraftRow) =>
    Math.abs(minutesBetween(`2000-01-01T${row.start}`, `2000-01-01T${start}`));

  return rows
    .filter(({ isRemoved, season }) => !isRemoved && season && restOfYear(season) === row.season)
    .filter(({ category }) => category === row.category)
    .filter(({ weekdays }) => weekdays.join() === row.weekdays.join())
    .sort((a, b) => minutesAway(a) - minutesAway(b))
    .at(0);
}
