import { expect, test } from 'vitest';
import { springfield } from '../nearby/springfield';
import { addedMass, dailyMass, saturdayVigil, startSheetServer } from './sheet-desk';

const { given, guest, deskWith } = await startSheetServer();

const christmas = '2027-12-25';
const goodFriday = '2027-03-26';
const eveningMass = { ...dailyMass, start: '2025-01-01T18:00' };

async function christmasMassesNearMe(parish) {
  const query = { ...springfield, occasion: 'holy-day', after: '2027-12-20T12:00:00Z', limit: 200 };
  const { occurrences } = await guest.findNearby(query);

  return occurrences
    .filter(({ parishId }) => parishId === parish.id)
    .map(({ start, unconfirmed }) => `${start.slice(5, 16)}${unconfirmed ? ' unconfirmed' : ''}`);
}

test('two Christmas Eve Masses do not confirm the weekly vigil of a Saturday Christmas', async () => {
  const { parish } = await deskWith(
    saturdayVigil,
    { start: '2027-12-24T16:00' },
    { start: '2027-12-24T22:00' },
  );

  expect(await christmasMassesNearMe(parish)).toContain('12-25T17:00 unconfirmed');
});

test('Christmas has the Masses that its sheet says, though one is at 15:00 on the eve', async () => {
  const { parish, save } = await deskWith(saturdayVigil);

  await save(christmas, { added: [addedMass('2027-12-24T15:00'), addedMass('2027-12-24T22:00')] });

  expect(await christmasMassesNearMe(parish)).toEqual(['12-24T15:00', '12-24T22:00']);
});

test('a Mass that is kept and does not count is no Mass of the feast', async () => {
  const { parish, save } = await deskWith(saturdayVigil);

  await save(christmas, { answer: { kept: true, countsForFeast: false } });

  expect(await christmasMassesNearMe(parish)).toEqual([]);
});

test.each([
  ['Saturday', '2027-12-25', [true, false]],
  ['Sunday', '2033-12-25', [true, true]],
  ['Monday', '2028-12-25', [true, false]],
])('a %s Christmas suggests which morning Masses to keep', async (_, date, kept) => {
  const { open } = await deskWith(dailyMass);

  expect((await open(date)).times.map((time) => time.kept)).toEqual(kept);
});

test('a holy day’s sheet has the evening Mass of its eve, and not the morning’s', async () => {
  const { open } = await deskWith(dailyMass, eveningMass);

  const { times } = await open('2027-12-08');

  expect(times.map(({ occurrence }) => occurrence.originalStart)).toEqual([
    '2027-12-07T18:00',
    '2027-12-08T08:00',
    '2027-12-08T18:00',
  ]);
});

test.each([
  ['Ash Wednesday', '2027-02-10', true],
  ['the eve of Ash Wednesday', '2027-02-09', undefined],
  ['the eve of a holy day', '2027-12-07', true],
  ['Easter', '2027-03-28', true],
  ['All Saints on a Monday, whose obligation is lifted', '2027-11-01', undefined],
])('on %s (%s) a regular evening Mass has unconfirmed: %s', async (_, date, unconfirmed) => {
  const { on } = await deskWith(eveningMass);

  expect((await on(date))[0].unconfirmed).toBe(unconfirmed);
});

test('saving the eve’s own sheet does not confirm a holy day’s vigil', async () => {
  const { save, on } = await deskWith(eveningMass);

  await save('2027-12-07');

  expect(await on('2027-12-07')).toMatchObject([{ unconfirmed: true }]);
});

test('regular Confession is unconfirmed in the Triduum', async () => {
  const { on } = await deskWith({ ...dailyMass, category: 'confession' });

  expect(await on(goodFriday)).toMatchObject([{ cancelled: false, unconfirmed: true }]);
});

test.each([
  [christmas, { unconfirmed: true }],
  [goodFriday, { cancelled: true }],
])('a note on %s answers for nothing', async (date, status) => {
  const { api, event, on } = await deskWith(dailyMass);
  const times = { start: `${date}T08:00`, end: `${date}T09:00` };

  await api.editOccurrence(event.id, times.start, { ...times, cancelled: false, notes: 'Chapel' });

  expect(await on(date)).toMatchObject([status]);
});

