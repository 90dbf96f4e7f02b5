import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LocalDate } from '../fields';
import { ImportReport } from './imports';

const Language = z.enum(languages);

/** A day counts once for each of its languages. */
export const DevotionalImportReport = ImportReport.extend({
  /** For each language, how many days were taken, and the first and last. */
  spans: z.array(
    z.object({ language: Language, days: z.number(), from: LocalDate, to: LocalDate }),
  ),
  /** Written devotionals that the file changes, each with its theme before the change. */
  replaced: z.array(
    z.object({
      row: z.number(),
      date: LocalDate,
      language: Language,
      theme: z.string(),
      fields: z.array(z.string()),
    }),
  ),
});
export type DevotionalImportReport = z.infer<typeof DevotionalImportReport>;
