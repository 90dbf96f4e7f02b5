import { expect, test } from 'vitest';
import { springfield, startNearbyServer } from './springfield';

const { given, givenMasses, guest, nearby } = await startNearbyServer();

async function givenTwins() {
  return [
    await given.parish({ name: 'St. Brendan' }),
    await given.parish({ name: 'St. Brendan Catholic Church', lat: 39.7705 }),
  ];
}

const namesNearby = async () => (await nearby()).map(({ parish }) => parish.name);

test('a Mass that two listings of one church have is listed once', async () => {
  for (const parish of await givenTwins()) await given.event(parish);

  expect(await namesNearby()).toEqual(['St. Brendan']);
});

test('a Mass that only one of them has is listed too', async () => {
  const [one, other] = await givenTwins();
  await givenMasses(one, ['2027-01-10T09:00']);
  await givenMasses(other, ['2027-01-10T09:00', '2027-01-10T11:00']);

  expect(await namesNearby()).toEqual([one.name, other.name]);
});

test('the listing whose staff confirmed its times is the one shown', async () => {
  const [listed, staffed] = await givenTwins();
  await given.event(listed);
  await given.event(staffed);
  await (await given.staff(staffed)).api.confirmTimes(staffed.id);

  expect(await namesNearby()).toEqual([staffed.name]);
});

test('a Mass that staff cancelled is not listed from its twin', async () => {
  const [listed, staffed] = await givenTwins();
  await given.event(listed);
  await given.cancelledOccurrence(await given.event(staffed), '2027-01-10T09:00');

  expect(await namesNearby()).toEqual([]);
});

test('two neighbours with Mass at the same hour are both listed', async () => {
  await given.event(await given.parish());
  await given.event(await given.parish({ name: 'Holy Magi', street: '9 Fig Way', lat: 39.7705 }));

  expect(await namesNearby()).toEqual(['St. Brendan', 'Holy Magi']);
});

test('two that the publisher says are not the same are both listed', async () => {
  const [one, other] = await givenTwins();
  await given.event(one);
  await given.event(other);
  await (await given.publisher()).api.setDistinct(one.id, other.id, true);

  expect(await nearby()).toHaveLength(2);
});

test.for([
  ['Masses in two languages', { language: 'pl' }, { language: 'es' }],
  ['a Mass and Confession', { category: 'mass' }, { category: 'confession' }],
  ['two events', { category: 'event', title: 'Bingo' }, { category: 'event', title: 'Choir' }],
])('%s at one place and hour are both listed', async ([, first, second]) => {
  const [one, other] = await givenTwins();
  await given.event(one, first);
  await given.event(other, second);

  expect(await nearby()).toHaveLength(2);
});

test('a parish’s own two Masses at one hour stay two', async () => {
  for (const parish of await givenTwins()) {
    await given.event(parish, { location: 'Upper church' });
    await given.event(parish, { location: 'Hall' });
  }

  expect(await nearby()).toHaveLength(2);
});

test('a Mass that a sister church also lists is shown at the church where it is held', async () => {
  await given.event(await given.parish(), { location: 'St. Odile’s Church' });
  await given.event(await given.parish({ name: 'St. Odile', street: '9 Fig Way', lat: 39.85 }));

  expect(await namesNearby()).toEqual(['St. Odile']);
});

test.for([
  ['a side chapel', 'St. Odile Chapel', 39.85],
  ['a church whose namesake is far off', 'St. Odile', 40],
])('a Mass in %s is not taken for the namesake’s', async ([, location, lat]) => {
  await given.event(await given.parish(), { location });
  await given.event(await given.parish({ name: 'St. Odile', street: '9 Fig Way', lat }));

  expect(await namesNearby()).toEqual(['St. Brendan', 'St. Odile']);
});

test('pages are full, and neither repeat nor skip a Mass, when every Mass is listed thrice', async () => {
  const starts = [10, 11, 12, 13, 14].map((hour) => `2027-01-10T${hour}:00`);
  for (const parish of [...(await givenTwins()), await given.parish()]) {
    await givenMasses(parish, starts);
  }
  const query = { ...springfield, limit: 2 };

  const first = await guest.findNearby(query);
  const second = await guest.findNearby({ ...query, ...first.next });
  const third = await guest.findNearby({ ...query, ...second.next });

  const hoursOf = ({ occurrences }) => occurrences.map(({ start }) => start.slice(11, 13));
  expect([first, second, third].map(hoursOf)).toEqual([['10', '11'], ['12', '13'], ['14']]);
  expect(third.next).toBeNull();
});
