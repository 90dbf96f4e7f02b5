import type { Season } from '../../vocabulary';
import type { SundayCycle } from '../cycles';
import type { Readings, Weekdays } from '../table-types';

type WeekdaysBySeason = Partial<Record<Season, Weekdays<Partial<Readings>>>>;

/** What a weekday reads in the year when its usual passage was read the day before. */
export const insteadOfRepeats: Record<SundayCycle, WeekdaysBySeason> = {
  A: {
    advent: { 1: { monday: { first: 'Is 4:2-6' } } },
    easter: { 4: { monday: { gospel: 'Jn 10:11-18' } } },
    ordinary: {
      18: {
        monday: { acclamation: 'Jn 1:49b', gospel: 'Mt 14:22-36' },
        tuesday: { gospel: ['Mt 15:1-2, 10-14', 'Mt 14:22-36'] },
      },
    },
  },
  B: {},
  C: {
    lent: { 5: { monday: { gospel: 'Jn 8:12-20' } } },
  },
};

/** The first two weekdays of Ordinary Time, read as one. */
export const firstMondayAndTuesdayJoined = {
  I: { first: 'Heb 1:1-6; 2:5-12', gospel: 'Mk 1:14-28' },
  II: { first: '1 Sm 1:1-20', gospel: 'Mk 1:14-28' },
};
