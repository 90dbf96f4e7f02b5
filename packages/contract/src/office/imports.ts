import { z } from 'zod';
import { LiturgyQuery, LocalDate } from '../fields';

/** For a sheet to fill in and import: its language, and its first day. */
export const SheetQuery = LiturgyQuery.pick({ language: true }).extend({ from: LocalDate });
export type SheetQuery = z.infer<typeof SheetQuery>;

export const ImportQuery = z.object({ dryRun: z.stringbool().default(false) });

export const ImportReport = z.object({
  added: z.number(),
  /** Only what the import changes. */
  updated: z.number(),
  /** What was already there just as the file has it. */
  unchanged: z.number().optional(),
  /** What was there and is taken away, such as a contact whom the file marks as deceased. */
  removed: z.number().optional(),
  /** The times that were found in a directory's text columns. */
  timesRead: z.number().optional(),
  /** In a file of times, those that another row already gives. */
  repeated: z.number().optional(),
  /** In a file of times, the rows that give only a standing note. */
  noteRows: z.number().optional(),
  /** Rows are numbered as a spreadsheet shows them. */
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
  /** Cells that were left out or are questioned, although their row was kept. */
  leftOut: z
    .array(z.object({ row: z.number(), column: z.string(), reason: z.string() }))
    .optional(),
  /** Rows and sheets that Excel hides, which are left out. Absent if there are none. */
  hidden: z.object({ rows: z.number(), sheets: z.number() }).optional(),
  /** Each heading of the file, and the column that it was read as. Null if it was not read. */
  columns: z.array(z.object({ heading: z.string(), readAs: z.string().nullable() })).optional(),
});
export type ImportReport = z.infer<typeof ImportReport>;
