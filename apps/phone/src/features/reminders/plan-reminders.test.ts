import { wallTimeAt } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import { novenas } from '@parish/liturgy/novenas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { planReminders } from './plan-reminders';

const { t } = createI18n('en');
const parish = { id: 'p', name: 'St. Brendan', timezone: 'America/Chicago', calendarRegion: 'us' };
const everyTime = { id: 'c', parish, eventId: 'e', title: 'Mass', namesakeIds: [], date: null };
const allOff = {
  holyDays: false,
  readings: false,
  readingsTime: '07:00',
  minutesBefore: 60,
  events: [],
};

function mass(start, fields = {}) {
  return {
    eventId: 'e',
    parishId: 'p',
    title: 'Mass',
    start: `${start}:00-06:00`,
    localDate: start.slice(0, 10),
    originalStart: start,
    repeats: true,
    ...fields,
  };
}

/** On a phone in Chicago at 9:00 on Thursday 7 January 2027, with January and February loaded. */
function plan({ choices = { events: [everyTime] }, occurrences = [], ...rest }) {
  return planReminders({
    now: new Date('2027-01-07T09:00-06:00'),
    timeZone: 'America/Chicago',
    choices: { ...allOff, ...choices },
    novenas: [],
    favorites: [parish],
    calendar: (date, region) => calendarDay(date, region, 'en'),
    months: ['2027-01', '2027-02'].map((month) => ({
      parishId: 'p',
      month,
      fetchedAt: Date.parse('2027-01-07T09:00-06:00'),
      occurrences: occurrences.filter(({ localDate }) => localDate.startsWith(month)),
    })),
    waitingChoiceIds: [],
    pending: [],
    announced: [],
    t,
    language: 'en',
    locale: 'en-US',
    ...rest,
  });
}

function timesOf(reminders, timeZone = 'America/Chicago') {
  return reminders.map(({ at }) => wallTimeAt(new Date(at), timeZone));
}

test('a chosen date follows its Mass into another month', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, date: '2027-01-31' }] },
    occurrences: [
      mass('2027-01-24T09:00'),
      mass('2027-02-01T18:00', { originalStart: '2027-01-31T09:00' }),
    ],
  });

  expect(timesOf(reminders)).toEqual(['2027-02-01T17:00']);
});

test('an event that does not repeat is followed to its new date', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, date: '2027-01-10' }] },
    occurrences: [mass('2027-01-12T19:00', { repeats: false })],
  });

  expect(timesOf(reminders)).toEqual(['2027-01-12T18:00']);
});

test('a chosen date that leaves its series passes to no other date', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, date: '2027-01-17' }] },
    occurrences: [mass('2027-01-10T09:00')],
  });

  expect(reminders).toEqual([]);
});

test('of a series with several starts a day, only the chosen one is told of', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, time: '10:00' }] },
    occurrences: ['08:00', '10:00', '12:00'].map((time) => mass(`2027-01-10T${time}`)),
  });

  expect(timesOf(reminders)).toEqual(['2027-01-10T09:00']);
});

const everyTimeAt = (time) => ({ ...everyTime, id: time, time });

test('two chosen starts of one series on one date are each told of', () => {
  const reminders = plan({
    choices: { events: [everyTimeAt('08:00'), everyTimeAt('10:00')] },
    occurrences: [mass('2027-01-10T08:00'), mass('2027-01-10T10:00')],
  });

  expect(timesOf(reminders)).toEqual(['2027-01-10T07:00', '2027-01-10T09:00']);
});

test('a reminder that has shown is not brought back by a later one of the same day', () => {
  const choices = { events: [everyTimeAt('09:30'), everyTimeAt('12:00')] };
  const occurrences = [mass('2027-01-07T09:30'), mass('2027-01-07T12:00')];
  const pending = plan({ choices, occurrences });

  expect(timesOf(plan({ choices, occurrences, pending }))).toEqual(['2027-01-07T11:00']);
});

test('a reminder names its series, which outlasts a change to "this and following"', () => {
  const [reminder] = plan({
    occurrences: [mass('2027-01-10T09:00', { eventId: 'e2', firstEventId: 'e' })],
  });

  expect(reminder.payload.eventId).toBe('e');
});

