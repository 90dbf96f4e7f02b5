// An address is withdrawn when its account is deleted or gives it up. Only a keyed hash is kept.
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { hashAddress } from '../codes/address';

export async function withdrawAddress({ db }: Context, addressHash: string): Promise<void> {
  await db
    .insertInto('withdrawnAddresses')
    .values({ addressHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Nothing that staff see may depend on this, since it tells who once had an account. */
export async function findWithdrawn(context: Context, addresses: string[]) {
  if (addresses.length === 0) return new Set<string>();

  const byHash = new Map(addresses.map((address) => [hashAddress(context, address), address]));

  const rows = await context.db
    .selectFrom('withdrawnAddresses')
    .select('addressHash')
    .where('addressHash', '=', anyOf([...byHash.keys()]))
    .execute();

  return new Set(rows.map(({ addressHash }) => byHash.get(addressHash)));
}
