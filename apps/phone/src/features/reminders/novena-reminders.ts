import { addDays } from '@parish/liturgy/dates';
import { findNovena, reminderDatesOf } from '@parish/liturgy/novenas';
import { dateInZone, dotted } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { novenaTitleOf, type BegunNovena } from '../prayers/begun-novenas';
import { instantOf } from './reminder-times';
import type { Situation } from './situation';

/** All of them name the next day to pray. Praying it is what moves them on to the day after. */
export function novenaReminders(novena: BegunNovena, situation: Situation): Reminder[] {
  const { now, timeZone, language, t } = situation;
  const { id, prayedOn, reminderTime } = novena;
  if (reminderTime === null) return [];

  const today = dateInZone(now, timeZone);
  const isOverForToday = instantOf(today, reminderTime, timeZone) <= now.getTime();
  const line = findNovena(id)?.[language].days[prayedOn.length];

  return reminderDatesOf(novena, isOverForToday ? addDays(today, 1) : today).map((date) => ({
    id: `novena/${id}/${date}`,
    at: instantOf(date, reminderTime, timeZone),
    title: novenaTitleOf(novena, language),
    body: dotted(t('novenas.reminder', { day: prayedOn.length + 1 }), line),
    payload: { type: 'novena', novenaId: id },
  }));
}
