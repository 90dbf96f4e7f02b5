import type { Context } from '../../../context';
import { theService } from '../../../emails/layout';
import type { Outcome } from '../../../gateways/outcome';
import { withPlainPunctuation } from '../../../text/sms-encoding';
import { isStopped } from '../single-texts/stopped-numbers';
import { composeSingleMail } from './compose-mail';
import type { QueuedMail } from './queue-mail';

/** Resolves to whether it is worth trying again later. */
export async function sendQueuedMail(context: Context, mail: QueuedMail): Promise<boolean> {
  const outcome = await send(context, mail);
  if (!outcome || outcome.status === 'accepted') return false;

  context.log.warn(outcome, 'a single mail was not sent');
  return outcome.status === 'deferred';
}

/** Resolves to nothing when there is no way to reach them. */
async function send(context: Context, mail: QueuedMail): Promise<Outcome | undefined> {
  const { mailer, smsSender, settings } = context;
  const { wording, officePath, requestedBy, orText } = mail;

  const user = await findRecipient(context, mail);
  if (!user) return undefined;

  const { subject, paragraphs } = wording[user.language];
  const link = officePath && `${settings.PUBLIC_URL}/office${officePath}`;

  if (user.email) {
    const requester = requestedBy && (await nameOf(context, requestedBy));
    const { email: to, language } = user;

    return mailer?.send(composeSingleMail({ to, language, subject, paragraphs, link, requester }));
  }

  if (!orText || !user.phone || (await isStopped(context, user.phone))) return undefined;

  const body = withPlainPunctuation(`${theService.sender}: ${subject}. ${link ?? ''}`).trimEnd();
  return smsSender?.send({ to: user.phone, body, purpose: 'message' });
}

async function findRecipient({ db }: Context, mail: QueuedMail) {
  if ('userId' in mail) {
    return db
      .selectFrom('users')
      .select(['email', 'phone', 'language'])
      .where('id', '=', mail.userId)
      .executeTakeFirst();
  }

  const { kind, address, language } = mail.formerAddress;
  return {
    email: kind === 'email' ? address : null,
    phone: kind === 'phone' ? address : null,
    language,
  };
}

async function nameOf({ db }: Context, userId: string) {
  const user = await db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();

  return user?.displayName ?? user?.email;
}
