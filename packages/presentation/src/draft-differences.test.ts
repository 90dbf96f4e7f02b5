import { expect, test } from 'vitest';
import { draftDifferences } from './draft-differences';

test.each([
  ['nothing of a field that is the same', 'Hall', 'Hall', []],
  ['both wordings of a changed field', 'Hall', 'Chapel', ['Place: Chapel (was Hall)']],
  ['what an empty field was given', '', 'Chapel', ['Place: Chapel']],
  ['that a field was emptied', 'Hall', '', ['Place: removed']],
  ['that a text differs past its first line', 'Hall\nA', 'Hall\nB', ['Place: changed']],
])('a restored draft says %s', (_, saved, draft, lines) => {
  expect(draftDifferences({ Place: saved }, { Place: draft }, 'en')).toEqual(lines);
});
