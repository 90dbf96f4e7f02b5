import { expect, test } from 'vitest';
import { readCommand } from './read-command';

test.each([
  [' St. Odó! ', { action: 'join', keyword: 'stodo' }],
  ['JOIN "stodo"', { action: 'join', keyword: 'stodo', language: 'en' }],
  ['¡Unirse St Odo!', { action: 'join', keyword: 'stodo', language: 'es' }],
  ['salir stodo', { action: 'leave', keyword: 'stodo', language: 'es' }],
  ['Stop texting me', { action: 'stop', keyword: 'textingme' }],
  ['Yes.', { action: 'start', keyword: '' }],
  ['🙏', { action: 'join', keyword: '' }],
])('"%s" is read as %o', (text, command) => {
  expect(readCommand(text)).toEqual(command);
});
