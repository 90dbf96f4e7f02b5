import { expect, test } from 'vitest';
import { listedWords } from '../bible/sung-words';
import { lectionaryPassages } from './lectionary-passages';

test.each(['response', 'acclamation'] as const)(
  'every listed %s is sung at some Mass',
  { timeout: 60_000 },
  (use) => {
    const sung = lectionaryPassages()
      .filter((passage) => passage.use === use)
      .map(({ citation }) => citation.replace('cf. ', ''));

    expect(Object.keys(listedWords[use]).filter((citation) => !sung.includes(citation))).toEqual(
      [],
    );
  },
);
