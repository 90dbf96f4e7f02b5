import type { Context } from '../../../context';
import type { Push } from '../../../gateways/push-sender';
import { listSmsSubscriptions } from '../accounts/sms-consents';
import type { RequestAnswer } from '../lists/request-answers';
import { queueMail } from '../single-mail/queue-mail';
import { queueText } from '../single-texts/queue-text';
import { answerWording } from './request-wording';

/**
 * Tells the person in one way: by email, or else by push, or else by text if they agreed to any of
 * the parish's. Email comes first because a push to a deleted app is accepted and then lost.
 */
export async function sendAnswer(context: Context, { userId, groupId, decision }: RequestAnswer) {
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
    await queueMail(context, userId, { wording });
    return;
  }

  const { subject } = wording[request.language];
  const data = { type: 'group', parishId: request.parishId };
  const wasPushed = await push(context, userId, { title: request.parish, body: subject, data });
  if (wasPushed) return;

  const subscriptions = await listSmsSubscriptions(context, userId);
  const agreement = subscriptions.find(({ parishId }) => parishId === request.parishId);
  if (!agreement) return;

  await queueText(context, {
    kind: 'reply',
    to: agreement.phone,
    body: `Parish Community: ${subject}.`,
  });
}

/** Resolves to whether it was accepted for any of the person's devices. */
async function push({ db, pushSender }: Context, userId: string, content: Omit<Push, 'to'>) {
  const devices = await db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', userId)
    .execute();
  if (!pushSender || devices.length === 0) return false;

  const outcomes = await pushSender.send(devices.map(({ token }) => ({ ...content, to: token })));
  return outcomes.some(({ status }) => status === 'accepted');
}
