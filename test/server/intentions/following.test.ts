import { expect, test } from 'vitest';
import { icalendar, sundayMass } from '../../support/icalendar';
import { eveningMass } from '../events/parish-office';
import { halfHourAt, rose, startIntentionsServer, wednesday } from './booked-parish';

const { given, parishOffice, bookedParish } = await startIntentionsServer();

test.each(['2027-01-20T12:00', '2027-01-21T18:00', '2027-11-02T09:00'])(
  'an intention follows its one date to %s',
  async (start) => {
    const { editDate, booked } = await bookedParish();

    await editDate(halfHourAt(start));

    expect(await booked()).toEqual({ [start]: rose });
  },
);

test('an intention follows a single Mass to another month', async () => {
  const { editSeries, booked } = await bookedParish({ ...halfHourAt(wednesday), rrule: null });

  await editSeries(halfHourAt('2027-06-05T10:00'));

  expect(await booked()).toEqual({ '2027-06-05T10:00': rose });
});

test('an intention follows its series to another hour', async () => {
  const { editSeries, booked } = await bookedParish();

  await editSeries(halfHourAt('2027-01-06T07:00'));

  expect(await booked()).toEqual({ '2027-01-20T07:00': rose });
});

test('an intention follows its series to another weekday', async () => {
  const { editSeries, booked } = await bookedParish();

  await editSeries(halfHourAt('2027-01-08T18:00'));

  expect(await booked()).toEqual({ '2027-01-22T18:00': rose });
});

test('an intention follows a change of this and the following dates', async () => {
  const { api, event, booked } = await bookedParish();

  await api.editFollowing(event.id, '2027-01-13T18:00', {
    ...event,
    ...halfHourAt('2027-01-13T19:00'),
  });

  expect(await booked()).toEqual({ '2027-01-20T19:00': rose });
});

test('two intentions keep their order when the regular times are replaced', async () => {
  const { api, parish, book, booked } = await parishOffice();
  await api.importSchedule(parish.id, 'Mass: Sunday 8am, 10am');
  await book('2027-01-17T08:00', 'First');
  await book('2027-01-17T10:00', 'Second');

  const schedule = await api.getSchedule(parish.id);
  const rows = schedule.rows.map((row) => ({
    ...row,
    eventId: null,
    start: row.start.replace(':00', ':30'),
  }));
  await api.saveSchedule(parish.id, { ...schedule, rows });

  expect(await booked()).toEqual({ '2027-01-17T08:30': 'First', '2027-01-17T10:30': 'Second' });
});

test('an intention follows the one weekday of a daily Mass that gets its own hour', async () => {
  const { api, parish, booked } = await bookedParish({ rrule: 'FREQ=WEEKLY;BYDAY=TU,WE' });

  const schedule = await api.getSchedule(parish.id);
  const [row] = schedule.rows;
  const rows = [
    { ...row, weekdays: row.weekdays.slice(0, 1) },
    { ...row, weekdays: row.weekdays.slice(1), start: '08:00' },
  ];
  await api.saveSchedule(parish.id, { ...schedule, rows });

  expect(await booked()).toEqual({ '2027-01-20T08:00': rose });
});

test('an intention follows a Mass that its followed calendar retimes', async () => {
  const { follow, anHourLater, book, booked } = await parishOffice();
  await follow(sundayMass);
  await book('2027-01-17T09:00');

  await anHourLater(icalendar({ ...sundayMass, DTSTART: '20270110T093000' }));

  expect(await booked()).toEqual({ '2027-01-17T09:30': rose });
});

test('an intention stays on a typed Mass that an imported one takes over', async () => {
  const { importEvents, booked } = await bookedParish();
  const twin = { ...sundayMass, SUMMARY: 'Evening Mass', RRULE: 'FREQ=WEEKLY' };

  await importEvents({ ...twin, DTSTART: '20270106T180000' });
  await importEvents({ ...twin, DTSTART: '20270106T183000' });

  expect(await booked()).toEqual({ '2027-01-20T18:30': rose });
});

test('an intention passes to the imported copy that shows once the typed Mass is deleted', async () => {
  const { api, event, importEvents, booked } = await bookedParish();
  await importEvents({
    UID: 'copy',
    SUMMARY: 'Mass',
    DTSTART: '20270120T180000',
    DURATION: 'PT1H',
  });

  await api.deleteEvent(event.id, event.version);

  expect(await booked()).toEqual({ [wednesday]: rose });
});

test('a crowded calendar can be changed while an intention is three years ahead', async () => {
  const { api, parish, book, editDate, occurrences } = await bookedParish();
  const hourly = { start: '2027-01-06T18:15', end: '2027-01-06T18:45', rrule: 'FREQ=HOURLY' };
  for (const title of ['Bells', 'Crypt tour', 'Nave tour', 'Rosary', 'Tower tour']) {
    const { id } = await given.event(parish, { ...hourly, title, category: 'event' });
    await api.editOccurrence(id, '2027-01-20T18:15', { cancelled: true });
  }
  await book('2029-12-12T18:00', 'Ann Lee');

  await editDate(halfHourAt('2027-01-21T18:00'));

  expect(await occurrences('2027-01-21', '2027-01-21')).toContainEqual(
    expect.objectContaining({ intention: rose }),
  );
});

test('an intention stays when a duplicate listing is merged into its parish', async () => {
  const { parish, booked } = await bookedParish();
  const publisher = await given.publisher();

  await publisher.api.mergeParish((await given.parish()).id, parish.id);

  expect(await booked()).toEqual({ [wednesday]: rose });
});

test('a deleted Mass’s intention does not pass to another Mass of that day', async () => {
  const { api, parish, event, booked } = await bookedParish();
  await given.event(parish, { ...eveningMass, ...halfHourAt('2027-01-06T08:00') });

  await api.deleteEvent(event.id, event.version);

  expect(await booked()).toEqual({});
});
