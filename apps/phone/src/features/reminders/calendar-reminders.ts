import { addDays, datesBetween } from '@parish/liturgy/dates';
import { dateInZone } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { holyDaysAmong, observanceKey } from '../liturgy/holy-days';
import { instantOf, noonBefore } from './reminder-times';
import type { Situation } from './situation';

function comingDates({ now, timeZone }: Situation, days: number) {
  const today = dateInZone(now, timeZone);

  return datesBetween(today, addDays(today, days));
}

export function holyDayReminders(situation: Situation): Reminder[] {
  const { now, timeZone, favorites, calendar, t } = situation;

  return holyDaysAmong(comingDates(situation, 365), favorites, calendar)
    .map(({ day }) => ({
      id: `holy-day/${day.date}`,
      at: noonBefore(day.date, timeZone),
      title: t('reminders.tomorrow', { title: day.celebrations[0].title }),
      body: t(observanceKey(day)),
      payload: { type: 'holy-day' },
    }))
    .filter(({ at }) => at > now.getTime());
}

export function readingsReminders(situation: Situation): Reminder[] {
  const { now, timeZone, choices, favorites, calendar, t } = situation;
  const region = favorites[0]?.calendarRegion ?? 'us';

  return comingDates(situation, 30)
    .map((date) => ({
      id: `readings/${date}`,
      at: instantOf(date, choices.readingsTime, timeZone),
      title: t('home.todaysReadings'),
      body: calendar(date, region)?.celebrations[0].title ?? '',
      payload: { type: 'readings', date, region },
    }))
    .filter(({ at }) => at > now.getTime());
}
