import type { Context } from '../../context';

interface NewActivity {
  parishId: string;
  /** In the past tense, with its object: "published the bulletin". */
  action: string;
  /** The thing's title. */
  subject?: string;
  /** In place of a subject, when the action is about a person. */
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
