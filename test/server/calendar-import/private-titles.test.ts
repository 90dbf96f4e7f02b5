import { beforeEach, expect, test } from 'vitest';
import { icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { parishFollowing, server } = await startImportingServer();

const confessions = { UID: 'confession', SUMMARY: 'Confessions', DTSTART: '20270116T150000' };
const appointment = { ...confessions, SUMMARY: 'Confession – John Smith' };

const visit = {
  UID: sundayMass.UID,
  'RECURRENCE-ID': '20270117T090000',
  DTSTART: '20270117T090000',
  DURATION: 'PT1H',
  SUMMARY: 'Visit to Mrs. Ruiz',
  LOCATION: '12 Elm Street',
};
const forPriest = { ...visit, SUMMARY: 'Fr. Tom', LOCATION: undefined };
const asUsual = { title: 'Sunday Mass', location: null, cancelled: false };
const asRenamed = { title: 'Visit to Mrs. Ruiz', location: '12 Elm Street' };

beforeEach(() => server.clock.set('2027-01-07T12:00:00Z'));

test('a Confession that names someone is held', async () => {
  const { calendar, held } = await parishFollowing(appointment);

  expect(await calendar()).toEqual([]);
  expect(await held()).toMatchObject([{ title: appointment.SUMMARY, category: 'confession' }]);
});

test.each(['Mass for Ann Lee’s recovery', 'Adoration: Rosa Ruiz'])(
  '“%s” is held',
  async (SUMMARY) => {
    const { calendar, held } = await parishFollowing({ ...sundayMass, SUMMARY });

    expect(await calendar()).toEqual([]);
    expect(await held()).toMatchObject([{ title: SUMMARY }]);
  },
);

test("a Mass in someone's home is held", async () => {
  const { held } = await parishFollowing({ ...sundayMass, LOCATION: 'The Ruiz home' });

  expect(await held()).toMatchObject([{ location: 'The Ruiz home' }]);
});

test("a Confession that moves to someone's home leaves the calendar", async () => {
  const { anHourLater, calendar } = await parishFollowing(confessions);

  await anHourLater(icalendar({ ...confessions, LOCATION: '12 Elm Street' }));

  expect(await calendar()).toEqual([]);
});

test("a date that moves to someone's home shows with its series' place", async () => {
  const { occurrences } = await parishFollowing(sundayMass, { ...visit, SUMMARY: 'Sunday Mass' });

  expect(await occurrences()).toMatchObject([asUsual, asUsual, asUsual]);
});

test('a public time for Confession is published at once', async () => {
  const { calendar } = await parishFollowing(confessions);

  expect(await calendar()).toEqual(['01-16 15:00']);
});

test('a Confession that is renamed for someone leaves the calendar', async () => {
  const { anHourLater, calendar } = await parishFollowing(confessions);

  await anHourLater(icalendar(appointment));

  expect(await calendar()).toEqual([]);
});

test('an approved Confession is held again when it is renamed for someone', async () => {
  const withPriest = { ...confessions, SUMMARY: 'Confessions with Fr. Tom' };
  const { api, anHourLater, held } = await parishFollowing(withPriest);
  await api.approveEvent((await held())[0].id, { category: 'confession' });

  await anHourLater(icalendar(appointment));

  expect(await held()).toMatchObject([{ title: appointment.SUMMARY }]);
});

test('an approved Confession is held again when a name alone replaces its title', async () => {
  const withPriest = { ...confessions, SUMMARY: 'Confessions with Fr. Tom' };
  const { api, anHourLater, held } = await parishFollowing(withPriest);
  await api.approveEvent((await held())[0].id, { category: 'confession' });

  await anHourLater(icalendar({ ...confessions, SUMMARY: 'John Smith' }));

  expect(await held()).toMatchObject([{ title: 'John Smith' }]);
});

test("a date with a private-looking title shows with its series' title and place", async () => {
  const { occurrences } = await parishFollowing(sundayMass, visit);

  expect(await occurrences()).toMatchObject([asUsual, asUsual, asUsual]);
});

test('a date that is given a private-looking title is held by itself', async () => {
  const { anHourLater, held } = await parishFollowing(sundayMass);

  await anHourLater(icalendar(sundayMass, visit));

  expect(await held()).toMatchObject([
    { ...asRenamed, nextStart: '2027-01-17T09:00', rrule: null },
  ]);
});

test.each(['Confessions', 'Adoration and Confessions'])(
  'a date of “%s” that is renamed for a priest is held',
  async (SUMMARY) => {
    const { held } = await parishFollowing({ ...sundayMass, SUMMARY }, forPriest);

    expect(await held()).toMatchObject([{ title: 'Fr. Tom' }]);
  },
);

test('a date renamed for a priest is held in a series that staff filed under Confession', async () => {
  const series = { ...sundayMass, SUMMARY: 'The Light Is On' };
  const { api, anHourLater, held } = await parishFollowing(series);
  await api.approveEvent((await held())[0].id, { category: 'confession' });

  await anHourLater(icalendar(series, forPriest));

  expect(await held()).toMatchObject([{ title: 'Fr. Tom' }]);
});

test('a date of a Mass that is renamed for its priest is published at once', async () => {
  const { occurrences } = await parishFollowing(sundayMass, forPriest);

  expect(await occurrences()).toMatchObject([asUsual, { title: 'Fr. Tom' }, asUsual]);
});

test('an approved date shows its own title at once', async () => {
  const { api, held, occurrences } = await parishFollowing(sundayMass, visit);

  await api.approveEvent((await held())[0].id, { category: 'mass' });

  expect(await occurrences()).toMatchObject([asUsual, asRenamed, asUsual]);
});

test('an approved date keeps its title and category when the feed is read again', async () => {
  const { api, anHourLater, held, occurrences } = await parishFollowing(sundayMass, visit);
  await api.approveEvent((await held())[0].id, { category: 'event' });

  await anHourLater(icalendar(sundayMass, visit));

  expect((await occurrences())[1]).toMatchObject({ ...asRenamed, category: 'event' });
});

test('an approved date is held again when it is renamed', async () => {
  const { api, anHourLater, held } = await parishFollowing(sundayMass, visit);
  await api.approveEvent((await held())[0].id, { category: 'mass' });

  await anHourLater(icalendar(sundayMass, { ...visit, SUMMARY: appointment.SUMMARY }));

  expect(await held()).toMatchObject([{ title: appointment.SUMMARY }]);
});

test('a declined date is not offered again', async () => {
  const { api, anHourLater, held } = await parishFollowing(sundayMass, visit);
  await api.declineEvent((await held())[0].id);

  await anHourLater(icalendar(sundayMass, visit));

  expect(await held()).toEqual([]);
});

test('a date that gets its usual title back is no longer held', async () => {
  const { anHourLater, held } = await parishFollowing(sundayMass, visit);

  await anHourLater(icalendar(sundayMass));

  expect(await held()).toEqual([]);
});

test('a date cannot be approved before its series', async () => {
  const { api, held } = await parishFollowing({ ...sundayMass, SUMMARY: 'Visits' }, visit);
  const [, date] = await held();

  await expect(api.approveEvent(date.id, { category: 'event' })).rejects.toThrow(
    'not on the calendar',
  );
});

test('a file of the followed calendar does not publish a held date', async () => {
  const { importEvents, occurrences } = await parishFollowing(sundayMass, visit);

  await importEvents(sundayMass, visit);

  expect(await occurrences()).toMatchObject([asUsual, asUsual, asUsual]);
});
