import type { DeletionPreview } from '@parish/contract';
import type { Context } from '../../../context';
import { parishSummaryColumns } from '../../parishes/details/columns';
import { findChallengeByCode, type CodeProof } from '../codes/challenges';

export async function previewDeletion({ db }: Context, userId: string): Promise<DeletionPreview> {
  const parishes = await db
    .selectFrom('grants')
    .innerJoin('parishes', 'parishes.id', 'grants.parishId')
    .select(parishSummaryColumns)
    .where('grants.userId', '=', userId)
    .where('grants.role', '=', 'admin')
    .where(({ not, exists, selectFrom }) => {
      const otherAdmins = selectFrom('grants as other')
        .select('other.userId')
        .whereRef('other.parishId', '=', 'parishes.id')
        .where('other.role', '=', 'admin')
        .where('other.userId', '!=', userId);

      return not(exists(otherAdmins));
    })
    .orderBy('name')
    .orderBy('id')
    .execute();

  return { parishesLeftWithoutAdmin: parishes };
}

/** For the account of the address to which the code went. The code stays unspent. */
export async function previewDeletionByCode(
  context: Context,
  proof: CodeProof,
): Promise<DeletionPreview> {
  const challenge = await findChallengeByCode(context, { purpose: 'delete-account' }, proof);

  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where(challenge.kind, '=', challenge.address)
    .executeTakeFirst();

  return user ? previewDeletion(context, user.id) : { parishesLeftWithoutAdmin: [] };
}
