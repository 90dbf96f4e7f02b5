import type { CalendarDay, Mass } from '../vocabulary';
import type { AppointedSequence } from './appointed';

/**
 * Only Easter Sunday and Pentecost must have their sequence (General Instruction, 64), and their
 * vigils have none. Easter's may be sung again until the next Sunday.
 */
export function sequenceAt(day: CalendarDay, mass: Mass): AppointedSequence | undefined {
  if (mass !== 'day') return undefined;

  const { id } = day.celebrations[0];
  const isEasterWeek = day.season === 'easter' && day.season_week === 1;

  if (id === 'pentecost_sunday') return { hymn: 'veni-sancte-spiritus', optional: false };
  if (isEasterWeek || id === 'divine_mercy_sunday') {
    return { hymn: 'victimae-paschali', optional: id !== 'easter_sunday' };
  }

  return undefined;
}
