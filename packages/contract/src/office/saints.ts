import { z } from 'zod';
import { LocalDate, requiredText } from '../fields';
import { limits } from '../limits';
import { PageQuery } from './paging';

/** A celebration's id can be longer than an `Id`. */
export const SaintParams = z.object({ id: z.string().min(1).max(100) });

export const SaintListQuery = PageQuery.extend({
  show: z.enum(['all', 'corrected']).default('all'),
});
export type SaintListQuery = z.infer<typeof SaintListQuery>;

export const SaintList = z.object({
  saints: z.array(
    z.object({ id: z.string(), title: z.string(), nextDate: LocalDate, isCorrected: z.boolean() }),
  ),
  total: z.number().int(),
});
export type SaintList = z.infer<typeof SaintList>;

export const SaintEdit = z.object({
  en: requiredText(limits.saintTextLength),
  es: requiredText(limits.saintTextLength),
  /** 0 for a text that has never been corrected. */
  version: z.int32().min(0),
});
export type SaintEdit = z.infer<typeof SaintEdit>;

export const EditableSaint = SaintEdit.extend({
  id: z.string(),
  title: z.string(),
  original: SaintEdit.omit({ version: true }),
});
export type EditableSaint = z.infer<typeof EditableSaint>;
