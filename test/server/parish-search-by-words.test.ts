import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { clock, given, guest, stop } = await startTestServer();
beforeEach(given.noParishes);
afterAll(stop);

async function search(q) {
  return (await guest.searchParishes({ q })).parishes;
}

function givenParishes(length, fields) {
  return Promise.all(Array.from({ length }, () => given.parish(fields)));
}

test.each([
  ['Spr', { city: 'Springfield' }],
  ['  SPRINGFIELD ', { city: 'Springfield' }],
  ['st marys', { name: 'St. Mary' }],
  ['st mary', { name: "Saint Mary's" }],
  ['St.Mary’s', { name: 'St. Mary' }],
  ["Saint Mary's Springfield", { name: 'St. Mary of the Prairie' }],
  ["St. Mary's Catholic Church in Springfield, IL 62704-1234", { name: 'St. Mary' }],
  ['st mary cath', { name: 'St. Mary' }],
  ["st james's", { name: 'St. James' }],
  ['saints peter & paul', { name: 'Ss. Peter and Paul' }],
  ['sac hea', { name: 'Sacred Heart' }],
  ['holy cros', { name: 'Holy Cross' }],
  ['st ste', { name: 'St. Stephen' }],
  ['senora', { name: 'Nuestra Señora del Camino' }],
  ['Señora', { name: 'Nuestra Senora del Camino' }],
  ['ntra sra', { name: 'Nuestra Señora del Camino' }],
  ['mt carmel', { name: 'Our Lady of Mount Carmel' }],
  ['ft wayne', { city: 'Fort Wayne' }],
  ['saint louis', { name: 'Holy Cross', city: 'St. Louis' }],
  ['ofallon', { city: "O'Fallon" }],
  ['wilkes barre', { city: 'Wilkes-Barre' }],
  ['springfield illinois', { region: 'IL' }],
  ['helena, mt', { city: 'Helena', region: 'MT' }],
  ['627', { postalCode: '62704' }],
])('"%s" finds %o and nothing else', async (q, fields) => {
  const { id } = await given.parish(fields);
  await given.parish({ name: 'Epiphany', city: 'Dayton', region: 'OH', postalCode: '45402' });

  expect(await search(q)).toMatchObject([{ id }]);
});

test.each([
  ['sprngfield', { city: 'Springfield' }],
  ['springfeild', { city: 'Springfield' }],
  ['apringfield', { city: 'Springfield' }],
  ['st jospeh', { name: 'St. Joseph' }],
  ['st mray', { name: 'St. Mary' }],
  ['siant micheal', { name: 'St. Michael' }],
  ['imaculate concepcion', { name: 'Immaculate Conception' }],
])('the typo in "%s" is forgiven', async (q, fields) => {
  const { id } = await given.parish(fields);
  await given.parish({ name: 'St. Jude', city: 'Dayton' });

  expect(await search(q)).toMatchObject([{ id }]);
});

test.each([
  ['st mary', { name: 'St. Mary', city: 'York' }, { name: 'St. Anne', city: 'Marysville' }],
  ['st mary', { name: 'St. Mary', city: 'York' }, { name: 'St. Mary Magdalene', city: 'Alton' }],
  ['st joseph', { name: 'St. Joseph', city: 'York' }, { name: 'St. Anne', city: 'St. Joseph' }],
  ['Spr', { city: 'Springfield' }, { city: 'Hot Springs' }],
  ['springfield, ma', { region: 'MA' }, { name: 'St. Mary', region: 'IL' }],
  ['washington', { city: 'Washington', region: 'DC' }, { city: 'Seattle', region: 'WA' }],
  ['falls church', { city: 'Falls Church' }, { city: 'Cedar Falls' }],
])('"%s" puts %o before %o', async (q, better, worse) => {
  const second = await given.parish(worse);
  const first = await given.parish(better);

  expect(await search(q)).toMatchObject([{ id: first.id }, { id: second.id }]);
});

test.each(['IL', 'IN', 'OR'])(
  'a city with the state %s leaves out other states',
  async (region) => {
    await given.parish({ region });
    await given.parish({ region: 'MO' });

    expect(await search(`springfield, ${region.toLowerCase()}`)).toMatchObject([{ region }]);
  },
);

test('a word that is spelled right is not taken for a typo', async () => {
  await given.parish({ name: 'St. Mark' });
  await given.parish({ name: 'St. Mary' });

  expect(await search('st mark')).toMatchObject([{ name: 'St. Mark' }]);
});

test.each(['%%', '__', 'S%d', 'Spr_ngx', "' or 1=1 --", ':* | !', 'zzyzx'])(
  '"%s" is only text, and finds nothing',
  async (q) => {
    await given.parish();

    expect(await search(q)).toEqual([]);
  },
);

test('a parish is found by its own name, in any script', async () => {
  const anyName = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `Holy ${text}`);

  await fc.assert(
    fc
      .asyncProperty(anyName, async (name) => {
        const { id } = await given.parish({ name });

        expect(await search(name)).toMatchObject([{ id }]);
      })
      .beforeEach(given.noParishes),
    { seed: 2027, numRuns: 100 },
  );
});

test('at most 25 parishes are listed', async () => {
  await givenParishes(26, { city: 'Joliet' });

  expect(await search('Joliet')).toHaveLength(25);
});

test('a search that left room on its page finds a new parish at once', async () => {
  await givenParishes(24, { city: 'Aurora' });
  await search('Aurora');

  await given.parish({ city: 'Aurora' });

  expect(await search('Aurora')).toHaveLength(25);
});

test('a search that filled its page finds a new parish after half a minute', async () => {
  await givenParishes(25, { name: 'St. Zita', city: 'Elgin' });
  await search('Elgin');
  const { id } = await given.parish({ name: 'Ascension', city: 'Elgin' });

  clock.set(new Date(clock.now().getTime() + 31_000));

  expect((await search('Elgin'))[0]).toMatchObject({ id });
});

test.each([
  ['S', 'q must have at least 2 characters'],
  [' S ', 'q must have at least 2 characters'],
  ['S'.repeat(101), 'q must have at most 100 characters'],
  ['St\0Mary', 'q has a character that is not text'],
  [undefined, 'The request must have q, or lat and lng'],
])('the search %j is refused: %s', async (q, message) => {
  await expect(search(q)).rejects.toMatchObject({ status: 400, code: 'bad_input', message });
});

test('a word that grows very long once its letters are taken apart finds nothing', async () => {
  await given.parish({ name: '한' });

  expect(await search('한'.repeat(100))).toEqual([]);
});
