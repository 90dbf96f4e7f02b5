import type { Occurrence } from '@parish/contract';
import { dateInZone, dotted } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { cancellationOf } from '../events/cancellation';
import { hasStarted, joinMonths, startTimeOf } from '../events/occurrences';
import { caveatsOf } from './caveats';
import {
  chosenOccurrences,
  freeDatesAround,
  originalDateOf,
  originalTimeOf,
  seriesIdOf,
} from './chosen-occurrences';
import { lostDateNotices } from './lost-date-notices';
import type { EventChoice } from './reminder-choices';
import { inAMinute, reminderTimeOf } from './reminder-times';
import { whenOf } from './reminder-wording';
import type { Situation } from './situation';

export function eventReminders(choice: EventChoice, situation: Situation): Reminder[] {
  const loaded = situation.months.filter(({ parishId }) => parishId === choice.parish.id);
  const occurrences = joinMonths(loaded.map((month) => month.occurrences));
  const chosen = chosenOccurrences(choice, occurrences);

  const planned = chosen
    .filter((occurrence) => !hasStarted(occurrence, situation.now))
    .flatMap((occurrence) => reminderOf(occurrence, occurrences, choice, situation) ?? []);

  const isOwn = ({ payload }: Reminder) => payload.choiceId === choice.id;
  const isUnknown = ({ payload }: Reminder) =>
    situation.waitingChoiceIds.includes(choice.id) &&
    !loaded.some(({ month }) => payload.date?.startsWith(month));
  const isLost = (reminder: Reminder) =>
    !isUnknown(reminder) && !chosen.some(({ localDate }) => localDate === reminder.payload.date);

  const pending = situation.pending.filter(isOwn);
  const announced = situation.announced.filter(isOwn);
  const lost = [
    ...announced.filter(isLost).map((reminder) => ({ ...reminder, at: inAMinute(situation.now) })),
    ...pending.filter(isLost),
  ];

  return [
    ...pending.filter(isUnknown),
    ...lostDateNotices(lost, chosen, choice, situation),
    ...planned,
  ];
}

function reminderOf(
  occurrence: Occurrence,
  occurrences: Occurrence[],
  choice: EventChoice,
  situation: Situation,
) {
  const { now, timeZone, t } = situation;
  const { parishId, title, start, localDate, cancelReason } = occurrence;
  const cancelled = isOffAtItsStart(occurrence);

  const at = dueAt(occurrence, choice, situation);
  if (at === undefined) return undefined;

  const summary = dotted(
    whenOf(occurrence, choice.parish, situation),
    (occurrence.church ?? choice.parish).name,
    cancelReason ? cancellationOf(t, occurrence) : occurrence.location,
  );

  return {
    id: `${idOfDate(occurrence)}/${originalTimeOf(occurrence)}`,
    at,
    title: cancelled ? t('reminders.cancelled', { title }) : title,
    body: [summary, ...caveatsOf([occurrence], at, situation)].join('\n'),
    payload: {
      type: 'event',
      status: cancelled ? 'cancelled' : 'on',
      choiceId: choice.id,
      eventId: seriesIdOf(occurrence),
      parishId,
      start,
      date: localDate,
      time: startTimeOf(occurrence),
      originalStart: occurrence.originalStart,
      ...freeDatesAround(occurrence, occurrences, dateInZone(now, timeZone)),
    },
  };
}

/** An event of several days may be off on its first day alone. */
function isOffAtItsStart({ cancelled, cancelledDates = [], localDate }: Occurrence) {
  return cancelled || cancelledDates.includes(localDate);
}

function idOfDate(occurrence: Occurrence) {
  return `event/${seriesIdOf(occurrence)}/${originalDateOf(occurrence)}`;
}

function dueAt(occurrence: Occurrence, choice: EventChoice, situation: Situation) {
  const { now, timeZone, choices, pending, announced } = situation;

  const at = reminderTimeOf(occurrence, choices.minutesBefore, timeZone);
  if (at > now.getTime()) return at;

  // Match by the date, since the whole series may have changed its hour.
  const isOfThisDate = ({ id, payload }: Reminder) =>
    payload.choiceId === choice.id && id.startsWith(idOfDate(occurrence));

  const shown = announced.find(isOfThisDate);
  const needsCorrection =
    shown && (isOffAtItsStart(occurrence) || occurrence.start !== shown.payload.start);
  if (needsCorrection) return inAMinute(now);

  // If a Mass is moved earlier, its reminder's new time may have passed before it was shown.
  const owed = pending.find(isOfThisDate);

  return owed && Math.min(owed.at, inAMinute(now));
}
