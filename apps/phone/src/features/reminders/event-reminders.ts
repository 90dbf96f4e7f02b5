import { millisecondsInMinute, type Occurrence } from '@parish/contract';
import type { Reminder } from '../../device/reminder-schedule';
import { formatDate, formatWallClock, zoneName } from '../../i18n/date-formats';
import { dotted } from '../../ui/dotted';
import { cancellationOf } from '../events/cancellation';
import { hasStarted, inTimeOrder, startTimeOf } from '../events/occurrences';
import { chosenOccurrences, originalDateOf, seriesIdOf } from './chosen-occurrences';
import type { EventChoice } from './reminder-choices';
import { reminderTimeOf } from './reminder-times';
import type { Situation } from './situation';

export function eventReminders(choice: EventChoice, situation: Situation): Reminder[] {
  const loaded = situation.months.filter(({ parishId }) => parishId === choice.parish.id);
  const occurrences = inTimeOrder(loaded.flatMap((month) => month.occurrences));

  const planned = chosenOccurrences(choice, occurrences)
    .filter((occurrence) => !hasStarted(occurrence, situation.now))
    .flatMap((occurrence) => reminderOf(occurrence, choice, situation) ?? []);

  const ofMissingMonths = situation.pending.filter(
    ({ payload }) =>
      payload.choiceId === choice.id &&
      !loaded.some(({ month }) => payload.date?.startsWith(month)),
  );

  return [...ofMissingMonths, ...planned];
}

function reminderOf(occurrence: Occurrence, choice: EventChoice, situation: Situation) {
  const { t } = situation;
  const { eventId, parishId, title, localDate, cancelled, cancelReason } = occurrence;
  const id = `event/${seriesIdOf(occurrence)}/${originalDateOf(occurrence)}`;

  const at = dueAt(id, occurrence, situation);
  if (at === undefined) return undefined;

  return {
    id,
    at,
    title: cancelled ? t('reminders.cancelled', { title }) : title,
    body: dotted(
      whenOf(occurrence, choice, situation),
      (occurrence.church ?? choice.parish).name,
      cancelReason ? cancellationOf(t, occurrence) : occurrence.location,
    ),
    payload: {
      type: 'event',
      choiceId: choice.id,
      eventId,
      parishId,
      date: localDate,
      time: startTimeOf(occurrence),
    },
  };
}

function dueAt(id: string, occurrence: Occurrence, { now, timeZone, choices, pending }: Situation) {
  const at = reminderTimeOf(occurrence, choices.minutesBefore, timeZone);
  if (at > now.getTime()) return at;

  // A Mass that was brought forward is past its reminder's time, with the reminder still owed.
  const owed = pending.find((reminder) => reminder.id === id);

  return owed && Math.min(owed.at, now.getTime() + millisecondsInMinute);
}

function whenOf(occurrence: Occurrence, { parish }: EventChoice, situation: Situation) {
  const { timeZone, locale, t } = situation;
  const date = formatDate(occurrence.localDate, 'shortDay', locale);
  if (occurrence.allDay) return dotted(date, t('events.allDay'));

  const start = new Date(occurrence.start);
  const time = formatWallClock(occurrence.start, locale);
  const zone = zoneName(start, parish.timezone);

  return dotted(date, zone === zoneName(start, timeZone) ? time : `${time} ${zone}`);
}
