import type { ReadingKind } from '@parish/liturgy/vocabulary';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { guest, stop } = await startTestServer();
afterAll(stop);

async function readingOn(date: string, kind: ReadingKind, query = {}) {
  const { sets } = await guest.getReadings(date, query);

  return sets[0]?.readings.find((reading) => reading.kind === kind);
}

test('a Sunday has its five readings in order, each with text', async () => {
  const { sets } = await guest.getReadings('2027-01-17');

  expect(sets[0]?.readings).toMatchObject([
    { kind: 'first', text: expect.stringContaining('Speak; for your servant hears') },
    { kind: 'psalm', text: expect.stringMatching(/^I waited patiently for the LORD/) },
    { kind: 'second', text: expect.stringContaining('temple of the Holy Spirit') },
    { kind: 'acclamation', text: expect.stringContaining('We have found the Messiah') },
    { kind: 'gospel', text: expect.stringContaining('Behold, the Lamb of God') },
  ]);
});

test('Easter’s first reading leaves out the part of a verse that it does not cite', async () => {
  const first = await readingOn('2027-03-28', 'first');

  expect(first?.text).toMatch(/^Peter opened his mouth and said, “You yourselves know/);
});

test('a Gospel that begins inside a speech names its speaker', async () => {
  const gospel = await readingOn('2027-02-11', 'gospel');

  expect(gospel?.text).toMatch(/^Jesus said to his disciples: “The Son of Man must suffer/);
});

test('a psalm begins below its heading', async () => {
  const psalm = await readingOn('2027-02-10', 'psalm');

  expect(psalm?.text).toMatch(/^Have mercy on me, God, according to your loving kindness\./);
});

test('a psalm keeps its lines', async () => {
  const psalm = await readingOn('2027-02-10', 'psalm');

  expect(psalm?.text).toContain('according to your loving kindness.\nAccording');
});

test('a psalm’s refrain is only the cited part of its verse', async () => {
  const psalm = await readingOn('2027-01-10', 'psalm');

  expect(psalm?.response).toEqual({
    citation: 'Ps 29:11b',
    text: 'The LORD will bless his people with peace.',
  });
});

test('Good Friday’s refrain has none of the narration around it', async () => {
  const psalm = await readingOn('2027-03-26', 'psalm');

  expect(psalm?.response?.text).toBe('Father, into your hands I commit my spirit.');
});

test('an acclamation has none of the narration around it', async () => {
  const acclamation = await readingOn('2027-04-04', 'acclamation');

  expect(acclamation?.text).toMatch(/^Because you have seen me.*believed\.$/);
});

test('the acclamation that is cited as Mark 9:6 is the Father’s voice', async () => {
  const acclamation = await readingOn('2023-02-18', 'acclamation');

  expect(acclamation).toMatchObject({
    citation: 'Mk 9:6',
    text: 'This is my beloved Son. Listen to him.',
  });
});

test('"Selah" is not read', async () => {
  const psalm = await readingOn('2027-01-01', 'psalm');

  expect(psalm?.text).toContain('cause his face to shine on us.\n');
});

test('Matthew’s first woe is the one that is read at Mass', async () => {
  const gospel = await readingOn('2027-08-23', 'gospel');

  expect(gospel?.text).toMatch(/^[^!]+! Because you shut up the Kingdom/);
});

test('the public-domain text is credited as adapted, and not as what is read at Mass', async () => {
  const { translations } = await guest.getReadings('2027-01-17');

  expect(translations).toEqual([
    {
      name: 'Public-domain Bible',
      notice: 'Adapted from a public-domain translation by eBible.org.',
      readAtMass: false,
    },
  ]);
});

test.each([
  ['the day before Lent', '2027-02-09', /^Alleluia/],
  ['Ash Wednesday', '2027-02-10', /^Praise to you/],
  ['a solemnity in Lent', '2027-03-19', /^Praise to you/],
  ['Holy Thursday', '2027-03-25', /^Praise to you/],
  ['Good Friday', '2027-03-26', /^Praise to you/],
  ['Easter Sunday', '2027-03-28', /^Alleluia/],
])('the acclamation of %s has the season’s words', async (_day, date, words) => {
  const acclamation = await readingOn(date, 'acclamation');

  expect(acclamation?.response).toEqual({ citation: '', text: expect.stringMatching(words) });
});

test('the Alleluia returns with the last psalm of the Easter Vigil', async () => {
  const { sets } = await guest.getReadings('2027-03-27');

  expect(sets[0]?.readings.at(-2)?.response?.text).toBe('Alleluia, alleluia, alleluia.');
});

test.each([
  ['en', /^Holy Spirit, Lord of light/],
  ['es', /^Ven, Espíritu Santo/],
] as const)('Pentecost has its sequence in %s', async (language, opening) => {
  const { sets } = await guest.getReadings('2027-05-16', { language });

  expect(sets[0]?.sequence?.text).toMatch(opening);
});

test('an acclamation with no verse is the plain one, in the language asked for', async () => {
  const acclamation = await readingOn('2026-12-17', 'acclamation', { language: 'es' });

  expect(acclamation).toMatchObject({ citation: '', text: 'Aleluya, aleluya.' });
});

test('a passage that the Bible lacks keeps its citation, and shows no other verses', async () => {
  const first = await readingOn('2027-03-02', 'first');

  expect(first).toMatchObject({ citation: 'Dn 3:25, 34-43', text: null, translation: null });
});

test('a passage that no Spanish Bible has comes in English', async () => {
  const gospel = await readingOn('2027-01-17', 'gospel', { language: 'es' });

  expect(gospel?.translation).toBe('Public-domain Bible');
});

test('a range gives each day as a request for that day would', async () => {
  const { days } = await guest.listReadings({ from: '2026-12-24', to: '2026-12-25' });

  expect(days).toEqual([
    await guest.getReadings('2026-12-24'),
    await guest.getReadings('2026-12-25'),
  ]);
});

test.each([
  ['2026-12-31', 'The last date must not be before the first date'],
  ['2027-02-02', 'The last date must be at most 31 days after the first date'],
])('a range from 2027-01-01 to %s is refused', async (to, message) => {
  await expect(guest.listReadings({ from: '2027-01-01', to })).rejects.toMatchObject({
    status: 400,
    message,
  });
});

test('a date that does not exist is refused', async () => {
  await expect(guest.getReadings('2027-02-30')).rejects.toMatchObject({ status: 400 });
});

test('a date outside the calendar is not found', async () => {
  await expect(guest.getReadings('2041-01-01')).rejects.toMatchObject({ status: 404 });
});
