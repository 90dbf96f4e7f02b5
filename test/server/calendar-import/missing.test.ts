import { expect, test } from 'vitest';
import { fishFry, icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { server, importingParish } = await startImportingServer();
server.clock.set('2027-01-07T12:00:00Z');

async function parishWith(...events) {
  const office = await importingParish();
  await office.importEvents(...events);

  return office;
}

test('an event that has left the file is named, and stays', async () => {
  const { importEvents, calendar } = await parishWith(sundayMass, fishFry);

  const { missing } = await importEvents(sundayMass);

  expect(missing).toMatchObject([{ title: 'Fish Fry' }]);
  expect(await calendar()).toContain('01-29 17:00');
});

test('an event that has left the file is removed on request', async () => {
  const { importFile, calendar } = await parishWith(sundayMass, fishFry);

  const { removed } = await importFile(icalendar(sundayMass), { removeMissing: true });

  expect(removed).toBe(1);
  expect(await calendar()).not.toContain('01-29 17:00');
});

test('a calendar is known by its name, though all its events are new', async () => {
  const named = (event) => icalendar(event).replace('VERSION:2.0', 'X-WR-CALNAME:Hall');
  const { importFile } = await importingParish();
  await importFile(named(fishFry));

  expect((await importFile(named(sundayMass))).missing).toHaveLength(1);
});

test.each([
  ["another calendar's event", [fishFry], [sundayMass]],
  ['a past event', [sundayMass, { ...fishFry, DTSTART: '20260306T170000' }], [sundayMass]],
  ['an event with a new UID', [sundayMass, fishFry], [sundayMass, { ...fishFry, UID: 'new' }]],
  ['a damaged event', [sundayMass, fishFry], [sundayMass, { ...fishFry, DTSTART: 'soon' }]],
])('%s is not offered for removal', async (_, before, after) => {
  const { importEvents } = await parishWith(...before);

  expect((await importEvents(...after)).missing).toBeUndefined();
});
