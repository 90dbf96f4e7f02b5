import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { baseRegion, calendarRange, dayMarks } from '../src/calendar/calendar-file';
import type { CalendarFile, StoredYear } from '../src/calendar/calendar-file';
import { calendarRegions, seasons } from '../src/vocabulary';
import type { CalendarRegion } from '../src/vocabulary';
import { correctedYear } from './corrected-year';
import type { DraftCelebration, DraftDay, DraftYear } from './draft';
import { hasVigil, isDayOfAbstinence, isDayOfFast, isDayOfObligation } from './rules/observance';
import { titleOf } from './titles/title-of';

export const calendarJsonUrl = new URL('../src/calendar/calendar.json', import.meta.url);

/** The text of calendar.json: a line a day, so that a diff shows which days changed. */
export async function calendarJson(): Promise<string> {
  const file: CalendarFile = {
    celebrations: {},
    regions: { us: {}, 'us-ascension-thursday': {}, general: {} },
  };
  const otherRegions = calendarRegions.filter((region) => region !== baseRegion);
  const firstYear = Number(calendarRange.first.slice(0, 4));
  const lastYear = Number(calendarRange.last.slice(0, 4));

  for (let year = firstYear; year <= lastYear; year++) {
    const base = storeYear(file, await correctedYear(year, baseRegion));
    file.regions[baseRegion][year] = base;

    for (const region of otherRegions) {
      const days = storeYear(file, await correctedYear(year, region));
      file.regions[region][year] = daysThatDiffer(days, base);
    }
  }

  // Indentation would make the file a quarter larger.
  return `${JSON.stringify(file, null, 1).replace(/^ +/gm, '').replaceAll('": ', '":')}\n`;
}

function storeYear(file: CalendarFile, { days, region }: DraftYear): StoredYear {
  const stored: StoredYear = {};

  for (const day of days) {
    const keys = [day.own, ...day.options].map((celebration) =>
      storeCelebration(file, celebration),
    );
    const fields = [seasons.indexOf(day.season), day.week, marksOf(day, region), ...keys];

    stored[day.date.slice(5)] = fields.join(',');
  }

  return stored;
}

/** The key is a short hash, not a position, so that adding a saint renumbers no other. */
function storeCelebration(file: CalendarFile, { id, rank, colour }: DraftCelebration): string {
  const key = createHash('sha256')
    .update(`${id} ${rank} ${colour}`)
    .digest('base64url')
    .slice(0, 4);
  const stored = { id, colour, rank_num: rank, en: titleOf(id, 'en'), es: titleOf(id, 'es') };

  const existing = file.celebrations[key];
  if (existing && !isDeepStrictEqual(existing, stored)) {
    throw new Error(`${id} and ${existing.id} have the same key. Make the keys longer.`);
  }

  file.celebrations[key] = stored;
  return key;
}

function marksOf(day: DraftDay, region: CalendarRegion): string {
  return [
    isDayOfObligation(day, region) ? dayMarks.obligation : '',
    isDayOfFast(day) ? dayMarks.fast : '',
    isDayOfAbstinence(day) ? dayMarks.abstinence : '',
    hasVigil(day) ? dayMarks.vigil : '',
  ].join('');
}

function daysThatDiffer(days: StoredYear, base: StoredYear): StoredYear {
  return Object.fromEntries(Object.entries(days).filter(([date, day]) => day !== base[date]));
}