test('a choice saved under a later part of a series follows the whole series', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, eventId: 'e2', namesakeIds: ['e'] }] },
    occurrences: [
      mass('2027-01-10T09:00', { eventId: 'e2', firstEventId: 'e' }),
      mass('2027-01-17T10:00', { eventId: 'e3', firstEventId: 'e' }),
    ],
  });

  expect(timesOf(reminders)).toEqual(['2027-01-10T08:00', '2027-01-17T09:00']);
});

test('a series that ends hands its reminder to a new one of the same name', () => {
  const reminders = plan({ occurrences: [mass('2027-01-17T11:00', { eventId: 'new' })] });

  expect(timesOf(reminders)).toEqual(['2027-01-17T10:00']);
});

test('a series that ends does not hand its reminder to a single Mass of the same name', () => {
  const single = mass('2027-01-17T11:00', { eventId: 'new', repeats: false });

  expect(plan({ occurrences: [single] })).toEqual([]);
});

test('when two Masses of one name change their hours together, the chosen one is followed', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, namesakeIds: ['other'] }] },
    occurrences: [
      mass('2027-01-10T08:30', { eventId: 'e2', firstEventId: 'e' }),
      mass('2027-01-10T10:30', { eventId: 'other2', firstEventId: 'other' }),
    ],
  });

  expect(timesOf(reminders)).toEqual(['2027-01-10T07:30']);
});

test('a series that ends does not hand its reminder to an older Mass of the same name', () => {
  const reminders = plan({
    choices: { events: [{ ...everyTime, namesakeIds: ['other'] }] },
    occurrences: [mass('2027-01-17T11:00', { eventId: 'other' })],
  });

  expect(reminders).toEqual([]);
});

test('a new Mass of the same name beside the chosen one gets no reminder', () => {
  const reminders = plan({
    occurrences: [mass('2027-01-10T09:00'), mass('2027-01-10T11:00', { eventId: 'other' })],
  });

  expect(timesOf(reminders)).toEqual(['2027-01-10T08:00']);
});

test('a Mass brought forward past its reminder is told of in a minute', () => {
  const pending = plan({ occurrences: [mass('2027-01-07T12:00')] });

  const reminders = plan({ pending, occurrences: [mass('2027-01-07T09:30')] });

  expect(timesOf(reminders)).toEqual(['2027-01-07T09:01']);
});

test('a reminder that has shown is not planned again', () => {
  expect(plan({ occurrences: [mass('2027-01-07T09:30')] })).toEqual([]);
});

const onDates = (...dates) => dates.map((date) => mass(`${date}T09:00`));

test('a deleted Mass is told of at the usual time', () => {
  const pending = plan({ occurrences: onDates('2027-01-10') });

  expect(plan({ pending, occurrences: [] })).toMatchObject([
    { at: pending[0].at, title: 'No longer scheduled: Mass', body: 'Sun, Jan 10 · St. Brendan' },
  ]);
});

test('a deleted series is told of three times at most', () => {
  const pending = plan({
    occurrences: onDates('2027-01-10', '2027-01-17', '2027-01-24', '2027-01-31'),
  });

  expect(timesOf(plan({ pending }))).toEqual(timesOf(pending.slice(0, 3)));
});

test('the notice of a deleted Mass outlasts the next plan', () => {
  const notices = plan({ pending: plan({ occurrences: onDates('2027-01-10') }) });

  expect(plan({ pending: notices })).toEqual(notices);
});

test('a Mass that is put off is told of at the usual time, and again before it starts', () => {
  const pending = plan({ occurrences: onDates('2027-01-10') });

  const reminders = plan({
    pending,
    occurrences: [mass('2027-02-14T11:00', { originalStart: '2027-01-10T09:00' })],
  });

  expect(reminders).toMatchObject([
    { title: 'Moved: Mass', body: 'Now Sun, Feb 14 · 11:00\u00A0AM · St. Brendan' },
    { title: 'Mass' },
  ]);
});

