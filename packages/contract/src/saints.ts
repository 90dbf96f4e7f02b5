import { z } from 'zod';

/** A few sentences about one of a day's celebrations. A plain weekday or Sunday has none. */
export const SaintOfDay = z.object({
  celebrationId: z.string(),
  title: z.string(),
  text: z.string(),
  /** True where the text is about a mystery or an occasion, such as Easter, and not a life. */
  isFeast: z.boolean(),
});
export type SaintOfDay = z.infer<typeof SaintOfDay>;
