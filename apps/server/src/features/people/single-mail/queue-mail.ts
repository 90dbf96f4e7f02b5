// Mail that the service itself writes to one person. A parish's messages go through `delivery`.
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import type { UserLanguage } from '../../../db/tables';
import { queues } from '../../../jobs';
import type { Address } from '../codes/address';

export interface SingleMail {
  wording: Record<UserLanguage, { subject: string; paragraphs: string[] }>;
  /** The page under /office whose link follows the paragraphs. */
  officePath?: string;
  /** The id of the user whom the mail names as having asked for it. */
  requestedBy?: string;
  /** For mail in a parish's name. */
  replyTo?: string[];
  /** Someone with no email gets the subject and link as a text. Not for a parish's news. */
  orText?: boolean;
}

type BareAddress = Address & { language: UserLanguage };

/** A user's address is looked up at the send, so a deleted account leaves nothing in the queue. */
export type QueuedMail = SingleMail & ({ userId: string } | { to: BareAddress });

/** Call it within the change's own transaction, so that both are kept or neither. */
export async function queueMail(
  { db, jobs }: Context,
  userId: string,
  mail: SingleMail,
): Promise<void> {
  const queued: QueuedMail = { ...mail, userId };

  await jobs.send(queues.singleMails, queued, { db: fromKysely(db) });
}

/** For an address that is no account's, such as a parish's. The queue holds it until it is sent. */
export async function queueNotice(
  { db, jobs }: Context,
  to: BareAddress,
  wording: SingleMail['wording'],
): Promise<void> {
  const queued: QueuedMail = { wording, orText: true, to };

  await jobs.send(queues.singleMails, queued, { db: fromKysely(db) });
}

export async function queueMailToStaff(
  transaction: Context,
  parishId: string,
  mail: SingleMail,
): Promise<void> {
  const staff = await transaction.db
    .selectFrom('grants')
    .select('userId')
    .where('parishId', '=', parishId)
    .execute();

  for (const { userId } of staff) await queueMail(transaction, userId, mail);
}
