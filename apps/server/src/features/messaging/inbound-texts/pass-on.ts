// An answer to a text is emailed to the parish, and to the group, that sent the text.
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { findReplyTo } from '../../parishes/details/reply-to';
import { getGroup } from '../../people/groups/get-group';
import { queueNotice } from '../../people/single-mail/queue-mail';
import { countAnswer } from './answer-limit';
import { type Answer, answerWording } from './answer-wording';
import { findLastText, type LastText } from './last-text';
import { hint, replyTo, type Texter } from './texter';
import { wording } from './wording';

export async function passOn(transaction: Context, texter: Texter, words: string): Promise<void> {
  const last = texter.userId ? await findLastText(transaction, texter.userId) : undefined;
  if (!last || !transaction.mailer) return hint(transaction, texter);

  const parish = await getParish(transaction, last.parishId);
  const office = await findOffice(transaction, parish);
  if (parish.closedAt || office.length === 0) return hint(transaction, texter);

  const phrases = wording[texter.language];
  const verdict = await countAnswer(transaction, texter, last, words);
  if (verdict === 'repeated') return;
  if (verdict === 'too many')
    return replyTo(transaction, texter, phrases.tooMany(parish.name), 'hint');

  const writer = await describeWriter(transaction, texter, parish.id);
  const answer = { ...writer, words, parish: parish.name, message: last.message };
  for (const mailbox of office) await email(transaction, mailbox, answer);

  // A leader may read the group's mail, and knows its members by name only.
  const group = await findGroupMailbox(transaction, last, parish.email);
  if (group) await email(transaction, group, { ...answer, phone: null });

  const sentences = [
    phrases.passedOn(group ? phrases.groupAndParish(group.name, parish.name) : parish.name),
    writer.phone ? phrases.withNumber : phrases.withoutNumber,
    phrases.ifUrgent,
  ];
  await replyTo(transaction, texter, sentences.join(' '));
}

interface Mailbox {
  address: string;
  language: Texter['language'];
}

function email(transaction: Context, { address, language }: Mailbox, answer: Answer) {
  return queueNotice(transaction, { kind: 'email', address, language }, answerWording(answer));
}

/** The admins stand in for a parish that has no email. A texter never sees their addresses. */
async function findOffice(
  { db }: Context,
  parish: { id: string; email: string | null },
): Promise<Mailbox[]> {
  if (parish.email) return [{ address: parish.email, language: 'en' }];

  return db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'userId')
    .select(['email as address', 'language'])
    .where((eb) => eb.and({ parishId: parish.id, role: 'admin', emailDeadAt: null }))
    .where('email', 'is not', null)
    .$narrowType<{ address: string }>()
    .execute();
}

async function findGroupMailbox(context: Context, last: LastText, parishEmail: string | null) {
  const replyAddresses = await findReplyTo(context.db, last);
  const address = replyAddresses.find((each) => each !== parishEmail);
  if (!address || !last.groupId) return undefined;

  const { name } = await getGroup(context, last.groupId);
  return { address, language: 'en', name } as const;
}

/** A parish sees only a number that is among its contacts. */
async function describeWriter({ db }: Context, { phone }: Texter, parishId: string) {
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();

  // A couple may share the number.
  const contacts = await db
    .selectFrom('contacts')
    .select('name')
    .where((eb) => eb.and({ parishId, phone }))
    .orderBy('name')
    .execute();
  if (contacts.length === 0) return { name: displayName, phone: null };

  const names = contacts.map(({ name }) => name).filter(Boolean);
  return { name: names.length > 0 ? names.join(' / ') : displayName, phone };
}
