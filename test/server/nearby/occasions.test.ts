import { expect, test } from 'vitest';
import { startNearbyServer } from './springfield';

const { given, givenMasses, nearby, startsNearby } = await startNearbyServer();

test('this Sunday takes in Saturday’s Masses from four o’clock', async () => {
  await givenMasses(await given.parish(), [
    '2027-01-09T15:00',
    '2027-01-09T16:00',
    '2027-01-10T19:00',
    '2027-01-11T07:00',
  ]);

  expect(await startsNearby({ occasion: 'sunday' })).toEqual(['01-09 16:00', '01-10 19:00']);
});

test('on a Sunday, this Sunday is what is left of today', async () => {
  await givenMasses(await given.parish(), [
    '2027-01-10T08:00',
    '2027-01-10T17:00',
    '2027-01-16T17:00',
  ]);

  const starts = await startsNearby({ occasion: 'sunday', after: '2027-01-10T12:00:00-06:00' });

  expect(starts).toEqual(['01-10 17:00']);
});

test('the Easter Vigil counts for Easter Sunday', async () => {
  await givenMasses(await given.parish(), ['2027-03-27T20:30']);

  const found = await nearby({ occasion: 'sunday', after: '2027-03-24T12:00:00Z' });

  expect(found).toMatchObject([{ countsFor: '2027-03-28' }]);
});

test('the evening of a Saturday Christmas is not offered for the Sunday after', async () => {
  await givenMasses(await given.parish(), ['2027-12-25T17:00']);

  expect(await nearby({ occasion: 'sunday', after: '2027-12-23T12:00:00Z' })).toEqual([]);
});

test('the coming holy day and its vigil are found from weeks before', async () => {
  await given.event(await given.parish(), { start: '2027-01-10T18:00', rrule: 'FREQ=DAILY' });

  const starts = await startsNearby({ occasion: 'holy-day', after: '2027-11-10T12:00:00Z' });

  expect(starts).toEqual(['12-07 18:00', '12-08 18:00']);
});

test('Ash Wednesday is found as a holy day, with no vigil', async () => {
  await givenMasses(await given.parish(), ['2027-02-09T19:00', '2027-02-10T07:00']);

  const starts = await startsNearby({ occasion: 'holy-day', after: '2027-02-09T12:00:00Z' });

  expect(starts).toEqual(['02-10 07:00']);
});

test('Ascension Thursday is a holy day only at a parish whose region keeps it', async () => {
  const keeping = await given.parish({ calendarRegion: 'us-ascension-thursday' });
  await givenMasses(keeping, ['2027-05-06T12:00']);
  await givenMasses(await given.parish({ calendarRegion: 'us' }), ['2027-05-06T12:00']);

  const found = await nearby({ occasion: 'holy-day', after: '2027-05-01T12:00:00Z' });

  expect(found).toMatchObject([{ parishId: keeping.id, countsFor: '2027-05-06' }]);
});

test('there is no holy day to find beyond the calendar’s last year', async () => {
  await given.event(await given.parish(), { rrule: 'FREQ=DAILY' });

  expect(await nearby({ occasion: 'holy-day', after: '2099-01-01T12:00:00Z' })).toEqual([]);
});
