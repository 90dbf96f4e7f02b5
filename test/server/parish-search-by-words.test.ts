import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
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
  ['olph', { name: 'Shrine of Our Lady of Perpetual Help' }],
  ['O.L.M.C. springfield', { name: 'Our Lady of Mt. Carmel' }],
  ['IHM', { name: 'Immaculate Heart of Mary Catholic Church' }],
  ['olol', { name: 'Our Lady of Lourdes' }],
  ['ctk', { name: 'Christ the King' }],
  ['svdp', { name: 'St. Vincent de Paul' }],
  ['sfs', { name: 'St. Francis de Sales' }],
  ['SEAS', { name: 'St. Elizabeth Ann Seton' }],
  ['visitation bvm', { name: 'Visitation of the Blessed Virgin Mary' }],
  ['visitation of the blessed virgin mary', { name: 'Visitation B.V.M.' }],
  ['ol sorrows', { name: 'Our Lady of Sorrows' }],
  ['philly', { city: 'Philadelphia', region: 'PA' }],
  ['st brendan la', { city: 'Los Angeles', region: 'CA' }],
  ['sf', { city: 'San Francisco', region: 'CA' }],
  ['D.C.', { city: 'Washington', region: 'DC' }],
  ['st brendan nyc', { city: 'Bronx', region: 'NY', postalCode: '10467' }],
  ['st brendan new york city', { city: 'Astoria', region: 'NY', postalCode: '11102' }],
  ['st brendan queens', { city: 'Astoria', region: 'NY', postalCode: '11102' }],
  ['st brendan manhattan', { city: 'New York', region: 'NY' }],
  ['nuestra señora de la paz', { name: 'Our Lady of Peace' }],
  ['sacred heart', { name: 'Sagrado Corazón' }],
  ['espíritu santo', { name: 'Holy Spirit' }],
  ['Santa Ana', { name: 'St. Anne' }],
  ['st anne', { name: 'St. Ann' }],
  ['st katherine', { name: 'St. Catherine of Siena' }],
  ['st pius 10', { name: 'St. Pius X' }],
  ['catholic mass near springfield illinois', { city: 'Springfield' }],
  ['st brendan sunday mass times', { name: 'St. Brendan' }],
  ['horario de misas en springfield', { city: 'Springfield' }],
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
  ['washington', { city: 'Washington', region: 'DC' }, { city: 'Seattle', region: 'WA' }],
  ['falls church', { city: 'Falls Church' }, { city: 'Cedar Falls' }],
  ['Spr', { city: 'Springfield' }, { name: 'St. Peter the Rock', city: 'Alton' }],
  ['Spr', { city: 'Springfield' }, { city: 'Spring Grove' }],
  ['houston', { city: 'Houston', region: 'TX' }, { city: 'Houston', region: 'MN' }],
  ['st louis', { city: 'St. Louis', region: 'MO' }, { name: 'St. Louis' }],
  ['st louis church', { name: 'St. Louis' }, { city: 'St. Louis', region: 'MO' }],
  ['saint paul mn', { city: 'St. Paul', region: 'MN' }, { name: 'St. Paul', region: 'MN' }],
  ['st joseph mo', { city: 'St. Joseph', region: 'MO' }, { name: 'St. Joseph', region: 'MO' }],
  ['st joseph', { name: 'St. Joseph' }, { city: 'St. Joseph', region: 'MO' }],
  ['mass in st joseph', { city: 'St. Joseph', region: 'MO' }, { name: 'St. Joseph' }],
  ['santa ana', { city: 'Santa Ana', region: 'CA' }, { name: 'St. Anne' }],
  ['santa ana', { name: 'St. Anne' }, { name: 'St. Elizabeth Ann Seton' }],
  ['san antonio', { city: 'San Antonio', region: 'TX' }, { name: 'San Antonio' }],
  ['cristo rey', { name: 'Cristo Rey Mission' }, { name: 'Christ the King' }],
])('"%s" puts %o before %o', async (q, better, worse) => {
  const second = await given.parish(worse);
  const first = await given.parish(better);

  expect(await search(q)).toMatchObject([{ id: first.id }, { id: second.id }]);
});

test.each(['IL', 'IN', 'MA', 'OR'])(
  'a city with the state %s leaves out other states',
  async (region) => {
    await given.parish({ region });
    await given.parish({ region: 'MO' });

    expect(await search(`springfield, ${region.toLowerCase()}`)).toMatchObject([{ region }]);
  },
);

test('a town’s name is not translated', async () => {
  await given.parish({ city: 'San Antonio', region: 'TX' });

  expect(await search('st anthony')).toEqual([]);
});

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

test('a search that filled its page finds a new parish at once', async () => {
  await givenParishes(25, { name: 'St. Zita', city: 'Elgin' });
  await search('Elgin');

  const { id } = await given.parish({ name: 'Ascension', city: 'Elgin' });

  expect((await search('Elgin'))[0]).toMatchObject({ id });
});

test('any text is answered without an error', async () => {
  await given.parish();
  const word = fc.oneof(
    fc.constantFrom('st', 'of', 'in', 'la', 'nyc', 'il', '62704', 'springfield', 'mass', 'near me'),
    fc.string({ maxLength: 8 }),
  );
  const anyText = fc.array(word, { maxLength: 6 }).map((words) => `${words.join(' ')} ..`);

  await fc.assert(
    fc.asyncProperty(anyText, async (q) => {
      expect(await search(q)).toBeInstanceOf(Array);
    }),
    { seed: 2027, numRuns: 200 },
  );
});

test.each([
  ['S', 'The search must have at least 2 characters'],
  [' S ', 'The search must have at least 2 characters'],
  ['S'.repeat(101), 'The search must have at most 100 characters'],
  ['St\0Mary', 'The search has a character that is not text'],
  [undefined, 'The request must have words to search for, or a position'],
])('the search %j is refused: %s', async (q, message) => {
  await expect(search(q)).rejects.toMatchObject({ status: 400, code: 'bad_input', message });
});

test('a word that grows very long once its letters are taken apart finds nothing', async () => {
  await given.parish({ name: '한' });

  expect(await search('한'.repeat(100))).toEqual([]);
});
