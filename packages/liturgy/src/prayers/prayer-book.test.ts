import { expect, test } from 'vitest';
import { occasions } from './occasions';
import { prayerBook } from './prayer-book';
import { readPrayerLine, withoutMarks } from './responses';
import { traditionalWording } from './traditional-prayers';

const linesOf = (id: string, language: 'en' | 'es' | 'la') =>
  traditionalWording(id, language)?.text.split('\n') ?? [];

test('the book has at least a hundred prayers', () => {
  expect(prayerBook.length).toBeGreaterThanOrEqual(100);
});

test('no two prayers share an id', () => {
  expect(new Set(prayerBook.map(({ id }) => id)).size).toBe(prayerBook.length);
});

test.each(['en', 'es'] as const)('no two prayers share a title in %s', (language) => {
  expect(new Set(prayerBook.map((prayer) => prayer[language].title)).size).toBe(prayerBook.length);
});

test.each(occasions)('the occasion %s has at least four prayers', (occasion) => {
  const prayers = prayerBook.filter((prayer) => prayer.occasions.includes(occasion));

  expect(prayers.length).toBeGreaterThanOrEqual(4);
});

test('the Latin has a stanza for each of the English', () => {
  const uneven = prayerBook.filter(({ en, la }) => la && la.stanzas.length !== en.stanzas.length);

  expect(uneven.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['en', 'pray for us.'],
  ['es', 'ruega por nosotros.'],
  ['la', 'ora pro nobis.'],
] as const)('the Litany of Loreto has its 54 titles of Our Lady in %s', (language, response) => {
  const titles = linesOf('litany-of-loreto', language).filter((line) => line.endsWith(response));

  expect(titles).toHaveLength(54);
});

test.each([
  ['en', 'Heart of Jesus'],
  ['es', 'Corazón de Jesús'],
] as const)('the Litany of the Sacred Heart has its 33 invocations in %s', (language, opening) => {
  const lines = linesOf('litany-of-the-sacred-heart', language);

  expect(lines.filter((line) => line.startsWith(opening))).toHaveLength(33);
});

test('a litany’s line is read as an invocation and its response', () => {
  expect(readPrayerLine('Holy Mary, R. pray for us.')).toEqual({
    kind: 'invocation',
    words: 'Holy Mary,',
    response: 'pray for us.',
  });
});

test('a middle initial starts no response', () => {
  expect(readPrayerLine('For John R. Smith, our founder.').kind).toBe('plain');
});

test('the marks of versicles and responses are not said', () => {
  const text = 'V. Let us go.\nR. Amen.\n\nHoly Mary, R. pray for us.';

  expect(withoutMarks(text)).toBe('Let us go.\nAmen.\n\nHoly Mary, pray for us.');
});
