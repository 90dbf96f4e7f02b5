import { minutesInDay } from '@parish/contract';
import { hashWithKey } from '../../../auth/tokens';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { hashAddress } from '../../people/codes/address';
import type { LastText } from './last-text';
import type { Texter } from './texter';

const answersPerDay = 5;

/** An automatic responder repeats itself, so ignoring a repeat ends an exchange with it. */
export async function countAnswer(
  context: Context,
  { phone }: Texter,
  last: LastText,
  words: string,
) {
  const { db, clock, settings } = context;
  const phoneHash = hashAddress(context, phone);
  const wordsHash = hashWithKey(settings.SECRET_KEY, JSON.stringify([phone, last, words]));

  const recent = await db
    .selectFrom('textAnswers')
    .select('wordsHash')
    .where('phoneHash', '=', phoneHash)
    .where('receivedAt', '>', minutesAgo(clock, minutesInDay))
    .execute();
  if (recent.some((answer) => answer.wordsHash === wordsHash)) return 'repeated';
  if (recent.length >= answersPerDay) return 'too many';

  await db
    .insertInto('textAnswers')
    .values({ phoneHash, wordsHash, receivedAt: clock.now() })
    .execute();
  return 'counted';
}

export async function forgetOldAnswers({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('textAnswers')
    .where('receivedAt', '<=', minutesAgo(clock, minutesInDay))
    .execute();
}
