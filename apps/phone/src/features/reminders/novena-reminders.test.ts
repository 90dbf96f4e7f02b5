import { wallTimeAt } from '@parish/contract';
import { addDays, datesBetween, daysBetween } from '@parish/liturgy/dates';
import { stageOf, withDayPrayed } from '@parish/liturgy/novenas';
import { dateInZone } from '@parish/presentation';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { novenaReminders } from './novena-reminders';
import { instantOf } from './reminder-times';

const { t } = createI18n('en');

// Their nine days cross a change of the clocks in America or Europe, a new year or a leap day.
const anyStart = fc.constantFrom(
  '2027-03-10',
  '2027-03-24',
  '2027-10-30',
  '2027-12-28',
  '2028-02-24',
);
const anyTime = fc.constantFrom('00:00', '00:01', '01:30', '03:00', '12:00', '19:00', '23:59');
const anyZone = fc.constantFrom(
  'America/Chicago',
  'America/Los_Angeles',
  'Europe/Rome',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const anyStop = fc.record({
  minutesLater: fc.integer({ min: 1, max: 2 * 24 * 60 }),
  timeZone: anyZone,
  prays: fc.boolean(),
});
const anyJourney = fc
  .tuple(anyStart, anyTime, fc.array(anyStop, { minLength: 25, maxLength: 25 }))
  .map(([startsOn, time, stops]) => travel(begin(startsOn, time), stops));

function begin(startsOn, reminderTime) {
  return { id: 'saint-joseph', title: 'Saint Joseph', startsOn, prayedOn: [], reminderTime };
}

/** How things stand after each stop, for someone who sometimes prays the day that is offered. */
function travel(novena, stops) {
  let now = new Date(novena.startsOn);

  return stops.map(({ minutesLater, timeZone, prays }) => {
    now = new Date(now.getTime() + minutesLater * 60_000);
    const today = dateInZone(now, timeZone);
    const isOffered = ['due', 'behind'].includes(stageOf(novena, today));
    if (prays && isOffered) novena = withDayPrayed(novena, today);

    const reminders = novenaReminders(novena, { now, timeZone, language: 'en', t });
    const wallTimes = reminders.map(({ at }) => wallTimeAt(new Date(at), timeZone));

    return { novena, now, reminders, wallTimes };
  });
}

function atEveryStop(check) {
  fc.assert(
    fc.property(anyJourney, (stops) => stops.forEach(check)),
    { seed: 1, numRuns: 25 },
  );
}

test('someone who prays each day, at any hour, finds a day due on each of nine dates', () => {
  const nineTimes = fc.array(anyTime, { minLength: 9, maxLength: 9 });

  fc.assert(
    fc.property(anyStart, anyZone, nineTimes, (startsOn, timeZone, times) => {
      let novena = begin(startsOn, null);

      for (const [index, time] of times.entries()) {
        const now = new Date(instantOf(addDays(startsOn, index), time, timeZone));
        const today = dateInZone(now, timeZone);

        expect(stageOf(novena, today)).toBe('due');
        novena = withDayPrayed(novena, today);
      }

      expect(novena.prayedOn).toEqual(datesBetween(startsOn, addDays(startsOn, 8)));
    }),
    { seed: 1 },
  );
});

test('on any journey, no day is prayed before its date', () => {
  atEveryStop(({ novena: { startsOn, prayedOn } }) => {
    expect(prayedOn.filter((date, index) => daysBetween(startsOn, date) < index)).toEqual([]);
  });
});

test('on any journey, the days prayed and the reminders to come are at most nine', () => {
  atEveryStop(({ novena, reminders }) => {
    expect(novena.prayedOn.length + reminders.length).toBeLessThanOrEqual(9);
  });
});

test('on any journey, reminders keep the chosen time on the phone’s clock', () => {
  atEveryStop(({ novena, wallTimes }) => {
    expect(wallTimes.filter((time) => !time.endsWith(novena.reminderTime))).toEqual([]);
  });
});

test('on any journey, no reminder falls on a date already prayed', () => {
  atEveryStop(({ novena, wallTimes }) => {
    expect(wallTimes.filter((time) => novena.prayedOn.includes(time.slice(0, 10)))).toEqual([]);
  });
});

test('on any journey, no reminder is in the past', () => {
  atEveryStop(({ now, reminders }) => {
    expect(reminders.filter(({ at }) => at <= now.getTime())).toEqual([]);
  });
});
