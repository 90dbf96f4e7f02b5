import { addDays, datesBetween, monthOf } from '@parish/liturgy/dates';
import { dateInZone, formatDate } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { joinMonths } from '../events/occurrences';
import { holyDaysAmong, observanceKey } from '../liturgy/holy-days';
import { caveatsOf } from './caveats';
import { instantOf, noonBefore } from './reminder-times';
import { timeOf } from './reminder-wording';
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
      body: [t(observanceKey(day)), ...massLines(day.date, situation)].join('\n'),
      payload: { type: 'holy-day' },
    }))
    .filter(({ at }) => at > now.getTime());
}

/** The selected parish's Masses for a feast. None are named until all of them are known. */
function massLines(date: string, situation: Situation) {
  const { timeZone, favorites, locale, t } = situation;
  const [parish] = favorites;

  const months = situation.months.filter(({ parishId }) => parishId === parish?.id);
  const isLoaded = (day: string) => months.some(({ month }) => month === monthOf(day));
  if (!parish || !isLoaded(date) || !isLoaded(addDays(date, -1))) return [];

  const masses = joinMonths(months.map(({ occurrences }) => occurrences)).filter(
    ({ countsFor, cancelled }) => countsFor === date && !cancelled,
  );
  if (masses.length === 0) return [];

  const times = masses.map((mass) => {
    const weekday = formatDate(mass.localDate, 'shortWeekday', locale);
    const when = `${weekday} ${timeOf(mass, parish, situation)}`;

    return mass.church ? `${when} (${mass.church.name})` : when;
  });

  return [
    t('reminders.massesAt', { parish: parish.name, times: times.join(', ') }),
    ...caveatsOf(masses, noonBefore(date, timeZone), situation),
  ];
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
