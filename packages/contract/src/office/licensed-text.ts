import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LocalDate, requiredText } from '../fields';
import { limits } from '../limits';
import { ImportReport } from './imports';

/** The lectionary words one verse differently as a reading, a psalm's refrain and an acclamation. */
export const passageUses = ['reading', 'response', 'acclamation'] as const;

const CitedPassage = z.object({ citation: requiredText(200), use: z.enum(passageUses) });

const Licence = z.object({ translation: requiredText(200), copyright: requiredText(2_000) });
export type Licence = z.infer<typeof Licence>;

export const LicensedWording = Licence.extend({ text: requiredText(limits.passageLength) });
export type LicensedWording = z.infer<typeof LicensedWording>;

const CoveredPassage = CitedPassage.extend({ wording: LicensedWording.nullable() });
export type CoveredPassage = z.infer<typeof CoveredPassage>;

export const Coverage = z.object({
  days: z.array(
    z.object({ date: LocalDate, celebration: z.string(), passages: z.array(CoveredPassage) }),
  ),
  /** That of most passages in this language, for a new one to start from. */
  usualLicence: Licence.nullable(),
});
export type Coverage = z.infer<typeof Coverage>;

export const PassageQuery = CitedPassage.extend({ language: z.enum(languages) });
export type PassageQuery = z.infer<typeof PassageQuery>;

export const PassageEdit = PassageQuery.extend({
  ...LicensedWording.shape,
  /** The text from which the editor started, or null if there was none. */
  replaces: z.string().nullable(),
});
export type PassageEdit = z.infer<typeof PassageEdit>;

export const LicensedTextReport = ImportReport.extend({
  /** What the file's passages are credited to, once its blank cells are filled. */
  licences: z.array(Licence.extend({ language: z.enum(languages), passages: z.number() })),
});
export type LicensedTextReport = z.infer<typeof LicensedTextReport>;
