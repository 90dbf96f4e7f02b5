import type { Context } from '../../../context';
import { theService } from '../../../emails/layout';
import type { Outcome } from '../../../gateways/outcome';
import { sendAtPace, type SingleSend } from '../../../pacing/single-sends';
import { withPlainPunctuation } from '../../../text/sms-encoding';
import { markEmailDead } from '../lists/dead-addresses';
import { isStopped } from '../single-texts/stopped-numbers';
import { composeSingleMail } from './compose-mail';
import type { QueuedMail } from './queue-mail';

/** Resolves to nothing when there is no way to reach them. */
export async function sendQueuedMail(
  context: Context,
  mail: QueuedMail & SingleSend,
): Promise<Outcome | undefined> {
  const { mailer, smsSender, settings } = context;
  const { wording, officePath, requestedBy, replyTo, orText } = mail;

  const user = await findRecipient(context, mail);
  if (!user) return undefined;

  const { subject, paragraphs } = wording[user.language];
  const link = officePath && `${settings.PUBLIC_URL}/office${officePath}`;

  if (mailer && user.email && !user.emailDeadAt) {
    const requester = requestedBy && (await nameOf(context, requestedBy));
    const { email: to, language } = user;
    const email = composeSingleMail({ to, language, subject, paragraphs, link, requester });

    const outcome = await sendAtPace(context, 'email', mail, () =>
      mailer.send({ ...email, replyTo }),
    );

    if (outcome.status === 'refused' && outcome.gone) await markEmailDead(context, to, 'unknown');
    return outcome;
  }

  const to = user.phone;
  if (!smsSender || !orText || !to || (await isStopped(context, to))) return undefined;

  const body = withPlainPunctuation(`${theService.sender}: ${subject}. ${link ?? ''}`).trimEnd();
  return sendAtPace(context, 'sms', mail, () => smsSender.send({ to, body, purpose: 'message' }));
}

async function findRecipient({ db }: Context, mail: QueuedMail) {
  if ('userId' in mail) {
    return db
      .selectFrom('users')
      .select(['email', 'emailDeadAt', 'phone', 'language'])
      .where('id', '=', mail.userId)
      .executeTakeFirst();
  }

  const { kind, address, language } = mail.to;
  return {
    email: kind === 'email' ? address : null,
    emailDeadAt: null,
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
