import { z } from 'zod';

export const ImportQuery = z.object({ dryRun: z.stringbool().default(false) });

export const ImportReport = z.object({
  added: z.number(),
  updated: z.number(),
  /** Rows are numbered as a spreadsheet shows them. */
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
});
export type ImportReport = z.infer<typeof ImportReport>;
