import { z } from 'zod';

/** What a mail provider says became of one mail, after it had accepted it. */
export interface MailReport {
  /** A soft bounce, such as from a full mailbox, says nothing against the address. */
  event: 'delivery' | 'hard-bounce' | 'soft-bounce' | 'complaint';
  to: string;
  at: Date;
  /** The message's id. A code or an invitation has none. */
  reference: string | undefined;
}

export const ReportedTime = z.iso.datetime({ offset: true }).transform((time) => new Date(time));
