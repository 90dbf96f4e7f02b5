import { channels, type TestMessage, type TestResult } from '@parish/contract';
import { pushPreview } from '@parish/presentation';
import type { Selectable } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import type { Users } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import { isStopped } from '../../people/single-texts/stopped-numbers';
import { prepareEmail, type NoticeContent } from '../delivery/compose-email';
import { composeText } from '../delivery/compose-text';
import { loadLetterhead } from '../delivery/letterhead';
import { contentOfDraft } from '../messages/draft-content';

const marks = { en: 'TEST: ', es: 'PRUEBA: ' };

interface Test {
  parishId: string;
  content: NoticeContent;
  user: Selectable<Users>;
}

/** Goes straight to the providers, so that nothing is stored and a failure is known at once. */
export async function sendTest(
  context: Context,
  caller: Caller,
  parishId: string,
  message: TestMessage,
): Promise<TestResult> {
  const content = await contentOfDraft(context, caller, parishId, message);
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();

  const test = { parishId, content, user };
  const [push, email, sms] = await Promise.all([
    pushTest(context, test),
    mailTest(context, test),
    textTest(context, test),
  ]);

  const result: TestResult = { sent: [], failed: [] };
  for (const channel of channels) {
    const outcomes = { push, email, sms }[channel];

    if (outcomes.some(({ status }) => status === 'accepted')) result.sent.push(channel);
    else if (outcomes.length > 0) result.failed.push(channel);
  }
  return result;
}

async function pushTest({ db, pushSender }: Context, { content, user }: Test): Promise<Outcome[]> {
  const devices = await db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', user.id)
    .execute();
  if (!pushSender || devices.length === 0) return [];

  const { title, body } = pushPreview(content);
  const push = { title: marks[user.language] + title, body, data: { type: 'test' } };

  return pushSender.send(devices.map(({ token }) => ({ to: token, ...push })));
}

async function mailTest(context: Context, { parishId, content, user }: Test): Promise<Outcome[]> {
  const { email, language } = user;
  if (!context.mailer || !email) return [];
  if (user.emailDeadAt) return [{ status: 'refused', reason: 'The address is dead' }];

  const compose = prepareEmail(content, await loadLetterhead(context, parishId));
  const mail = compose({ to: email, language });

  return [await context.mailer.send({ ...mail, subject: marks[language] + mail.subject })];
}

async function textTest(context: Context, { content, user }: Test): Promise<Outcome[]> {
  const { phone, language } = user;
  if (!context.smsSender || !phone || (await isStopped(context, phone))) return [];

  const body = marks[language] + composeText(content, language);

  return [await context.smsSender.send({ to: phone, body, purpose: 'message' })];
}
