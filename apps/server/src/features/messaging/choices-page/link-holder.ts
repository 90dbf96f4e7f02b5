import { Id } from '@parish/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { isSameSignature } from '../../../auth/tokens';
import type { Context } from '../../../context';
import { currentUserId } from '../../people/accounts/fold-account';
import { signChoices } from '../../people/lists/choices-link';

export const ChoicesLink = z.object({ parishId: Id, userId: Id, signature: z.string() });

export type LinkHolder = NonNullable<Awaited<ReturnType<typeof findLinkHolder>>>;

/** Finds nobody for a link that was altered, or whose account is deleted or has lost the address. */
export async function findLinkHolder(context: Context, link: z.infer<typeof ChoicesLink>) {
  const userId = await currentUserId(context, link.userId);

  const holder = await context.db
    .selectFrom('users')
    .innerJoin('parishes', (join) => join.on('parishes.id', '=', link.parishId))
    .select(['users.id as userId', 'users.language', 'users.email', 'users.phone'])
    .select(['parishes.id as parishId', 'parishes.name as parishName'])
    .select([
      sql<boolean>`exists (select from devices where user_id = users.id)`.as('hasDevice'),
      sql<boolean>`exists (select from stopped_numbers where phone = users.phone)`.as('hasStopped'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!holder) return undefined;

  const address = [holder.email, holder.phone].find(
    (address) =>
      address &&
      isSameSignature(link.signature, signChoices(context.settings, { ...link, address })),
  );
  return address ? { ...holder, address, wasMailed: address === holder.email } : undefined;
}
