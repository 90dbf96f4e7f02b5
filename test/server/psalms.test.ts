import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { guest, stop } = await startTestServer();
afterAll(stop);

async function stanzasOn(date: string): Promise<string[]> {
  const { sets } = await guest.getReadings(date);
  const psalm = sets[0]?.readings.find(({ kind }) => kind === 'psalm');

  return psalm?.text?.split('\n\n') ?? [];
}

test('Psalm 149:6a, 9b has no two-edged sword', async () => {
  const stanzas = await stanzasOn('2026-05-11');

  expect(stanzas.at(-1)).toContain('be in their mouths.\nAll his saints have this honor.');
});

test('two lone verses make one stanza', async () => {
  const stanzas = await stanzasOn('2027-01-01');

  expect(stanzas.at(-1)).toMatch(/^Let the peoples praise you.*shall fear him\.$/s);
});

test('a long verse is a stanza by itself', async () => {
  const stanzas = await stanzasOn('2027-01-01');

  expect(stanzas[1]).toMatch(/^Oh let the nations be glad.*the nations on earth\.$/s);
});

test('a psalm that is cited verse by verse has a stanza for each', async () => {
  expect(await stanzasOn('2027-02-28')).toHaveLength(4);
});

test('a verse that ends one range and begins the next is divided between them', async () => {
  const stanzas = await stanzasOn('2027-12-08');

  expect(stanzas.slice(1)).toEqual([
    expect.stringMatching(/the house of Israel\.$/),
    expect.stringMatching(/^All the ends of the earth/),
  ]);
});

test('a stanza begins a sentence where the Bible runs on', async () => {
  const stanzas = await stanzasOn('2027-02-27');

  expect(stanzas[1]).toMatch(/^He forgives all your sins,\nhe heals/);
});

test('a quotation is closed before the response', async () => {
  const stanzas = await stanzasOn('2027-01-17');

  expect(stanzas[1]).toMatch(/“Behold, I have come\.”$/);
});

test.each([
  ['en', /^Today light will shine/],
  ['es', /^Hoy nos alumbrará/],
] as const)(
  'Christmas at Dawn has its response, which is not scripture, in %s',
  async (language, words) => {
    const { sets } = await guest.getReadings('2027-12-25', { language });

    expect(sets.find(({ mass }) => mass === 'dawn')?.readings[1]?.response).toEqual({
      citation: 'Lux fulgebit hodie',
      text: expect.stringMatching(words),
    });
  },
);
