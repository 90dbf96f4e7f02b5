import type { DayCheck } from '@parish/contract';
import { isHolyDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarDay, Language } from '@parish/liturgy/vocabulary';
import { isEveningMassOn, isMassOn, type SpecialTime } from './coming-weeks';
import { liturgyTitles } from './wording';

/** Finds a holy day, Ash Wednesday or Christmas that has only the usual times. */
export function checkHolyDay(
  day: CalendarDay,
  times: SpecialTime[],
  language: Language,
): DayCheck | undefined {
  const { date, celebrations } = day;
  if (!isHolyDay(day) || hasOwnMass(day, times)) return undefined;

  return {
    kind: 'usualTimesOnly',
    date,
    name: celebrations[0].title,
    suggestion: {
      title: liturgyTitles[language][occasionOf(day)],
      category: 'mass',
      start: `${date}T09:00`,
      end: `${date}T10:00`,
    },
  };
}

export function hasOwnMass({ date, obligation }: CalendarDay, times: SpecialTime[]): boolean {
  const hasMass = times.some((time) => isMassOn(date, time));
  const hasVigil = obligation && times.some((time) => isEveningMassOn(addDays(date, -1), time));

  return hasMass || hasVigil;
}

function occasionOf({ celebrations: [{ id }] }: CalendarDay) {
  if (id === 'nativity_of_the_lord') return 'christmas';
  if (id === 'ash_wednesday') return 'ashWednesday';

  return 'holyDay';
}
