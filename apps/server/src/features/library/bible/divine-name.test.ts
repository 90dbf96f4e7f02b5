import { expect, test } from 'vitest';
import { replaceDivineName } from './divine-name';

const anywhere = { place: 'PSA 1:1', previousText: '' };

test.each([
  ['Yahweh is my shepherd.', 'The LORD is my shepherd.'],
  ['Hear Yahweh’s word.', 'Hear the LORD’s word.'],
  ['He said, “Yahweh lives.”', 'He said, “The LORD lives.”'],
  ['Hear me, Yahweh.', 'Hear me, LORD.'],
  ['Yahweh my God, I cried to you.', 'LORD my God, I cried to you.'],
  ['O Yahweh, why?', 'O LORD, why?'],
  ['I, Yahweh, have spoken.', 'I, the LORD, have spoken.'],
  ['Yahweh, the God of Israel, says:', 'The LORD, the God of Israel, says:'],
  ['The Lord Yahweh will help me.', 'The Lord GOD will help me.'],
  ['Praise Yah!', 'Praise the LORD!'],
  ['For Yah, Yahweh, is my strength.', 'For the LORD is my strength.'],
])('"%s" is read as "%s"', (printed, read) => {
  expect(replaceDivineName(printed, 'en', anywhere)).toBe(read);
});

test.each([
  ['Yahvé es mi pastor.', 'El Señor es mi pastor.'],
  ['La casa de Yahvé.', 'La casa del Señor.'],
  ['Canten a Yah.', 'Canten al Señor.'],
  ['Lo que pide Yahvé.', 'Lo que pide el Señor.'],
  ['Lo que envía Yahvé.', 'Lo que envía el Señor.'],
  ['¡Levántate, Yahvé!', '¡Levántate, Señor!'],
  ['Escucha, oh Yahvé.', 'Escucha, oh Señor.'],
  ['Yo, Yahvé, he hablado.', 'Yo, el Señor, he hablado.'],
  ['Yahvé, tu Dios, está contigo.', 'El Señor, tu Dios, está contigo.'],
  ['Dice el Señor Yahvé.', 'Dice el Señor Dios.'],
  ['Yahvé, mi Señor, óyeme.', 'Dios, mi Señor, óyeme.'],
  ['Óyeme, Yahvé mi Dios.', 'Óyeme, Señor mi Dios.'],
  ['Yo mismo, Yahvé, lo haré.', 'Yo mismo, el Señor, lo haré.'],
  ['Yahvé, quien te hizo, vendrá.', 'El Señor, quien te hizo, vendrá.'],
])('in Spanish, "%s" is read as "%s"', (printed, read) => {
  expect(replaceDivineName(printed, 'es', anywhere)).toBe(read);
});

test('a verse that carries on a sentence does not begin with a capital', () => {
  const setting = { ...anywhere, previousText: 'When they cried out,' };

  expect(replaceDivineName('Yahweh heard.', 'en', setting)).toBe('the LORD heard.');
});

test('Solomon’s prayer speaks to God, though it is worded like a statement', () => {
  const setting = { ...anywhere, place: '1KI 8:23' };

  expect(replaceDivineName('Yahweh, the God of Israel,', 'en', setting)).toBe(
    'LORD, the God of Israel,',
  );
});
