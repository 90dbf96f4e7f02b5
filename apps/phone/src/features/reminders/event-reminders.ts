import { millisecondsInMinute, type Occurrence } from '@parish/contract';
import { dotted, formatDate, formatWallClock, zoneName } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { cancellationOf } from '../events/cancellation';
import { hasStarted, inTimeOrder, startTimeOf } from '../events/occurrences';
import {
  chosenOccurrences,
  originalDateOf,
  originalTimeOf,
  seriesIdOf,
} from './chosen-occurrences';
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
  const { parishId, title, localDate, cancelled, cancelReason } = occurrence;

  const at = dueAt(occurrence, choice, situation);
  if (at === undefined) return undefined;

  return {
    id: `${idOfDate(occurrence)}/${originalTimeOf(occurrence)}`,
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
      eventId: seriesIdOf(occurrence),
      parishId,
      date: localDate,
      time: startTimeOf(occurrence),
    },
  };
}

function idOfDate(occurrence: Occurrence) {
  return `event/${seriesIdOf(occurrence)}/${originalDateOf(occurrence)}`;
}

function dueAt(occurrence: Occurrence, choice: EventChoice, situation: Situation) {
  const { now, timeZone, choices, pending } = situation;

  const at = reminderTimeOf(occurrence, choices.minutesBefore, timeZone);
  if (at > now.getTime()) return at;

  // If a Mass is moved earlier, its reminder's new time may have passed before it was shown.
  // Find the pending reminder by its date, since the whole series may have changed its hour.
  const owed = pending.find(
    ({ id, payload }) => payload.choiceId === choice.id && id.startsWith(idOfDate(occurrence)),
  );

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
