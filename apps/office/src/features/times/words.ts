import type { Parish } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { describeSeason, dotted, formatWallClock } from '@parish/presentation';
import { languageName, weekNames } from '../events/words';

const list = new Intl.ListFormat('en');

export function hoursOf({ start, end }: TimeRow): string {
  const timeOfDay = (time: string) => formatWallClock(`2000-01-01T${time}`, 'en-US');
  if (end === null) return timeOfDay(start);

  return `${timeOfDay(start)} – ${timeOfDay(end)}${end <= start ? ' the next day' : ''}`;
}

/** "First and Third Friday · June to August". Empty for every week of the year. */
export function limitsOf({ weeks, season }: TimeRow, dayName: string): string {
  return dotted(
    weeks.length > 0 && `${list.format(weeks.map((week) => weekNames[week]))} ${dayName}`,
    season && describeSeason(season, 'en'),
  );
}

export function detailsOf(row: TimeRow, { churches }: Parish): string {
  const church = churches.find(({ id }) => id === row.churchId);

  return dotted(row.language && languageName(row.language), church?.name, row.location, row.notes);
}
