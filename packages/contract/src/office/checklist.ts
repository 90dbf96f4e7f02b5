import { z } from 'zod';

export const Checklist = z.object({
  /** Whether it is the first page of the parish's admins. */
  isOpen: z.boolean(),
  done: z.object({
    times: z.boolean(),
    details: z.boolean(),
    bulletin: z.boolean(),
    colleague: z.boolean(),
    link: z.boolean(),
  }),
});
export type Checklist = z.infer<typeof Checklist>;

export const ChecklistAnswer = z.enum(['detailsChecked', 'linkShared', 'putAway']);
export type ChecklistAnswer = z.infer<typeof ChecklistAnswer>;

export const ChecklistChange = z.object({ answer: ChecklistAnswer });
