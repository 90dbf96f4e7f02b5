import { dayOfWeek } from '../dates';
import { liturgicalColours, seasons, weekdays } from '../vocabulary';
import type { CalendarDay, CalendarRegion, Celebration, Language } from '../vocabulary';
import { baseRegion, dayMarks } from './calendar-file';
import type { CalendarFile } from './calendar-file';
import generated from './calendar.json' with { type: 'json' };
import { rankNames } from './ranks';

const file: CalendarFile = generated;

/** Undefined for anything but a real date within `calendarRange`. */
export function calendarDay(
  date: string,
  region: CalendarRegion,
  language: Language,
): CalendarDay | undefined {
  const stored = storedDay(date, region) ?? storedDay(date, baseRegion);
  if (!stored) {
    return undefined;
  }

  const [seasonIndex, week, marks = '', ownKey, ...otherKeys] = stored.split(',');

  return {
    date,
    weekday: required(weekdays[dayOfWeek(date)]),
    season: required(seasons[Number(seasonIndex)]),
    season_week: Number(week),
    celebrations: [
      celebration(required(ownKey), language),
      ...otherKeys.map((key) => celebration(key, language)),
    ],
    obligation: marks.includes(dayMarks.obligation),
    fast: marks.includes(dayMarks.fast),
    abstinence: marks.includes(dayMarks.abstinence),
    has_vigil: marks.includes(dayMarks.vigil),
  };
}

function storedDay(date: string, region: CalendarRegion): string | undefined {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date)) {
    return undefined;
  }

  return file.regions[region][date.slice(0, 4)]?.[date.slice(5)];
}

function celebration(key: string, language: Language): Celebration {
  const stored = required(file.celebrations[key]);

  return {
    id: stored.id,
    title: stored[language],
    colour: required(liturgicalColours.find((colour) => colour === stored.colour)),
    rank: required(rankNames.get(stored.rank_num)),
    rank_num: stored.rank_num,
  };
}

function required<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('calendar.json is damaged. Run `npm run calendar:generate`.');
  }

  return value;
}
