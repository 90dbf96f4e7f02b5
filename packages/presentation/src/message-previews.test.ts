import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inGsmAlphabet, pushPreview, smsPreview, smsSegments, smsText } from './message-previews';

const message = { parishName: 'St. Odo', title: 'Snow day', body: 'Stay home.' };
const tail = '... read more in the app';

test('a short message is texted whole, with no tail', () => {
  expect(smsText(message, 'en')).toBe('St. Odo: Snow day\nStay home.');
});

test.each(['en', 'es'])('a long message in plain letters costs two segments in %s', (language) => {
  expect(smsSegments(smsText({ ...message, body: 'a'.repeat(1600) }, language))).toBe(2);
});

test.each(['en', 'es'])('a link ends a cut text in %s, inside the 300 characters', (language) => {
  const link = 'https://parish.example.org/m/abcdefghijkl';

  const text = smsText({ ...message, body: 'a'.repeat(1600) }, language, link);

  expect(text.endsWith(` ${link}`)).toBe(true);
  expect(text).toHaveLength(300);
  expect(smsSegments(text)).toBe(2);
});

test('a short message has one preview, with or without the app', () => {
  expect(smsPreview(message, 'en', 'https://parish.example.org').withoutApp).toBeUndefined();
});

test('only the characters that GSM-7 lacks are made plain', () => {
  expect(inGsmAlphabet('St. Mary’s – Señora de Fátima y José')).toBe(
    "St. Mary's - Señora de Fatima y José",
  );
});

test('a long text is cut between characters, to 300 at most', () => {
  const character = fc.constantFrom('a', 'e\u0301', '🙏', '🙏🏽', '👨‍👩‍👧', '🇲🇽', '✝️', '한');
  const bodies = fc.array(character, { minLength: 300, maxLength: 310 });

  const property = fc.property(bodies, (characters) => {
    const body = characters.join('');
    const segments = new Intl.Segmenter().segment(`St. Odo: Snow day\n${body}`);

    const text = smsText({ ...message, body }, 'en');

    expect(text.length).toBeLessThanOrEqual(300);
    expect([...segments].map(({ index }) => index)).toContain(text.indexOf(tail));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 307, 3],
  ['ñ', 160, 1],
  ['€', 80, 1],
  ['€', 81, 2],
  ['á', 70, 1],
  ['`', 71, 2],
  ['’', 300, 5],
  ['🙏', 36, 2],
])('%s written %i times costs %i', (character, times, segments) => {
  expect(smsSegments(character.repeat(times))).toBe(segments);
});

test("a group's push names the group and its parish", () => {
  expect(pushPreview({ ...message, groupName: 'Choir' }).title).toBe('Choir · St. Odo');
});

test('the longest message in three-byte characters leaves a push room for its ids', () => {
  const name = '한'.repeat(100);

  const preview = pushPreview({
    parishName: name,
    groupName: name,
    title: name,
    body: name.repeat(16),
  });

  expect(Buffer.byteLength(JSON.stringify(preview))).toBeLessThan(3000);
});