test('a series that moves to another day says which', () => {
  const pending = plan({ occurrences: onDates('2027-01-14') });

  const [notice] = plan({ pending, occurrences: onDates('2027-01-15', '2027-01-22') });

  expect(notice.body).toMatch(/^Now Fri, Jan 15/);
});

test('a daily Mass that loses a date is not said to have moved to the next', () => {
  const pending = plan({ occurrences: onDates('2027-01-11', '2027-01-12', '2027-01-13') });

  const reminders = plan({ pending, occurrences: onDates('2027-01-11', '2027-01-13') });

  expect(reminders.map(({ title }) => title)).toEqual([
    'Mass',
    'No longer scheduled: Mass',
    'Mass',
  ]);
});

/** The reminder of today's 9:30 Mass, which showed at 8:30. */
const announced = plan({
  now: new Date('2027-01-07T08:00-06:00'),
  occurrences: [mass('2027-01-07T09:30')],
});

test.each([
  ['cancelled', [mass('2027-01-07T09:30', { cancelled: true })]],
  ['brought forward', [mass('2027-01-07T09:15')]],
  ['deleted', []],
])('a Mass that is %s after its reminder has shown is told of in a minute', (_, occurrences) => {
  expect(timesOf(plan({ announced, occurrences }))).toEqual(['2027-01-07T09:01']);
});

test('a Mass that stays as it was announced is not told of again', () => {
  expect(plan({ announced, occurrences: [mass('2027-01-07T09:30')] })).toEqual([]);
});

test('a reminder says that its times are old if they will be over a day old when it shows', () => {
  const reminders = plan({ occurrences: onDates('2027-01-08', '2027-01-09') });

  expect(reminders.map(({ body }) => body.includes('over a day ago'))).toEqual([false, true]);
});

test('an event of several days that is off on its first says so', () => {
  const festival = mass('2027-01-08T18:00', { title: 'Festival', cancelledDates: ['2027-01-08'] });

  expect(plan({ occurrences: [festival] })).toMatchObject([{ title: 'Cancelled: Festival' }]);
});

test('the reminder of an unconfirmed time says so', () => {
  const [reminder] = plan({ occurrences: [mass('2027-01-08T09:00', { unconfirmed: true })] });

  expect(reminder.body).toMatch(/\nNot confirmed by the parish/);
});

const forAshWednesday = { countsFor: '2027-02-10' };
const ashWednesdayWith = (occurrences) => plan({ choices: { holyDays: true }, occurrences })[0];

test('a holy day’s reminder names only the Masses that count for it and take place', () => {
  const { body } = ashWednesdayWith([
    mass('2027-02-09T17:00'),
    mass('2027-02-10T07:00', forAshWednesday),
    mass('2027-02-10T12:00', { ...forAshWednesday, cancelled: true }),
    mass('2027-02-10T19:00', { ...forAshWednesday, church: { name: 'St. Ita' } }),
  ]);

  expect(body).toMatch(/^Mass at St. Brendan: Wed 7:00\sAM, Wed 7:00\sPM \(St. Ita\)$/m);
});

test('a holy day’s reminder says when a Mass that it names is unconfirmed', () => {
  const { body } = ashWednesdayWith([
    mass('2027-02-10T07:00', { ...forAshWednesday, unconfirmed: true }),
  ]);

  expect(body).toMatch(/Not confirmed by the parish/);
});

test('a reminder that is turned off goes even though its times have not loaded', () => {
  const pending = plan({ occurrences: [mass('2027-01-10T09:00')] });

  expect(plan({ pending, choices: allOff, months: [] })).toEqual([]);
});

test('an all-day event is told of at noon on the day before', () => {
  const reminders = plan({ occurrences: [mass('2027-01-10T00:00', { allDay: true })] });

  expect(timesOf(reminders)).toEqual(['2027-01-09T12:00']);
});

test('a phone in another zone is given the parish’s time with its zone', () => {
  const [reminder] = plan({ timeZone: 'America/Denver', occurrences: [mass('2027-01-10T09:00')] });

  expect(reminder.body).toMatch(/9:00\sAM CST/);
});

