import { hasMassFor, type DayCheck, type Occurrence } from '@parish/contract';
import { isHolyDay } from '@parish/liturgy/calendar';
import type { CalendarDay, Language } from '@parish/liturgy/vocabulary';
import { liturgyTitles } from './wording';

/** Finds a holy day, Ash Wednesday or Christmas that has only the usual times. */
export function checkHolyDay(
  day: CalendarDay,
  specialTimes: Occurrence[],
  language: Language,
): DayCheck | undefined {
  const { date, celebrations } = day;
  if (!isHolyDay(day) || hasMassFor(day, specialTimes)) return undefined;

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

function occasionOf({ celebrations: [{ id }] }: CalendarDay) {
  if (id === 'nativity_of_the_lord') return 'christmas';
  if (id === 'ash_wednesday') return 'ashWednesday';

  return 'holyDay';
}
