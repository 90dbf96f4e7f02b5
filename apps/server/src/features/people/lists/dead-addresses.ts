// A dead email address gets only sign-in codes, until its owner proves it with one.
import type { Context } from '../../../context';
import type { EmailDeadCause } from '../../../db/tables';

/** A provider's report can be late or repeated, so one from before the last proof is ignored. */
export async function markEmailDead(
  { db, clock }: Context,
  email: string,
  cause: EmailDeadCause,
  happenedAt = clock.now(),
): Promise<void> {
  await db
    .updateTable('users')
    .set({ emailDeadAt: happenedAt, emailDeadCause: cause })
    .where('email', '=', email)
    .where('emailDeadAt', 'is', null)
    .where((eb) => eb('emailProvedAt', 'is', null).or('emailProvedAt', '<=', happenedAt))
    .execute();
}

/** The columns to set on a user who has just proved their email address. */
export function provedEmail({ clock }: Context) {
  return { emailProvedAt: clock.now(), emailDeadAt: null, emailDeadCause: null };
}
