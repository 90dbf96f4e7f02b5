import type { Context } from '../../../context';

/** The id of the account with this email. If there is none, one is made for a first sign-in to claim. */
export async function reserveAccount({ db, clock }: Context, email: string): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, hasSignedIn: false, createdAt: clock.now() })
    // "Do nothing" would return no row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
