import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { AddressKind } from '../../../db/tables';

/**
 * Gives each address a user, if it has none, for a first sign-in to claim. No user gets two, or
 * staff could enter their own number beside someone's email and sign in as them.
 */
export async function reserveUsers({ db, clock }: Context, kind: AddressKind, addresses: string[]) {
  const column = sql.ref(kind);

  // Neighbouring parishes share people, so rows are locked in sorted order to avoid a deadlock. The
  // update only takes the lock, which keeps a person from being erased before the next step.
  await sql`
    insert into users (${column}, has_signed_in, created_at)
    select address, false, ${clock.now()}
    from unnest(${[...new Set(addresses)]}::text[]) as address order by address
    on conflict (${column}) do update set has_signed_in = users.has_signed_in where false
  `.execute(db);
}
