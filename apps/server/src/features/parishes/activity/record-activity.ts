import type { Context } from '../../../context';

/** Who makes a change. Without a user, the activity log shows the parish's name. */
export interface Author {
  userId: string | null;
}

interface NewActivity {
  parishId: string;
  /** In the past tense, with its object: "published the bulletin". */
  action: string;
  /** The thing's title. */
  subject?: string;
  /**
   * If the subject is someone's address, their user id, so that it is deleted with their account.
   */
  personId?: string;
}

/** Call it within the change's own transaction. */
export async function recordActivity(
  { db, clock }: Context,
  author: Author,
  activity: NewActivity,
): Promise<void> {
  await db
    .insertInto('activity')
    .values({ ...activity, authorId: author.userId, at: clock.now() })
    .execute();
}
