import { z } from 'zod';
import { requiredText } from '../fields';

export const ShortAddress = z.object({
  /** The end of the address, and the keyword for joining by text. */
  shortName: z.string(),
  url: z.string(),
  /** Where to text the keyword, as people write it. Null if nobody can join by text. */
  textNumber: z.string().nullable(),
});
export type ShortAddress = z.infer<typeof ShortAddress>;

export const ShortAddressChange = z.object({ shortName: requiredText(60) });
