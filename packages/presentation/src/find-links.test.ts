import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLinks } from './find-links';

const urlsIn = (text) => findLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['Sign up at https://example.org/picnic.', 'https://example.org/picnic'],
  ['(see www.example.org)', 'http://www.example.org'],
  ['Write to Ann <ann@example.org>', 'mailto:ann@example.org'],
  ['Visit StMary.Org today', 'http://StMary.Org'],
  ['Visit stmary.church today', 'http://stmary.church'],
  ['Visit www.diocesi.it today', 'http://www.diocesi.it'],
  ['Sign up at forms.gle/a1B2', 'http://forms.gle/a1B2'],
  ['See example.org.It has the times', 'http://example.org'],
  ['Ask ann@example.org.In May we meet', 'mailto:ann@example.org'],
  ['Call (217) 555-0142 today', 'tel:2175550142'],
])('"%s" links to %s', (text, url) => {
  expect(urlsIn(text)).toEqual([url]);
});

test.each([
  'Jn 3:16-18',
  'Thanks to all.It was good',
  'thanks to all.it was good',
  'THANKS TO ALL.IT WAS GOOD',
  'Come early.Church opens at 8',
  'Gracias a todos.Es un honor',
  'Mass at 10:30 a.m. on 2027-01-10',
  'javascript:alert(1)',
  'otherapp://pay',
])('"%s" has no link', (text) => {
  expect(urlsIn(text)).toEqual([]);
});

test('the spans always add up to the text', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(
      'https://example.org',
      'a@example.org',
      '217-555-0142',
      '12 Oak Street',
      '<b>',
      '&amp;',
      '\n',
      '🙏',
    ),
  );

  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const spans = findLinks(pieces.join(''));

      expect(spans.map(({ text }) => text).join('')).toBe(pieces.join(''));
    }),
    { seed: 1 },
  );
});
