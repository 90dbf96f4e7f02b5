import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';

/** A contact's address is its email, or else its mobile number. */
export function selectByAddress(db: Database, parishId: string, addresses: string[]) {
  return db
    .selectFrom('contacts')
    .select(['id', sql<string>`coalesce(email, phone)`.as('address')])
    .where('parishId', '=', parishId)
    .where((eb) =>
      eb.or([
        eb('email', '=', anyOf(addresses)),
        eb('email', 'is', null).and('phone', '=', anyOf(addresses)),
      ]),
    );
}
