import type { CalendarRegion, Language } from '../vocabulary';
import { baseRegion } from './calendar-file';
import type { CalendarFile } from './calendar-file';
import generated from './calendar.json' with { type: 'json' };

const file: CalendarFile = generated;

/** Each one once, although the file has it again for every rank and colour that it takes. */
export function everyCelebration() {
  return [...new Map(Object.values(file.celebrations).map((each) => [each.id, each])).values()];
}

export function celebrationTitle(id: string, language: Language): string | undefined {
  return everyCelebration().find((each) => each.id === id)?.[language];
}

/** Every date of each celebration, in order, by its id. */
export function datesOfCelebrations(region: CalendarRegion): Map<string, string[]> {
  const datesById = new Map(everyCelebration().map(({ id }): [string, string[]] => [id, []]));

  for (const [year, baseDays] of Object.entries(file.regions[baseRegion])) {
    const days = { ...baseDays, ...file.regions[region][year] };

    for (const [monthAndDay, stored] of Object.entries(days)) {
      const [, , , ...keys] = stored.split(',');

      for (const { id } of keys.flatMap((key) => file.celebrations[key] ?? [])) {
        datesById.get(id)?.push(`${year}-${monthAndDay}`);
      }
    }
  }

  return datesById;
}
