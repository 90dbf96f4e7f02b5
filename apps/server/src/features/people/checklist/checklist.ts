import type { Checklist, ChecklistAnswer } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';

const staffChangedDetails = sql<boolean>`exists (
  select from activity join grants on user_id = author_id and grants.parish_id = parishes.id
  where activity.parish_id = parishes.id and action = 'changed the parish’s details'
)`;

const hasBulletin = sql<boolean>`exists (
  select from bulletins where parish_id = parishes.id and published_at is not null
)`;

const hasColleague = sql<boolean>`(select count(*) > 1 from grants where parish_id = parishes.id)`;

/** A parish gets one checklist, however often its staff change. */
export async function startChecklist({ db }: Context, parishId: string): Promise<void> {
  await db
    .insertInto('checklists')
    .values({ parishId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getChecklist(context: Context, parishId: string): Promise<Checklist> {
  const facts = await context.db
    .selectFrom('parishes')
    .leftJoin('checklists', 'checklists.parishId', 'parishes.id')
    .select(['timesConfirmedAt', 'detailsChecked', 'linkShared', 'putAway'])
    .select(staffChangedDetails.as('staffChangedDetails'))
    .select([hasBulletin.as('hasBulletin'), hasColleague.as('hasColleague')])
    .where('id', '=', parishId)
    .executeTakeFirstOrThrow();

  const done = {
    times: facts.timesConfirmedAt !== null,
    details: facts.detailsChecked === true || facts.staffChangedDetails,
    bulletin: facts.hasBulletin,
    colleague: facts.hasColleague,
    link: facts.linkShared === true,
  };
  const wasOpen = facts.putAway === false;
  const isFinished = Object.values(done).every(Boolean);

  // Otherwise a colleague's leaving would bring a finished checklist back.
  if (wasOpen && isFinished) await answerChecklist(context, parishId, 'putAway');

  return { isOpen: wasOpen && !isFinished, done };
}

export async function answerChecklist(
  { db }: Context,
  parishId: string,
  answer: ChecklistAnswer,
): Promise<void> {
  await db.updateTable('checklists').set(answer, true).where('parishId', '=', parishId).execute();
}
