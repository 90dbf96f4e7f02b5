import { expect, test } from 'vitest';
import { readTypedTimes } from './typed-times';

test.each([
  ['4pm', { start: '16:00' }],
  ['10:30 a.m.', { start: '10:30' }],
  ['19:00', { start: '19:00' }],
  ['12 noon', { start: '12:00' }],
  ['Midnight', { start: '00:00' }],
  ['mediodía', { start: '12:00' }],
  ['6pm Spanish', { start: '18:00', language: 'es' }],
  ['6pm in Spanish', { start: '18:00', language: 'es' }],
  ['4pm Family Mass (Polish)', { start: '16:00', title: 'Family Mass', language: 'pl' }],
  ['10pm - Misa de Gallo', { start: '22:00', title: 'Misa de Gallo', language: 'es' }],
  ['3-4pm Confessions', { start: '15:00', end: '16:00', title: 'Confessions' }],
  ['11-1pm Adoration', { start: '11:00', end: '13:00', title: 'Adoration' }],
  ['9pm to midnight Adoration', { start: '21:00', end: '00:00', title: 'Adoration' }],
  ['7pm Lessons and Carols', { start: '19:00', title: 'Lessons and Carols' }],
])('“%s” is read as %j', (text, time) => {
  expect(readTypedTimes(text)).toEqual({ times: [time], unread: [] });
});

test('commas, semicolons and "and" part a list', () => {
  const { times } = readTypedTimes('8am, 10am; noon and 5pm,');

  expect(times.map(({ start }) => start)).toEqual(['08:00', '10:00', '12:00', '17:00']);
});

test.each(['10', '7:30', '25:00', '13am', 'Family Mass', '4pm 6pm', '3pm-4 Confessions'])(
  '“%s” is left unread, and not guessed at',
  (text) => {
    expect(readTypedTimes(text)).toEqual({ times: [], unread: [text] });
  },
);
