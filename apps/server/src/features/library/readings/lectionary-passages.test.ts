import { expect, test } from 'vitest';
import { acclamations } from '../bible/cuts/acclamations';
import { refrains } from '../bible/cuts/refrains';
import { lectionaryPassages } from './lectionary-passages';

const listedWords = { response: refrains, acclamation: acclamations };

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
