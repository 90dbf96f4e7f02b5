import type { Context } from '../../../context';

interface NewActivity {
  parishId: string;
  /** In the past tense, with its object: "published the bulletin". */
  action: string;
  /** The thing's title. */
  subject?: string;
  /** Where the subject is someone's address: whose, so that it is deleted with their account. */
  personId?: string;
}

/** Call it within the change's own transaction. Its route names the author with `authored`. */
export async function recordActivity(
  { db, clock, authorId }: Context,
  activity: NewActivity,
): Promise<void> {
  await db
    .insertInto('activity')
    .values({ ...activity, authorId, at: clock.now() })
    .execute();
}
