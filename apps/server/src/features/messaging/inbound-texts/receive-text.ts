import { termsPath } from '@parish/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { inTransaction } from '../../../db/in-transaction';
import { findParishIdByShortName } from '../../parishes/details/short-names';
import { queueConfirmation } from '../../people/single-texts/confirmation';
import { isStopped, resumeTexting, stopTexting } from '../../people/single-texts/stopped-numbers';
import { askWhichToLeave, joinByText, leaveByText } from './keywords';
import { passOn } from './pass-on';
import { isConversation, isTwilioStopWord, readCommand } from './read-command';
import { findTexter, hint, listTextingParishIds, replyTo, type Texter } from './texter';
import { wording } from './wording';

export const InboundText = z.object({
  MessageSid: z.string().max(64).optional(),
  From: z.string(),
  Body: z.string().default(''),
  /** STOP, START or HELP, where Twilio has acted on the text and answered it. */
  OptOutType: z.string().optional(),
});
type InboundText = z.infer<typeof InboundText>;

/** Acts on a text once, and queues any reply. Its words are kept only until passed on. */
export async function receiveText(context: Context, text: InboundText): Promise<void> {
  const number = parsePhoneNumberFromString(text.From);
  if (!number) return;

  // A reply to another country may earn a fraudster money.
  const isServed = context.settings.SMS_COUNTRIES.some((country) => country === number.country);
  const isPlainStop = isTwilioStopWord(text.OptOutType ?? text.Body);
  if (!isServed && !isPlainStop) return;

  await inTransaction(context, async (transaction) => {
    await takeAdvisoryLock(transaction.db, `texts from ${number.number}`);
    if (await isRepeat(transaction, text)) return;

    if (isPlainStop) await stopTexting(transaction, number.number);
    else await obey(transaction, number.number, text);
  });
}

async function obey(transaction: Context, phone: string, { Body, OptOutType }: InboundText) {
  const { action, keyword, language } = readCommand(OptOutType ?? Body);
  const texter = await findTexter(transaction, phone, language);
  const parishId = await findParishIdByShortName(transaction.db, keyword);

  if (action === 'start' && (await isStopped(transaction, phone)))
    return resume(transaction, texter);

  // An operator may give Twilio more words for HELP. "Yes", which it takes for START, is an answer.
  const isAnswer = !parishId && OptOutType !== 'HELP' && isConversation(Body);
  if (isAnswer) return passOn(transaction, texter, Body);

  switch (action) {
    case 'join':
    case 'start':
      return parishId ? joinByText(transaction, texter, parishId) : hint(transaction, texter);
    case 'leave':
      return leave(transaction, texter, keyword ? parishId : await onlyParish(transaction, texter));
    case 'stop':
      // "Stop texting me" counts as a stop, though Twilio lets it pass.
      return parishId ? leaveByText(transaction, texter, parishId) : stop(transaction, texter);
    case 'help':
      if (!OptOutType) await help(transaction, texter);
  }
}

function leave(transaction: Context, texter: Texter, parishId: string | undefined) {
  if (!parishId) return askWhichToLeave(transaction, texter);

  return leaveByText(transaction, texter, parishId);
}

async function onlyParish(transaction: Context, texter: Texter): Promise<string | undefined> {
  const parishIds = await listTextingParishIds(transaction, texter);

  return parishIds.length === 1 ? parishIds[0] : undefined;
}

async function stop(transaction: Context, texter: Texter): Promise<void> {
  if (await isStopped(transaction, texter.phone)) return;

  await stopTexting(transaction, texter.phone);
  await replyTo(transaction, texter, wording[texter.language].stopped, 'farewell');
}

async function resume(transaction: Context, texter: Texter): Promise<void> {
  await resumeTexting(transaction, texter.phone);

  for (const parishId of await listTextingParishIds(transaction, texter)) {
    await queueConfirmation(transaction, texter.phone, parishId);
  }
}

function help(transaction: Context, texter: Texter): Promise<void> {
  const termsUrl = transaction.settings.PUBLIC_URL + termsPath;

  return replyTo(transaction, texter, wording[texter.language].help(termsUrl));
}

/** Records the text's id, and resolves to whether it was recorded before. */
async function isRepeat({ db, clock }: Context, { MessageSid }: InboundText): Promise<boolean> {
  if (!MessageSid) return false;

  const recorded = await db
    .insertInto('inboundTexts')
    .values({ id: MessageSid, receivedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  return recorded === undefined;
}

export async function forgetOldInboundTexts({ db, clock }: Context): Promise<void> {
  const aWeekAgo = minutesAgo(clock, 7 * 24 * 60);

  await db.deleteFrom('inboundTexts').where('receivedAt', '<=', aWeekAgo).execute();
}
