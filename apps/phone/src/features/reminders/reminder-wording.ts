import type { Occurrence } from '@parish/contract';
import { dotted, formatDate, formatWallClock, withNight, zoneName } from '@parish/presentation';
import type { SavedParish } from '../../data/saved-parish';
import type { Situation } from './situation';

/** With the parish's zone, where the phone is in another. */
export function timeOf(occurrence: Occurrence, parish: SavedParish, situation: Situation) {
  const start = new Date(occurrence.start);
  const clock = formatWallClock(occurrence.start, situation.locale);
  const time = withNight(clock, occurrence.start, situation.language);
  const zone = zoneName(start, parish.timezone);

  return zone === zoneName(start, situation.timeZone) ? time : `${time} ${zone}`;
}

export function whenOf(occurrence: Occurrence, parish: SavedParish, situation: Situation) {
  return dotted(
    formatDate(occurrence.localDate, 'shortDay', situation.locale),
    occurrence.allDay ? situation.t('events.allDay') : timeOf(occurrence, parish, situation),
  );
}
