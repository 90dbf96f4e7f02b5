import { asSeenOn, eventCategories, type Occurrence } from '@parish/contract';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { rankName } from '../liturgy/rank-name';

/** The day's celebration, if it is a feast or greater. A Sunday as such is not. */
export function feastOf(day: CalendarDay) {
  const [celebration] = day.celebrations;
  const isFeast = ['solemnity', 'feast', 'principalDay'].includes(rankName(celebration, day));

  // All Souls has a solemnity's rank without its name.
  return isFeast || celebration.rank === 'solemnity' ? celebration : undefined;
}

/** True of what does not happen every week. */
export function isUnusual({ routine, weekOfMonth }: Occurrence) {
  return !routine || weekOfMonth !== undefined;
}

export function takingPlaceOn(date: string, occurrences: Occurrence[]) {
  return occurrences.filter((occurrence) => !asSeenOn(date, occurrence).cancelled);
}

export function categoriesOf(occurrences: Occurrence[]) {
  return eventCategories.filter((each) => occurrences.some(({ category }) => category === each));
}
