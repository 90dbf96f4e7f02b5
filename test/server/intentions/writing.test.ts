import { limits } from '@parish/contract';
import { fetchWeekRows } from '@parish/editing';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { rose, startIntentionsServer, wednesday } from './booked-parish';

const { server, given, parishOffice, bookedParish } = await startIntentionsServer();

test('an empty text clears an intention at once, in a reply that was cached', async () => {
  const { book, booked } = await bookedParish();
  await booked();

  await book(wednesday, ' ');

  expect(await booked()).toEqual({});
});

test('an intention is one line', async () => {
  const { book } = await bookedParish();

  expect(await book(wednesday, ' Ann\nand\tJoe ')).toMatchObject({ intention: 'Ann and Joe' });
});

test.each([
  ['is too long', wednesday, 'x'.repeat(limits.intentionLength + 1)],
  ['is too far ahead', '2031-01-01T18:00', rose],
])('an intention that %s is refused', async (_, start, text) => {
  const { book } = await bookedParish();

  await expect(book(start, text)).rejects.toMatchObject({ status: 400 });
});

test('only a Mass takes an intention', async () => {
  await expect(bookedParish({ category: 'confession' })).rejects.toThrow('Only a Mass');
});

test('a cancelled Mass takes no new intention', async () => {
  const { api, parish, book } = await bookedParish();
  await api.cancelDay(parish.id, '2027-01-27');

  await expect(book('2027-01-27T18:00')).rejects.toThrow('This Mass is cancelled');
});

test('an edit that has not seen a colleague’s intention is refused', async () => {
  const { api, event } = await bookedParish();

  const saving = api.saveIntention(event.id, wednesday, { text: 'Mine', replaces: [''] });

  await expect(saving).rejects.toMatchObject({ code: 'edited_meanwhile' });
});

test('the next free Mass is not taken, cancelled, a funeral or unconfirmed', async () => {
  const { api, parish, book } = await bookedParish();
  await given.event(parish, { title: 'Funeral Mass', start: '2027-01-21T10:00' });
  await api.cancelDay(parish.id, '2027-01-27');
  await book('2027-02-03T18:00');

  const { occurrences } = await api.listFreeMasses(parish.id, { from: wednesday });

  // 10 February is Ash Wednesday.
  expect(occurrences[0].localDate).toBe('2027-02-17');
});

test('a Saturday evening Mass is a Sunday Mass', async () => {
  const { api, parish } = await parishOffice();
  await api.importSchedule(parish.id, 'Mass: Saturday 8am, 5pm; Sunday 9am');

  const { occurrences } = await api.listFreeMasses(parish.id, { on: 'sunday' });

  expect(occurrences.slice(0, 3).map(({ originalStart }) => originalStart)).toEqual([
    '2027-01-09T17:00',
    '2027-01-10T09:00',
    '2027-01-16T17:00',
  ]);
});

test('a name is found without its accents, in any order, at its own parish alone', async () => {
  const [ours, theirs] = [await bookedParish(), await bookedParish()];
  await ours.book('2027-01-27T18:00', '† José Peña');
  await theirs.book('2027-01-27T18:00', '† José Peña');

  const { intentions } = await ours.api.findIntentions(ours.parish.id, 'pena jose');

  expect(intentions).toMatchObject([{ start: '2027-01-27T18:00', eventId: ours.event.id }]);
});

test.each([
  ['the feed', ({ id }) => `/v1/parishes/${id}/calendar.ics`],
  ['the parish’s page', ({ id }) => `/parishes/${id}`],
  ['the embedded times', ({ id }) => `/embed/parishes/${id}`],
])('%s shows the Mass without its intention', async (_, pathOf) => {
  const { parish, book } = await parishOffice();
  await given.event(parish, { title: 'Family Mass', rrule: 'FREQ=WEEKLY' });
  await book('2027-01-10T09:00');

  const shown = await (await fetch(server.url + pathOf(parish))).text();

  expect(shown).toContain('Family Mass');
  expect(shown).not.toContain('Delaney');
});

test('near me finds the Mass without its intention', async () => {
  const { parish, book } = await parishOffice();
  await given.event(parish, { title: 'Dawn Mass', start: '2027-01-08T05:00' });
  await book('2027-01-08T05:00');

  const found = JSON.stringify(await server.guest.findNearby({ lat: parish.lat, lng: parish.lng }));

  expect(found).toContain('Dawn Mass');
  expect(found).not.toContain('Delaney');
});

test.each([
  ['en', `Intention: ${rose}`],
  ['es', `Intención: ${rose}`],
])(
  'a bulletin’s schedule in %s has the intention, and its public page does not',
  async (language, line) => {
    const { api, parish } = await bookedParish();
    const rows = await fetchWeekRows(
      api,
      { parishId: parish.id, firstDay: '2027-01-17' },
      language,
    );
    const bulletin = await given.bulletin(parish, { blocks: [{ type: 'schedule', rows }] });

    const page = await (await fetch(`${server.url}/bulletins/${bulletin.id}`)).text();

    expect(rows[0].value).toContain(line);
    expect(page).toContain('Evening Mass');
    expect(page).not.toContain('Delaney');
  },
);

test('a schedule that became a paragraph has no intention on the public page', async () => {
  const blocks = [{ type: 'paragraph', text: `6:00 PM · Evening Mass\nIntention: ${rose}` }];
  const bulletin = await given.bulletin(await given.parish(), { blocks });

  const page = await (await fetch(`${server.url}/bulletins/${bulletin.id}`)).text();

  expect(page).toContain('Evening Mass');
  expect(page).not.toContain('Delaney');
});

test.each(['/bulletins/', '/v1/bulletins/'])(
  'search engines are asked not to list %s',
  async (path) => {
    const { id } = await given.bulletin(await given.parish());

    const { headers } = await fetch(server.url + path + id);

    expect(headers.get('x-robots-tag')).toBe('noindex');
  },
);

test('the activity log names the Mass and not the person', async () => {
  const { parish } = await bookedParish();
  const admin = await given.staff(parish);

  const { activity } = await admin.api.listActivity(parish.id);

  expect(activity).toContainEqual(
    expect.objectContaining({
      action: 'wrote the intention on 2027-01-20 for',
      subject: 'Evening Mass',
    }),
  );
});

test('the export has the intentions', async () => {
  const { parish } = await bookedParish();
  const admin = await given.staff(parish);

  const files = unzipSync(await (await admin.api.exportParish(parish.id)).bytes());

  expect(strFromU8(files['mass-intentions.csv'])).toContain(rose);
});
