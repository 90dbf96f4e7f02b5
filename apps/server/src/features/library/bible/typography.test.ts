import { expect, test } from 'vitest';
import { withUsualTypography } from './typography';

test('an English dash touches the words on both sides', () => {
  expect(withUsualTypography('Christ—he is Lord— you know', 'en')).toBe(
    'Christ—he is Lord—you know',
  );
});

test('the dashes around a Spanish aside touch its words', () => {
  expect(withUsualTypography('Vienen días — dice el Señor — de paz.', 'es')).toBe(
    'Vienen días —dice el Señor— de paz.',
  );
});

test('a Spanish speech on a new line follows a colon', () => {
  expect(withUsualTypography('María dijo,\n“Mi alma”.', 'es')).toBe('María dijo:\n“Mi alma”.');
});

test('a Spanish full stop follows the closing marks', () => {
  expect(withUsualTypography('“Digan: ‘Paz.’”', 'es')).toBe('“Digan: ‘Paz’”.');
});
