import { beforeEach, describe, expect, test } from 'vitest';
import { icalendar } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { server, importingParish } = await startImportingServer();

/** Thursdays 7, 14, 21 and 28 January, and on. */
const mass = {
  UID: 'thursday@google.com',
  SUMMARY: 'Evening Mass',
  DTSTART: '20270107T170000',
  DURATION: 'PT1H',
  RRULE: 'FREQ=WEEKLY;BYDAY=TH',
};
const once = { ...mass, RRULE: undefined };
const earlierPiece = { ...mass, RRULE: `${mass.RRULE};UNTIL=20270121T055959Z` };
const laterPiece = {
  ...mass,
  UID: 'thursday_R20270121T230000@google.com',
  DTSTART: '20270121T180000',
};
const laterFromThe21st = ['01-07 17:00', '01-14 17:00', '01-21 18:00', '01-28 18:00'];

const hourAt = (start) => ({ start: `2027-01-${start}:00`, end: `2027-01-${start}:59` });
const typedMass = { title: 'Mass', category: 'mass', ...hourAt('07T17'), rrule: 'FREQ=WEEKLY' };

beforeEach(() => server.clock.set('2027-01-07T12:00:00Z'));

// Following an address again reads it again, and gives the same report as a file does.
describe.each([
  ['a file', 'importEvents'],
  ['a followed calendar', 'follow'],
])('with %s', (_, way) => {
  async function parishWith(...events) {
    const office = await importingParish();
    await office[way](...events);
    const event = await office.firstEvent();

    const split = (day, edit) =>
      office.api.editFollowing(event.id, `2027-01-${day}T17:00`, {
        ...event,
        start: `2027-01-${day}T17:00`,
        end: `2027-01-${day}T18:00`,
        ...edit,
      });

    return { ...office, bring: office[way], event, split };
  }

  async function parishThatTyped(...events) {
    const office = await importingParish();
    for (const event of events) await office.api.createEvent(office.parish.id, event);

    return { ...office, bring: office[way] };
  }

  const seriesIn = (found) => new Set(found.map((each) => each.firstEventId ?? each.eventId));

  test.each([
    ['Google', [laterPiece, earlierPiece]],
    ['RELATED-TO', [earlierPiece, { ...laterPiece, UID: 'other', 'RELATED-TO': mass.UID }]],
    [
      'Apple',
      [
        { ...earlierPiece, 'RELATED-TO': 'set' },
        { ...laterPiece, UID: 'other', 'RELATED-TO': 'set' },
      ],
    ],
  ])('the pieces of a series split by %s are one series', async (_, pieces) => {
    const { occurrences } = await parishWith(...pieces);

    expect(seriesIn(await occurrences()).size).toBe(1);
  });

  test('related series that run side by side stay two', async () => {
    const { occurrences } = await parishWith(mass, laterPiece);

    expect(seriesIn(await occurrences()).size).toBe(2);
  });

  test('a series that the calendar splits later stays one series', async () => {
    const { bring, occurrences } = await parishWith(mass);

    await bring(earlierPiece, laterPiece);

    expect(seriesIn(await occurrences()).size).toBe(1);
  });

  test("staff's cancellation and note pass to the piece that the calendar splits off", async () => {
    const { api, event, bring, occurrences } = await parishWith(mass);
    await api.editEvent(event.id, { ...event, notes: 'Side door' });
    await api.editOccurrence(event.id, '2027-01-28T17:00', { cancelled: true });

    await bring(earlierPiece, laterPiece);

    expect(await occurrences('2027-01-21')).toMatchObject([
      { start: '2027-01-21T18:00:00-06:00', notes: 'Side door', cancelled: false },
      { start: '2027-01-28T18:00:00-06:00', notes: 'Side door', cancelled: true },
    ]);
  });

  test("staff's cancellation survives when the calendar undoes its split", async () => {
    const { api, bring, calendar, occurrences } = await parishWith(earlierPiece, laterPiece);
    const [{ eventId }] = await occurrences('2027-01-28');
    await api.editOccurrence(eventId, '2027-01-28T18:00', { cancelled: true });

    await bring(mass);

    expect(await calendar('2027-01-21')).toEqual(['01-21 17:00', '01-28 17:00 cancelled']);
  });

  test('a split that both have made shows once, and is reported as no change', async () => {
    const { split, bring, calendar } = await parishWith(mass);
    await split('21', { start: '2027-01-21T18:00', end: '2027-01-21T19:00' });

    const report = await bring(earlierPiece, laterPiece);

    expect(await calendar()).toEqual(laterFromThe21st);
    expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  test.each([
    ['14', [null, 'Side door', 'Side door', 'Side door']],
    ['28', [null, null, null, 'Side door']],
  ])("staff's split on the %sth and the calendar's on the 21st both hold", async (day, notes) => {
    const { split, bring, calendar, occurrences } = await parishWith(mass);
    await split(day, { notes: 'Side door' });

    await bring(earlierPiece, laterPiece);

    expect(await calendar()).toEqual(laterFromThe21st);
    expect((await occurrences()).map(({ notes }) => notes)).toEqual(notes);
  });

  test.each([
    ['takes its new hour', { DTSTART: '20270107T190000' }, ['01-21 19:00', '01-28 19:00']],
    [
      'takes its new day',
      { DTSTART: '20270108T170000', RRULE: 'FREQ=WEEKLY' },
      ['01-22 17:00', '01-29 17:00'],
    ],
    ['ends with it', { RRULE: 'FREQ=WEEKLY;COUNT=2' }, []],
    ['leaves with it', { CLASS: 'PRIVATE' }, []],
  ])('a piece that staff split off a series %s', async (_, change, expected) => {
    const { split, bring, calendar } = await parishWith(mass);
    await split('21', { notes: 'Side door' });

    await bring({ ...mass, ...change });

    expect(await calendar('2027-01-18')).toEqual(expected);
  });

  test('a series that staff deleted does not come back as a new piece', async () => {
    const { api, event, bring, calendar } = await parishWith(mass);
    await api.deleteEvent(event.id, event.version);

    await bring(earlierPiece, laterPiece);

    expect(await calendar()).toEqual([]);
  });

  test('a series that staff ended is not continued by a new piece', async () => {
    const { api, event, bring, calendar } = await parishWith(mass);
    await api.deleteFollowing(event.id, '2027-01-14T17:00', event.version);

    await bring(earlierPiece, laterPiece);

    expect(await calendar()).toEqual(['01-07 17:00']);
  });

  test("an event takes the calendar's new date and keeps staff's end", async () => {
    const { api, event, bring, firstEvent } = await parishWith(once);
    await api.editEvent(event.id, { ...event, end: '2027-01-07T19:30' });

    await bring({ ...once, DTSTART: '20270114T170000' });

    expect(await firstEvent()).toMatchObject({
      start: '2027-01-14T17:00',
      end: '2027-01-14T19:30',
    });
  });

  test("a date that staff only made longer takes its series' new hour", async () => {
    const { api, event, bring, calendar } = await parishWith(mass);
    await api.editOccurrence(event.id, event.start, {
      start: event.start,
      end: '2027-01-07T19:30',
    });

    await bring({ ...mass, DTSTART: '20270107T180000' });

    expect(await calendar()).toContain('01-07 18:00');
  });

  test("staff's season survives a new hour", async () => {
    const { api, event, bring, calendar } = await parishWith(mass);
    await api.editEvent(event.id, { ...event, season: '01-01/01-10' });

    await bring({ ...mass, DTSTART: '20270107T180000' });

    expect(await calendar()).toEqual(['01-07 18:00']);
  });

  test("one date takes the calendar's new place and keeps staff's note", async () => {
    const { api, event, bring, occurrences } = await parishWith(mass);
    await api.editOccurrence(event.id, event.start, { cancelled: false, notes: 'With incense' });

    await bring(mass, { ...once, 'RECURRENCE-ID': mass.DTSTART, LOCATION: 'Crypt' });

    expect((await occurrences())[0]).toMatchObject({ location: 'Crypt', notes: 'With incense' });
  });

  test('where both have changed the hour, the report gives both and updates nothing', async () => {
    const { api, event, bring } = await parishWith(mass);
    await api.editEvent(event.id, { ...event, ...hourAt('07T18') });

    expect(await bring({ ...mass, DTSTART: '20270107T190000' })).toMatchObject({
      updated: 0,
      disagreements: [
        { here: { start: '2027-01-07T18:00' }, there: { start: '2027-01-07T19:00' } },
      ],
    });
  });

  test('a rule that is only spelt differently is not reported as updated', async () => {
    const { bring } = await parishWith(mass);

    expect(await bring({ ...mass, RRULE: 'FREQ=WEEKLY;WKST=SU' })).toMatchObject({ updated: 0 });
  });

  test('a Mass that was typed first shows once, and follows the calendar', async () => {
    const { bring, calendar } = await parishThatTyped(typedMass);
    await bring({ ...mass, DTSTART: '20260903T170000' });

    await bring(earlierPiece, laterPiece);

    expect(await calendar()).toEqual(laterFromThe21st);
  });

  test('a Mass that was typed first keeps its season', async () => {
    const { bring, calendar } = await parishThatTyped({ ...typedMass, season: '09-01/01-10' });

    await bring(mass);

    expect(await calendar()).toEqual(['01-07 17:00']);
  });

  test('a series whose days were typed one by one shows once', async () => {
    const { bring, calendar } = await parishThatTyped(typedMass, {
      ...typedMass,
      ...hourAt('08T17'),
    });

    await bring({ ...mass, RRULE: 'FREQ=WEEKLY;BYDAY=TH,FR' });

    expect(await calendar('2027-01-07', '2027-01-08')).toEqual(['01-07 17:00', '01-08 17:00']);
  });

  test('a series that was typed for only some of its days shows once', async () => {
    const { bring, calendar } = await parishThatTyped(typedMass);

    await bring({ ...mass, RRULE: 'FREQ=WEEKLY;BYDAY=TH,FR' });

    expect(await calendar('2027-01-07', '2027-01-08')).toEqual(['01-07 17:00', '01-08 17:00']);
  });

  test('a Mass at the same hour in another place is another Mass', async () => {
    const { bring, occurrences } = await parishThatTyped({ ...typedMass, location: 'Church' });

    await bring({ ...mass, LOCATION: 'School Gym' });

    expect(await occurrences('2027-01-07', '2027-01-07')).toHaveLength(2);
  });
});

test('editing a series does not revive a piece that the calendar left with no dates', async () => {
  const { api, importEvents, firstEvent, calendar } = await importingParish();
  await importEvents(mass);
  const { id, version } = await firstEvent();
  await api.deleteFollowing(id, '2027-01-14T17:00', version);
  await importEvents(earlierPiece, laterPiece);

  await api.editEvent(id, { ...(await firstEvent()), notes: 'Side door' });

  expect(await calendar()).toEqual(['01-07 17:00']);
});

test('a typed Mass stays when its calendar is no longer followed', async () => {
  const { api, parish, follow, feeds, calendar } = await importingParish();
  await api.createEvent(parish.id, typedMass);
  await follow(mass);

  await api.unfollowFeed((await feeds())[0].id, { removeEvents: true });

  expect(await calendar()).toHaveLength(4);
});

test('pieces that are approved one by one are one series', async () => {
  const { api, follow, held, occurrences } = await importingParish();
  await follow({ ...earlierPiece, SUMMARY: 'Choir' }, { ...laterPiece, SUMMARY: 'Choir' });

  for (const { id } of await held()) await api.approveEvent(id, { category: 'event' });

  const [first, , , last] = await occurrences();
  expect(last.firstEventId).toBe(first.eventId);
});

async function parishAtOddsWithItsFeed() {
  const office = await importingParish();
  await office.follow(mass);
  const event = await office.firstEvent();
  await office.api.editEvent(event.id, { ...event, location: 'Hall' });
  await office.anHourLater(icalendar({ ...mass, LOCATION: 'Crypt' }));

  return office;
}

test('a disagreement that arrives with the hourly reading is listed for staff', async () => {
  const { api, parish } = await parishAtOddsWithItsFeed();

  expect((await api.listFeeds(parish.id)).disagreements).toMatchObject([
    { here: { location: 'Hall' }, there: { location: 'Crypt' } },
  ]);
});

test('a disagreement is no longer listed once staff have saved its event', async () => {
  const { api, parish, firstEvent } = await parishAtOddsWithItsFeed();
  const event = await firstEvent();

  await api.editEvent(event.id, { ...event, location: 'Crypt' });

  expect((await api.listFeeds(parish.id)).disagreements).toEqual([]);
});
