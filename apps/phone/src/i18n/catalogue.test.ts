import { formatDate } from '@parish/presentation';
import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { en } from './en';
import { es } from './es';

function entriesOf(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

const english = Object.fromEntries(entriesOf(en));
const spanish = Object.fromEntries(entriesOf(es));
const keys = Object.keys(english);

const placeholdersOf = (text) => (text.match(/(?<={{)\w+/g) ?? []).sort().join();
const hasWords = (text) => /\p{L}/u.test(text.replace(/{{.*?}}/g, ''));

const alikeInBoth = [
  'Parish Community',
  'SMS',
  '{{miles}}\u00A0mi',
  'R.',
  'Aa',
  'No',
  'Novena',
  'Novenas',
  'Novena: {{title}}',
  'Re: {{title}}',
];

test('Spanish has the same keys as English', () => {
  expect(Object.keys(spanish).sort()).toEqual([...keys].sort());
});

test('every plural has both its forms', () => {
  const stems = keys.flatMap((key) => key.match(/.*(?=_(?:one|other)$)/) ?? []);
  const forms = stems.flatMap((stem) => [`${stem}_one`, `${stem}_other`]);

  expect(forms.filter((form) => !english[form] || !spanish[form])).toEqual([]);
});

test('a translation has the placeholders of its English', () => {
  const differing = keys.filter(
    (key) => placeholdersOf(spanish[key]) !== placeholdersOf(english[key]),
  );

  expect(differing).toEqual([]);
});

test('no English is left standing as its own translation', () => {
  const copies = keys.filter((key) => spanish[key] === english[key]).map((key) => english[key]);

  expect(copies.filter((text) => hasWords(text) && !alikeInBoth.includes(text))).toEqual([]);
});

test('a Spanish date starts a line with a capital', () => {
  expect(formatDate('2027-01-07', 'day', 'es-US')).toBe('Jueves, 7 de enero');
});

test('a Spanish date has no capital inside a sentence', () => {
  const date = formatDate('2027-01-07', 'day', 'es-US');

  expect(createI18n('es').t('events.allDayThrough', { date })).toBe(
    'Todo el día, hasta el jueves, 7 de enero',
  );
});

test('thousands are written in Spanish as in the United States', () => {
  expect(createI18n('es').t('staffMessages.people', { count: 12500 })).toBe('12,500 personas');
});
