import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import type { SingleTextKind } from '../../../db/tables';
import { hashAddress } from '../codes/address';

const minutesInADay = 24 * 60;

/** A confirmation for each of ten favorites, and as many replies. */
const textsPerNumber = 20;

/** Enough to mend a mistyped keyword. It soon ends an exchange with another automatic sender. */
const hintsPerNumber = 3;

export async function hasRoomFor(context: Context, phone: string, kind: SingleTextKind) {
  const toNumber = await listRecentTexts(context, phone);
  const hints = toNumber.filter((text) => text.kind === 'hint');

  if (toNumber.length >= textsPerNumber) return false;
  if (kind === 'hint' && hints.length >= hintsPerNumber) return false;

  // Carriers require a confirmation, so other people's replies must not crowd it out.
  return kind === 'confirmation' || hasRoomForReply(context);
}

async function hasRoomForReply(context: Context): Promise<boolean> {
  const replies = await countRows(selectRecent(context).where('kind', '!=', 'confirmation'));
  const hasRoom = replies < context.settings.SMS_REPLIES_PER_DAY;

  if (!hasRoom) context.log.warn('SMS_REPLIES_PER_DAY has been reached');
  return hasRoom;
}

export function listRecentTexts(context: Context, phone: string) {
  return selectRecent(context)
    .select('kind')
    .where('phoneHash', '=', hashAddress(context, phone))
    .execute();
}

export async function countText(context: Context, phone: string, kind: SingleTextKind) {
  await context.db
    .insertInto('singleTexts')
    .values({ phoneHash: hashAddress(context, phone), kind, queuedAt: context.clock.now() })
    .execute();
}

export async function forgetOldTextCounts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('singleTexts')
    .where('queuedAt', '<=', minutesAgo(clock, minutesInADay))
    .execute();
}

function selectRecent({ db, clock }: Context) {
  return db.selectFrom('singleTexts').where('queuedAt', '>', minutesAgo(clock, minutesInADay));
}
