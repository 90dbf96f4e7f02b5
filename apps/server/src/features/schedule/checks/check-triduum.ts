import {
  isEveningMassOn,
  isMassOn,
  looksLikePassionLiturgy,
  type DayCheck,
  type Occurrence,
} from '@parish/contract';
import type { CalendarDay, Language } from '@parish/liturgy/vocabulary';
import { liturgyTitles } from './wording';

const liturgies = [
  {
    dayId: 'thursday_of_the_lords_supper',
    name: 'lordsSupper',
    category: 'mass',
    from: '19:00',
    to: '20:30',
    matches: isEveningMassOn,
  },
  {
    dayId: 'friday_of_the_passion_of_the_lord',
    name: 'passion',
    category: 'event',
    from: '15:00',
    to: '16:30',
    matches: isPassionOn,
  },
  {
    dayId: 'holy_saturday',
    name: 'easterVigil',
    category: 'mass',
    from: '20:30',
    to: '23:00',
    matches: isEveningMassOn,
  },
] as const;

/** Finds a day of the Triduum that lacks its own liturgy. */
export function checkTriduum(
  { date, celebrations: [celebration] }: CalendarDay,
  specialTimes: Occurrence[],
  language: Language,
): DayCheck | undefined {
  const liturgy = liturgies.find(({ dayId }) => dayId === celebration.id);
  if (!liturgy || specialTimes.some((time) => liturgy.matches(date, time))) return undefined;

  return {
    kind: 'missingLiturgy',
    date,
    name: celebration.title,
    suggestion: {
      title: liturgyTitles[language][liturgy.name],
      category: liturgy.category,
      start: `${date}T${liturgy.from}`,
      end: `${date}T${liturgy.to}`,
    },
  };
}

/** It is no Mass, though some parishes list it as one. */
function isPassionOn(date: string, time: Occurrence): boolean {
  return isMassOn(date, time) || (time.start.startsWith(date) && looksLikePassionLiturgy(time));
}
