import { expect, test } from 'vitest';
import { inGsmAlphabet, smsCost, withPlainPunctuation } from './sms-encoding';

test.each([
  ['St. Mary’s “fish fry”', `St. Mary's "fish fry"`],
  ['5–7\u202FPM', '5-7 PM'],
  ['Wait…', 'Wait...'],
  ['•\tBread\r\n•\u00A0Wine', '- Bread\n- Wine'],
  ['\u202A(217) 555\u20110123\u202C', '(217) 555-0123'],
])('%j is texted as %j', (typed, texted) => {
  expect(withPlainPunctuation(typed)).toBe(texted);
});

test.each([
  ['example.org/fry—bring a dish', 'example.org/fry - bring a dish'],
  ['example.org/fry…or call', 'example.org/fry... or call'],
])('the word after the link in %j stays out of it', (typed, texted) => {
  expect(withPlainPunctuation(typed)).toBe(texted);
});

test.each(['¿Vendrá su papá? ¡Sí, este año!', 'Thánh Lễ', '彌撒取消。', '1½ hours', '👨‍👩‍👧'])(
  '%s is left as it was written',
  (text) => {
    expect(withPlainPunctuation(text)).toBe(text);
  },
);

test('an ñ that was typed in two parts costs no more than one typed whole', () => {
  expect(smsCost(withPlainPunctuation('an\u0303o')).costlyCharacters).toEqual([]);
});

test('our own texts lose only the accents that GSM-7 lacks', () => {
  expect(inGsmAlphabet('St. Mary’s – Señora de Fátima y José, 한')).toBe(
    "St. Mary's - Señora de Fatima y José, 한",
  );
});
