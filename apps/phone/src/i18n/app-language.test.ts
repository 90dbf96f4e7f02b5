import { expect, test } from 'vitest';
import { appLanguage } from './app-language';

test.each([
  [['es-MX'], 'es'],
  [['es'], 'es'],
  [['en-US', 'es-US'], 'en'],
  [['pt-BR', 'es-419', 'en-US'], 'es'],
  [['vi-VN'], 'en'],
])('a phone that prefers %j gets %s', (tags, language) => {
  expect(appLanguage(null, tags)).toBe(language);
});

test('a chosen language comes before the phone’s', () => {
  expect(appLanguage('en', ['es-US'])).toBe('en');
});