test('a funeral counts for no feast, whatever its sheet was sent', async () => {
  const { save, on } = await deskWith({ title: 'Funeral Mass', start: '2027-02-10T10:00' });

  await save('2027-02-10', { answer: { countsForFeast: true } });

  expect((await on('2027-02-10'))[0].countsFor).toBeUndefined();
});

test('a yearly Christmas Mass counts, and needs no answer', async () => {
  const { on } = await deskWith({ start: '2025-12-25T10:00', rrule: 'FREQ=YEARLY' });

  const [{ countsFor, unconfirmed }] = await on(christmas);

  expect({ countsFor, unconfirmed }).toEqual({ countsFor: christmas });
});

test('staff name Good Friday’s liturgy, whatever its title', async () => {
  const { save, on } = await deskWith();
  const fields = { title: 'Three o’clock', category: 'event', passionLiturgy: true };

  await save(goodFriday, { added: [addedMass(`${goodFriday}T15:00`, fields)] });

  expect(await on(goodFriday)).toMatchObject([{ passionLiturgy: true }]);
});

test('a regular time that arrives after the sheet was saved is unconfirmed', async () => {
  const { parish, save, on } = await deskWith(dailyMass);
  await save('2027-12-08');

  await given.event(parish, eveningMass);

  expect((await on('2027-12-08')).map(({ unconfirmed }) => unconfirmed)).toEqual([undefined, true]);
});

test('a sheet begins from last year’s added times, moved with Easter', async () => {
  const { save, open } = await deskWith();
  await save(goodFriday, { added: [addedMass('2027-03-27T21:00', { title: 'Vigilia' })] });

  expect(await open('2028-04-14')).toMatchObject({
    suggestionsFrom: 'lastYear',
    suggestions: [{ title: 'Vigilia', start: '2028-04-15T21:00', countsForFeast: true }],
  });
});

test('a sheet suggests last year’s answer for the same regular time', async () => {
  const { save, open } = await deskWith(dailyMass);
  await save('2027-02-10', { answer: { kept: false } });

  expect((await open('2028-03-01')).times).toMatchObject([{ kept: false, suggested: true }]);
});

test('a first Holy Week is offered its three liturgies', async () => {
  const { open } = await deskWith();

  expect((await open(goodFriday)).suggestions.map(({ title }) => title)).toEqual([
    'Mass of the Lord’s Supper',
    'Celebration of the Lord’s Passion',
    'Easter Vigil',
  ]);
});

test('the coming year’s list has a closed day and each feast, and says which are confirmed', async () => {
  const { api, parish, save } = await deskWith(dailyMass);
  await api.cancelDay(parish.id, '2027-01-13');
  await save('2027-02-10');

  expect((await api.listSpecialDays(parish.id)).days.slice(0, 3)).toMatchObject([
    { date: '2027-01-13', closed: true },
    { name: 'Ash Wednesday', confirmed: true },
    { firstDate: '2027-03-25', confirmed: false },
  ]);
});

test('staff can say that a title does not name Good Friday’s liturgy', async () => {
  const { save, on } = await deskWith();
  const veneration = { title: 'Veneration of the Cross', category: 'event' };

  await save('2027-03-26', { added: [addedMass('2027-03-26T12:00', veneration)] });

  expect((await on('2027-03-26'))[0].passionLiturgy).toBeUndefined();
});

test('Good Friday’s liturgy is still that when it is cancelled and restored', async () => {
  const { api, event, on } = await deskWith({ start: '2027-03-26T15:00' });
  await api.editOccurrence(event.id, event.start, { cancelled: true });

  await api.editOccurrence(event.id, event.start, { cancelled: false });

  expect(await on('2027-03-26')).toMatchObject([{ passionLiturgy: true }]);
});

const mondayToSaturday = {
  category: 'adoration',
  start: '2027-01-04T09:00',
  end: '2027-01-09T08:00',
  rrule: 'FREQ=WEEKLY',
};

test('weekly Adoration that runs from Monday into the Triduum is unconfirmed', async () => {
  const { on } = await deskWith(mondayToSaturday);

  expect(await on('2027-03-26')).toMatchObject([{ unconfirmed: true }]);
});

test('saving the Triduum answers for Adoration that began on Monday', async () => {
  const { save, on } = await deskWith(mondayToSaturday);

  await save('2027-03-26');

  expect((await on('2027-03-22'))[0].unconfirmed).toBeUndefined();
});
