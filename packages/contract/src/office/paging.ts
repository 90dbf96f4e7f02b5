import { z } from 'zod';
import { limits } from '../limits';

export const pageSize = 25;

/** One page of a long list, narrowed by what was typed. */
export const PageQuery = z.object({
  q: z.string().trim().max(limits.searchMaxLength).default(''),
  page: z.coerce.number().int().min(1).max(100_000).default(1),
});
export type PageQuery = z.infer<typeof PageQuery>;
