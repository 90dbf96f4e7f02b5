import type { Cuts } from '../cut';
import { acts } from './acts';
import { john } from './john';
import { lawAndHistory } from './law-and-history';
import { lettersAndRevelation } from './letters-and-revelation';
import { luke } from './luke';
import { mark } from './mark';
import { matthew } from './matthew';
import { wisdomAndProphets } from './wisdom-and-prophets';

/**
 * How a verse is read when a reading begins with it. As in the Lectionary, it loses the "But" or
 * "For" that ties it to the verse before, and says who is speaking and who "he" and "they" are.
 */
export const openings: Cuts = {
  ...lawAndHistory,
  ...wisdomAndProphets,
  ...matthew,
  ...mark,
  ...luke,
  ...john,
  ...acts,
  ...lettersAndRevelation,
};
