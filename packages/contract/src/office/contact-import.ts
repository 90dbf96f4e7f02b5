import { z } from 'zod';
import { ImportQuery, ImportReport } from './imports';

export const contactFileLimits = {
  columns: 500,
  /** How many of a column's values are told apart. The rest are answered together. */
  values: 30,
  valueLength: 60,
  /** Each person counts once for each of their groups. */
  groupPlaces: 250_000,
  correctionsLength: 5_000,
} as const;

const ColumnUse = z.enum([
  'email',
  /** Used only where the row has no `email`. */
  'spareEmail',
  'spouseEmail',
  'name',
  'firstName',
  'lastName',
  'spouseName',
  'mobile',
  /** Each cell names groups. */
  'groups',
  /** The heading names a group, and its members are ticked. */
  'group',
  'birthDate',
  'age',
  'child',
  'status',
  'deceased',
  'active',
  'inactive',
  'registered',
  'unregistered',
  'refusal',
]);
export type ColumnUse = z.infer<typeof ColumnUse>;

/** A `no` is remembered against later imports. A `skip` only leaves the row out of this one. */
const Meaning = z.enum(['yes', 'no', 'skip']);
export type Meaning = z.infer<typeof Meaning>;

const ColumnCorrection = z.object({
  /** The first column is 0. */
  index: z.int().min(0),
  readAs: ColumnUse.nullable(),
  answers: z.array(z.object({ value: z.string(), meaning: Meaning })).default([]),
});
export type ColumnCorrection = z.infer<typeof ColumnCorrection>;

export const ContactImportQuery = ImportQuery.extend({
  /** With `dryRun`, a file that raises questions gets a report of them, and not a refusal. */
  ask: z.stringbool().default(false),
  corrections: z
    .string()
    .max(contactFileLimits.correctionsLength)
    .transform(parseJson)
    .pipe(z.array(ColumnCorrection))
    .optional(),
});
export type ContactImportQuery = z.infer<typeof ContactImportQuery>;

const ContactColumn = z.object({
  index: z.int(),
  /** "Column C" where the file has none. */
  heading: z.string(),
  samples: z.array(z.string()),
  readAs: ColumnUse.nullable(),
  /** The values of a refusal, in the rows that have an address. A null is not understood. */
  answers: z.array(z.object({ value: z.string(), rows: z.int(), meaning: Meaning.nullable() })),
});
export type ContactColumn = z.infer<typeof ContactColumn>;

export const ContactReport = ImportReport.extend({
  columns: z.array(ContactColumn),
  /** While there are any, nothing is counted and the file cannot be imported. */
  questions: z.array(z.string()),
  groups: z.array(
    z.object({ name: z.string(), state: z.enum(['existing', 'new', 'archived']), added: z.int() }),
  ),
});
export type ContactReport = z.infer<typeof ContactReport>;

export function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
}
