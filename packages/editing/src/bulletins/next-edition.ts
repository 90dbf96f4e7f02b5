import type { Edition } from '@parish/contract';
import { addDays, daysBetween, sundayOnOrAfter } from '@parish/liturgy/dates';

/**
 * The same blocks on the same weekday, in the first later week that has not passed. The title and
 * cover are left to choose, so that last Sunday's cannot go out again by oversight.
 */
export function nextEditionFrom(last: Edition, today: string): Edition {
  const editionDate = last.editionDate
    ? nextWeekly(last.editionDate, today)
    : sundayOnOrAfter(today);

  return { title: '', editionDate, coverArtId: null, blocks: last.blocks };
}

function nextWeekly(date: string, today: string) {
  const weeks = Math.max(1, Math.ceil(daysBetween(date, today) / 7));

  return addDays(date, weeks * 7);
}
