import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { getParish } from '../../parishes/details/get-parish';
import { getShortName } from '../../parishes/details/short-names';
import { listSmsSubscriptions } from '../../people/accounts/sms-consents';
import { chooseChannels } from '../../people/choices/choose-channels';
import { joinParish } from '../../people/choices/join-parish';
import { hasRoomFor, listRecentTexts } from '../../people/single-texts/text-limits';
import { listTextingParishIds, replyTo, type Texter } from './texter';
import { wording } from './wording';

/** As many as fit in two segments. */
const keywordsInReply = 5;

/** A number that has sent STOP joins too, but hears nothing until it sends START. */
export async function joinByText(transaction: Context, texter: Texter, parishId: string) {
  const { phone, language } = texter;

  // Nobody is shown to a parish unless we can tell them so.
  if (!(await hasRoomFor(transaction, phone, 'confirmation'))) return;

  const parish = await getParish(transaction, parishId);
  const userId = parish.hasStaff && !parish.closedAt && (await join(transaction, texter, parishId));
  if (!userId) return replyTo(transaction, texter, wording[language].notJoinable(parish.name));

  const before = await listRecentTexts(transaction, phone);
  await chooseChannels(transaction, userId, { parishId, groupId: null }, { sms: true });
  const after = await listRecentTexts(transaction, phone);

  const wasConfirmed = after.length > before.length;
  if (!wasConfirmed) await replyTo(transaction, texter, wording[language].joined(parish.name));
}

/** Resolves to their user id, or to nothing if the parish's list is full. */
async function join(transaction: Context, { phone, language }: Texter, parishId: string) {
  const newcomer = { kind: 'phone', address: phone, name: '', language, source: 'text' } as const;

  try {
    return await joinParish(transaction, parishId, newcomer);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'too_large') return undefined;
    throw error;
  }
}

/** Ends the texts of the parish and its groups. Their email, favorites and groups stay. */
export async function leaveByText(transaction: Context, texter: Texter, parishId: string) {
  if (texter.userId) await turnTextsOff(transaction, texter.userId, parishId);

  const { name } = await getParish(transaction, parishId);
  const keyword = await keywordOf(transaction, parishId);

  await replyTo(transaction, texter, wording[texter.language].left(name, keyword));
}

/** For a LEAVE that names no parish that we know. */
export async function askWhichToLeave(transaction: Context, texter: Texter): Promise<void> {
  const words = wording[texter.language];
  const parishIds = await listTextingParishIds(transaction, texter);
  if (parishIds.length === 0) return replyTo(transaction, texter, words.nothingToLeave);

  const keywords = [];
  for (const parishId of parishIds.slice(0, keywordsInReply)) {
    keywords.push(await keywordOf(transaction, parishId));
  }
  await replyTo(transaction, texter, words.whichToLeave(keywords.sort()));
}

async function turnTextsOff(transaction: Context, userId: string, parishId: string) {
  for (const list of await listSmsSubscriptions(transaction, userId)) {
    if (list.parishId === parishId) await chooseChannels(transaction, userId, list, { sms: false });
  }
}

async function keywordOf({ db }: Context, parishId: string): Promise<string> {
  return (await getShortName(db, parishId)).toUpperCase();
}
