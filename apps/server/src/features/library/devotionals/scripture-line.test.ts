import type { Reading } from '@parish/contract';
import { expect, test } from 'vitest';
import { scriptureLine } from './scripture-line';

function reading(kind: Reading['kind'], citation: string, text: string | null): Reading {
  return { kind, citation, text, translation: null, alternatives: [] };
}

const psalm = reading(
  'psalm',
  'Ps 19:2-3, 4-5',
  'The heavens\ndeclare his glory. Day speaks to day.',
);
const acclamation = reading('acclamation', 'Jn 15:5', 'I am the vine.');
const withRefrain = (text: string) => ({ ...psalm, response: { citation: 'Ps 19:5', text } });

test.each(['I have anointed him,', 'and he heard me.', 'He said, “You are my son.'])(
  'a refrain that is broken off gives way to the verse before the Gospel: %s',
  (refrain) => {
    expect(scriptureLine([withRefrain(refrain), acclamation]).citation).toBe('Jn 15:5');
  },
);

test('a refrain that is not scripture gives way to the verse before the Gospel', () => {
  const response = { citation: 'Alleluia', text: 'Alleluia.' };

  expect(scriptureLine([{ ...psalm, response }, acclamation]).citation).toBe('Jn 15:5');
});

test('with nothing else, the line is the psalm’s first sentence', () => {
  expect(scriptureLine([psalm])).toEqual({
    scripture: 'The heavens declare his glory.',
    citation: 'Ps 19:2-3',
  });
});

test('without a Bible there is only the Gospel’s citation', () => {
  expect(scriptureLine([reading('gospel', 'Lk 4:14-22', null)])).toEqual({
    scripture: '',
    citation: 'Lk 4:14-22',
  });
});
