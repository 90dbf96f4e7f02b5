import type { Context } from '../../../context';
import { bestOutcome, type Outcome } from '../../../gateways/outcome';
import type { Push } from '../../../gateways/push-sender';
import { sendAtPace, type SingleSend } from '../../../pacing/single-sends';
import { findReplyTo } from '../../parishes/details/reply-to';
import { listSmsSubscriptions } from '../accounts/sms-consents';
import type { RequestAnswer } from '../lists/request-answers';
import { queueMail } from '../single-mail/queue-mail';
import { queueText } from '../single-texts/queue-text';
import { answerWording } from './request-wording';

/**
 * Tells the person in one way: by email, or else by push, or else by text if they agreed to any of
 * the parish's. Email comes first because a push to a deleted app is accepted and then lost.
 * Resolves to the push channel's fault, if the answer must wait for it.
 */
export async function sendAnswer(
  context: Context,
  answer: RequestAnswer & SingleSend,
): Promise<Outcome | undefined> {
  const { userId, groupId, decision } = answer;

  const request = await context.db
    .selectFrom('users')
    .innerJoin('groups', (join) => join.on('groups.id', '=', groupId))
    .innerJoin('parishes', 'parishes.id', 'groups.parishId')
    .select(['users.email', 'users.emailDeadAt', 'users.language'])
    .select(['groups.parishId', 'isPrivate', 'groups.name as group', 'parishes.name as parish'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!request) return;

  const wording = answerWording[decision](request);
  if (context.mailer && request.email && !request.emailDeadAt) {
    // A group's own address is for its members.
    const audience = {
      parishId: request.parishId,
      groupId: decision === 'approved' ? groupId : null,
    };

    await queueMail(context, userId, { wording, replyTo: await findReplyTo(context.db, audience) });
    return;
  }

  const { subject } = wording[request.language];
  const data = { type: 'group', parishId: request.parishId };
  const pushed = await push(context, answer, { title: request.parish, body: subject, data });
  if (pushed?.status === 'accepted') return;
  if (pushed?.status === 'unavailable') return pushed;

  const subscriptions = await listSmsSubscriptions(context, userId);
  const agreement = subscriptions.find(({ parishId }) => parishId === request.parishId);
  if (!agreement) return;

  await queueText(context, {
    kind: 'reply',
    to: agreement.phone,
    body: `Parish Community: ${subject}.`,
  });
}

async function push(
  context: Context,
  answer: RequestAnswer & SingleSend,
  content: Omit<Push, 'to'>,
) {
  const { db, pushSender } = context;

  const devices = await db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', answer.userId)
    .execute();
  if (!pushSender || devices.length === 0) return undefined;

  const pushes = devices.map(({ token }) => ({ ...content, to: token }));
  return sendAtPace(context, 'push', answer, async () =>
    bestOutcome(await pushSender.send(pushes)),
  );
}