// The Assumption is a Sunday. All Saints (a Monday) and 1 January 2028 (a Saturday) do not oblige.
test('the holy days of 2027 are each told of at noon on the eve', () => {
  expect(timesOf(plan({ choices: { holyDays: true } }))).toEqual([
    '2027-02-09T12:00',
    '2027-12-07T12:00',
    '2027-12-24T12:00',
  ]);
});

test('Ascension Thursday is told of when any favorite keeps it', () => {
  const favorites = [parish, { ...parish, calendarRegion: 'us-ascension-thursday' }];

  expect(timesOf(plan({ favorites, choices: { holyDays: true } }))).toContain('2027-05-05T12:00');
});

const anyZone = fc.constantFrom('America/Chicago', 'Pacific/Guam', 'Europe/Rome', 'Asia/Kolkata');

const anyMass = fc
  .tuple(fc.nat(58), fc.constantFrom('00:00', '09:00', '23:30'), fc.boolean())
  .map(([days, time, cancelled]) => mass(`${addDays('2027-01-01', days)}T${time}`, { cancelled }));

const anyInstantUntil = (last) =>
  fc.date({ min: new Date('2027-01-02'), max: new Date(last), noInvalidDate: true });

const anySituation = fc.record({
  now: anyInstantUntil('2027-01-31'),
  timeZone: anyZone,
  occurrences: fc.uniqueArray(anyMass, {
    selector: (each) => each.localDate,
    maxLength: 59,
    size: 'max',
  }),
  choices: fc.record({
    holyDays: fc.boolean(),
    readings: fc.boolean(),
    minutesBefore: fc.constantFrom(30, 60, 120),
    events: fc.subarray([everyTime, { ...everyTime, id: 'd', date: '2027-02-07' }]),
  }),
});

function always(check) {
  fc.assert(fc.property(anySituation, check), { seed: 1 });
}

test('a plan never has more than 48 reminders', () => {
  always((situation) => {
    expect(plan(situation).length).toBeLessThanOrEqual(48);
  });
});

test('nothing is planned for the past', () => {
  always((situation) => {
    expect(plan(situation).filter(({ at }) => at <= situation.now.getTime())).toEqual([]);
  });
});

test('nothing is planned twice', () => {
  always((situation) => {
    const shown = plan(situation).map(({ at, title }) => `${at} ${title}`);

    expect([...new Set(shown)]).toEqual(shown);
  });
});

test('what a full plan leaves out is no sooner than what it holds', () => {
  always((situation) => {
    const whole = plan(situation);
    const eventsAlone = plan({
      ...situation,
      choices: { ...situation.choices, holyDays: false, readings: false },
    });

    const leftOut = eventsAlone.filter(({ id }) => !whole.some((each) => each.id === id));

    expect(leftOut.filter(({ at }) => at < whole.at(-1).at)).toEqual([]);
  });
});

test('planning again changes nothing', () => {
  always((situation) => {
    const pending = plan(situation);

    expect(plan({ ...situation, pending })).toEqual(pending);
  });
});

test('times that have not loaded drop nothing', () => {
  always((situation) => {
    const pending = plan(situation);

    expect(plan({ ...situation, pending, months: [], waitingChoiceIds: ['c', 'd'] })).toEqual(
      pending,
    );
  });
});

test('the readings come at the chosen hour in any zone, also when the clocks change', () => {
  fc.assert(
    fc.property(anyInstantUntil('2028-12-31'), anyZone, (now, timeZone) => {
      const times = timesOf(plan({ now, timeZone, choices: { readings: true } }), timeZone);

      expect(new Set(times.map((time) => time.slice(11)))).toEqual(new Set(['07:00']));
    }),
    { seed: 1 },
  );
});

test('ten novenas at once stay within what iOS keeps, and each has its next reminder', () => {
  const begun = { startsOn: '2027-01-07', prayedOn: [], reminderTime: '19:00' };

  const reminders = plan({ choices: {}, novenas: novenas.map(({ id }) => ({ id, ...begun })) });

  expect(reminders).toHaveLength(48);
  expect(timesOf(reminders).filter((time) => time === '2027-01-07T19:00')).toHaveLength(10);
});
