import fc from 'fast-check';
import { expect, test } from 'vitest';
import { smsCost } from '../../../text/sms-encoding';
import { composeText, leavesSomethingOut } from './compose-text';

const message = {
  parishName: 'St. Odo',
  groupName: null,
  title: 'Snow day',
  body: 'Stay home.',
  flyer: [],
};
const link = 'https://parish.example.org/m/abcdefghijkl';

const unbreakable = [
  'Mass',
  'a',
  'mañana',
  '👨‍👩‍👧',
  'https://example.org/lent/fish-fry/sign-up?table=12&name=the+whole+family',
  'stodo.org/give',
  'religious.education.office@saint-odo.example.org',
  '(217) 555-0123',
  '217 555 0123',
  '+1 217 555 0123',
];
const pieces = (minLength) =>
  fc.array(fc.constantFrom(...unbreakable), { minLength, maxLength: minLength + 25, size: 'max' });

const anyMessage = fc.record({
  parishName: fc.constantFrom('St. Odo', 'Our Lady '.repeat(11)),
  groupName: fc.constantFrom(null, 'Choir', 'Altar '.repeat(16)),
  title: fc.constantFrom('Snow day', 'Wait… '.repeat(16)),
  body: pieces(1).map((words) => words.join(' ')),
  flyer: fc.constantFrom([], [{}]),
});
const anyLanguage = fc.constantFrom('en', 'es');

test('a short message is texted whole, with no tail', () => {
  expect(composeText(message, 'en')).toBe('St. Odo: Snow day\nStay home.');
});

test('no text is over 300 characters, with its names and its tail', () => {
  const links = fc.constantFrom(undefined, link);

  const property = fc.property(anyMessage, anyLanguage, links, (content, language, ownLink) => {
    expect(composeText(content, language, ownLink).length).toBeLessThanOrEqual(300);
  });
  fc.assert(property, { seed: 1 });
});

test('a text ends in its link exactly when it leaves something out', () => {
  const property = fc.property(anyMessage, anyLanguage, (content, language) => {
    expect(composeText(content, language, link).endsWith(link)).toBe(leavesSomethingOut(content));
  });
  fc.assert(property, { seed: 1 });
});

test('a text is never cut inside a word, a link, an email address or a phone number', () => {
  const property = fc.property(pieces(60), (words) => {
    const text = composeText({ ...message, body: words.join(' or ') }, 'en');

    const [, kept] = /\n(.*?)( or)? \.\.\. read more in the app$/.exec(text);
    expect(unbreakable).toContain(kept.split(' or ').at(-1));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('long names leave room for a long title', () => {
  const [parishName, groupName, title] = ['p', 'g', 't'].map((letter) => letter.repeat(100));

  expect(composeText({ ...message, parishName, groupName, title }, 'en', link)).toContain(title);
});

test('nothing that we add makes a text costly', () => {
  const bodies = fc.constantFrom('It’s on.', 'It’s 5–7 — “come”… '.repeat(50));
  const links = fc.constantFrom(undefined, link);

  const property = fc.property(anyMessage, bodies, anyLanguage, links, (content, body, ...rest) => {
    const { segments, costlyCharacters } = smsCost(composeText({ ...content, body }, ...rest));

    expect(costlyCharacters).toEqual([]);
    expect(segments).toBeLessThanOrEqual(2);
  });
  fc.assert(property, { seed: 1 });
});
