// Confirmations and replies, which the service itself texts to one number.
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import type { SingleTextKind } from '../../../db/tables';
import { queues } from '../../../jobs';
import { inGsmAlphabet } from '../../../text/sms-encoding';
import { countText, hasRoomFor } from './text-limits';

export interface SingleText {
  /** A hint answers a text that we did not understand. A farewell acknowledges a stop. */
  kind: SingleTextKind;
  to: string;
  body: string;
}

/** Call it within the change's own transaction. A text that is past a daily limit is dropped. */
export async function queueText(transaction: Context, { kind, to, body }: SingleText) {
  const { db, jobs } = transaction;
  if (!(await hasRoomFor(transaction, to, kind))) return;

  const text: SingleText = { kind, to, body: inGsmAlphabet(body) };

  await countText(transaction, to, kind);
  await jobs.send(queues.singleTexts, text, { db: fromKysely(db) });
}
