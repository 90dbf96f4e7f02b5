import type { Claim } from '@parish/contract';
import { nameWithCity } from '@parish/presentation';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { queueMail } from '../../people/single-mail/queue-mail';
import { saveGrant } from '../../people/staff/grants';
import { toClaim } from './own-claims';
import { wording } from './wording';

const daysKeptOnceDecided = 90;

/** A claim is decided once. Repeating the decision changes nothing and tells nobody. */
export async function decideClaim(
  context: Context,
  author: Author,
  id: string,
  status: 'approved' | 'declined',
): Promise<Claim> {
  const { parishId } = await findClaim(context, id);

  return changeParish(context, parishId, async (transaction) => {
    // A colleague may have decided it while this waited for the parish's lock.
    const claim = await findClaim(transaction, id);
    if (claim.status === status) return toClaim(claim);
    if (claim.status !== 'waiting') {
      throw new Refusal('conflict', `This claim was already ${claim.status}`);
    }

    await transaction.db
      .updateTable('claims')
      .set({ status, decidedAt: context.clock.now() })
      .where('id', '=', id)
      .execute();

    if (status === 'approved') await makeAdmin(transaction, author, parishId, claim.userId);

    await queueMail(transaction, claim.userId, {
      wording: wording[status](nameWithCity(await getParish(transaction, parishId))),
      officePath: status === 'approved' ? `/parishes/${parishId}` : '/',
      orText: true,
    });

    return toClaim({ ...claim, status });
  });
}

export async function forgetOldClaims({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('claims')
    .where('decidedAt', '<=', minutesAgo(clock, daysKeptOnceDecided * 24 * 60))
    .execute();
}

function findClaim({ db }: Context, id: string) {
  return db
    .selectFrom('claims')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No claim has this id'));
}

async function makeAdmin(transaction: Context, author: Author, parishId: string, userId: string) {
  const { email } = await transaction.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  await saveGrant(transaction, author, {
    parishId,
    userId,
    role: 'admin',
    // Colleagues see a private number only when its owner has no email address.
    addressKind: email ? 'email' : 'phone',
    appointedByPublisher: true,
  });
}
