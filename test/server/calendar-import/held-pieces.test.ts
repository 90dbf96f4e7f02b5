import { beforeEach, expect, test } from 'vitest';
import { icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { parishFollowing, server } = await startImportingServer();

beforeEach(() => server.clock.set('2027-01-07T12:00:00Z'));

/** Staff add a note from the second Sunday on. Then the calendar renames the Mass, so it waits. */
async function splitAndHeld() {
  const office = await parishFollowing(sundayMass);
  const { api, firstEvent, anHourLater } = office;
  const { event, following } = await api.getOccurrence((await firstEvent()).id, '2027-01-17T09:00');

  await api.editFollowing(event.id, following.start, { ...event, ...following, notes: 'Sung' });
  await anHourLater(icalendar({ ...sundayMass, SUMMARY: 'Mass for Ann Lee' }));

  return office;
}

test('a piece that staff split off waits with its series', async () => {
  const { occurrences } = await splitAndHeld();

  expect(await occurrences()).toEqual([]);
});

test('approval brings the piece back, with its note and the new title', async () => {
  const { api, held, occurrences } = await splitAndHeld();

  await api.approveEvent((await held())[0].id, { category: 'mass' });

  expect(await occurrences()).toMatchObject(
    [null, 'Sung', 'Sung'].map((notes) => ({ title: 'Mass for Ann Lee', notes })),
  );
});

test('the category chosen on approval holds for every piece', async () => {
  const { api, held, occurrences } = await splitAndHeld();

  await api.approveEvent((await held())[0].id, { category: 'event' });

  expect((await occurrences()).map(({ category }) => category)).toEqual([
    'event',
    'event',
    'event',
  ]);
});
