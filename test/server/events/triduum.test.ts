import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { given, officeWithEveningMass, parishOffice } = await startEventsServer();

const holyThursday = '2027-03-25';
const goodFriday = '2027-03-26';
const daily = { rrule: 'FREQ=DAILY' };

test('a recurring Mass is cancelled on the three days of the Triduum, and no others', async () => {
  const { calendar } = await officeWithEveningMass(daily);

  expect(await calendar('2027-03-24', '2027-03-28')).toEqual([
    '03-24 18:00',
    '03-25 18:00 cancelled',
    '03-26 18:00 cancelled',
    '03-27 18:00 cancelled',
    '03-28 18:00',
  ]);
});

test('the Triduum is given as the reason', async () => {
  const { occurrences } = await officeWithEveningMass(daily);

  expect(await occurrences(goodFriday, goodFriday)).toMatchObject([{ cancelReason: 'triduum' }]);
});

test('recurring Confession goes on in the Triduum', async () => {
  const { calendar } = await officeWithEveningMass({ ...daily, category: 'confession' });

  expect(await calendar(goodFriday, goodFriday)).toEqual(['03-26 18:00']);
});

test('a Mass entered for Holy Thursday shows as entered', async () => {
  const { parish, calendar } = await parishOffice();
  await given.event(parish, { start: `${holyThursday}T19:00` });

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 19:00']);
});

test('a recurring Mass that is given its own time on Holy Thursday takes place', async () => {
  const { event, calendar } = await officeWithEveningMass(daily);

  await given.movedOccurrence(event, `${holyThursday}T18:00`, `${holyThursday}T19:30`);

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 19:30']);
});

test('staff can restore a Mass that the Triduum cancelled', async () => {
  const { api, event, calendar } = await officeWithEveningMass(daily);

  await api.editOccurrence(event.id, `${holyThursday}T18:00`, { cancelled: false });

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 18:00']);
});

test('cancelling Good Friday and undoing it does not bring the routine Mass back', async () => {
  const { api, parish, calendar } = await officeWithEveningMass(daily);

  await api.cancelDay(parish.id, goodFriday);
  await api.restoreDay(parish.id, goodFriday);

  expect(await calendar(goodFriday, goodFriday)).toEqual(['03-26 18:00 cancelled']);
});
