import { expect, test } from 'vitest';
import { startPublishersDesk } from './publishers-desk';

const { given, givenTwins, merge, publisher } = await startPublishersDesk();

// `given.parish()` is St. Brendan, 12 Larkspur Lane, 62704, at latitude 39.77.
const nextDoor = { lat: 39.7705, street: '30 Quince Street' };
const acrossTown = { lat: 39.79, street: '30 Quince Street', postalCode: '62702' };
const phone = '(217) 555-0100';

async function namesOfPairs(query = {}) {
  const { pairs } = await publisher.listDuplicates(query);

  return pairs.map(({ parishes }) => parishes.map(({ name }) => name).sort());
}

test.for([
  ['another name at the same address', { name: 'Holy Magi' }],
  ['a longer name next door', { ...nextDoor, name: 'St. Brendan–St. Ita' }],
  ['the same phone next door', { ...nextDoor, name: 'Holy Magi', phone: '+1-217-555-0100 x2' }],
  ['the same address, placed a mile off', { lat: 39.785, street: '12 Larkspur Ln' }],
  ['the same name at the far end of the ZIP', { lat: 39.9, street: '' }],
])('a listing with %s is a likely duplicate', async ([, fields]) => {
  await given.parish({ phone });
  await given.parish(fields);

  expect(await publisher.listDuplicates()).toMatchObject({ total: 1 });
});

test.for([
  ['a neighbour', { ...nextDoor, name: 'Holy Magi' }],
  ['a namesake across town', acrossTown],
  ['the same number in another street', { ...acrossTown, street: '12 Quince Lane' }],
  ['the same name and street in another town', { lat: 40.5, postalCode: '61554' }],
])('%s is not a likely duplicate', async ([, fields]) => {
  await given.parish({ phone });
  await given.parish(fields);

  expect(await publisher.listDuplicates()).toEqual({ pairs: [], total: 0 });
});

test('two churches of one parish that stand at their ZIP’s centre are no pair', async () => {
  const centre = await publisher.getPlace('62704');
  await given.parish({ ...centre, phone });
  await given.parish({ ...centre, phone, name: 'Holy Magi', street: '30 Quince Street' });

  expect(await namesOfPairs()).toEqual([]);
});

test('the pair that shares more comes first', async () => {
  await given.parish({ name: 'Holy Magi' });
  await given.parish({ name: 'St. Ita' });
  await given.parish({ name: 'St. Odile', lat: 41, postalCode: '61537' });
  await given.parish({ name: 'St. Odile Church', lat: 41.001, postalCode: '61537' });

  expect(await namesOfPairs()).toEqual([
    ['St. Odile', 'St. Odile Church'],
    ['Holy Magi', 'St. Ita'],
  ]);
});

test('a pair comes with its distance, members, staff and Masses', async () => {
  const staffed = await given.parish();
  const listed = await given.parish({ lat: 39.771 });
  await given.staff(staffed);
  await given.event(staffed, { start: '2027-01-10T09:00' });
  await given.member(listed);

  const { pairs } = await publisher.listDuplicates();

  expect(pairs).toMatchObject([
    {
      distanceKm: expect.closeTo(0.11),
      parishes: [
        { id: staffed.id, staffCount: 1, memberCount: 0, masses: ['2027-01-10T09:00'] },
        { id: listed.id, staffCount: 0, memberCount: 1, masses: [] },
      ],
    },
  ]);
});

test('the pages together hold each pair once', async () => {
  for (const letter of 'ABCDEFGH') await given.parish({ name: `Oratory ${letter}` });

  const pairs = [...(await namesOfPairs()), ...(await namesOfPairs({ page: 2 }))];

  expect(pairs).toHaveLength(28);
  expect(new Set(pairs.map(String)).size).toBe(28);
});

test('a search keeps the pairs of which either parish matches', async () => {
  await givenTwins();
  await given.parish({ name: 'St. Odile', lat: 41, postalCode: '61537' });
  await given.parish({ name: 'St. Odile', lat: 41, postalCode: '61537' });

  expect(await namesOfPairs({ q: 'navigator' })).toEqual([
    ['St. Brendan', 'St. Brendan the Navigator'],
  ]);
});

test('a closed parish is in no pair', async () => {
  const { duplicate } = await givenTwins();

  await publisher.setParishClosed(duplicate.id, true);

  expect(await namesOfPairs()).toEqual([]);
});

test('a pair that is not the same leaves the list', async () => {
  const { kept, duplicate } = await givenTwins();

  await publisher.setDistinct(kept.id, duplicate.id, true);

  expect(await namesOfPairs()).toEqual([]);
});

test('"not the same" can be taken back', async () => {
  const { kept, duplicate } = await givenTwins();
  await publisher.setDistinct(kept.id, duplicate.id, true);

  await publisher.setDistinct(duplicate.id, kept.id, false);

  expect(await namesOfPairs()).toHaveLength(1);
});

test('"not the same" is remembered when one of the two is merged into a third', async () => {
  const { kept, duplicate } = await givenTwins();
  const lodger = await given.parish({ name: 'St. Ephrem Mission' });
  await publisher.setDistinct(lodger.id, duplicate.id, true);

  await merge(duplicate, kept);

  expect(await namesOfPairs()).toEqual([]);
});

const typed = {
  name: 'Holy Magi',
  street: '3 Fig Way',
  postalCode: '62704',
  lat: 39.9,
  lng: -89.7,
};

test.for([
  ['name', { name: 'Saint Brendan’s Church' }],
  ['address', { street: '12 Larkspur Ln.' }],
])('a parish about to be added finds its twin by %s', async ([, fields]) => {
  const { id } = await given.parish();

  expect(await publisher.findTwins({ ...typed, ...fields })).toMatchObject({ parishes: [{ id }] });
});

test('another church of the ZIP is no twin of a parish about to be added', async () => {
  await given.parish();

  expect(await publisher.findTwins(typed)).toEqual({ parishes: [] });
});
