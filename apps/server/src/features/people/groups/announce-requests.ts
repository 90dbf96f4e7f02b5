import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { queueMail } from '../single-mail/queue-mail';
import { announcementWording } from './request-wording';

const minutesBetweenMails = { aboutAGroup: 4 * 60, aboutAPerson: 24 * 60 };

/** Tells staff and leaders of new requests. One that comes too soon waits for a later run. */
export async function announceRequests(context: Context): Promise<void> {
  const { db, clock } = context;

  const recentMails = db
    .selectFrom('groupChoices as announced')
    .select('announced.userId')
    .where('announced.groupId', '=', sql.ref<string>('groups.id'))
    .where('announced.requestAnnouncedAt', '>', minutesAgo(clock, minutesBetweenMails.aboutAGroup));

  const groups = await db
    .selectFrom('groups')
    .innerJoin('parishes', 'parishes.id', 'groups.parishId')
    .select(['groups.id', 'groups.parishId', 'groups.name as group', 'parishes.name as parish'])
    .where('groups.id', 'in', selectNewRequests(context).select('memberships.groupId'))
    .where('archived', '=', false)
    .where(({ not, exists }) => not(exists(recentMails)))
    .execute();

  for (const { id, parishId, ...names } of groups) {
    await inTransaction(context, async (transaction) => {
      await markAnnounced(transaction, id);

      const waiting = await countWaiting(transaction, id);
      if (waiting === 0) return;

      for (const deciderId of await listDeciderIds(transaction, parishId, id)) {
        await queueMail(transaction, deciderId, {
          wording: announcementWording(names, waiting),
          officePath: `/parishes/${parishId}/groups/${id}`,
          orText: true,
        });
      }
    });
  }
}

function selectNewRequests({ db, clock }: Context) {
  const longEnoughAgo = minutesAgo(clock, minutesBetweenMails.aboutAPerson);

  return db
    .selectFrom('memberships')
    .leftJoin('groupChoices', (join) =>
      join
        .onRef('groupChoices.userId', '=', 'memberships.userId')
        .onRef('groupChoices.groupId', '=', 'memberships.groupId'),
    )
    .where('status', '=', 'requested')
    .where((eb) => {
      const hasAskedAgain = eb('requestAnnouncedAt', '<', eb.ref('joinedAt'));

      return eb.or([
        eb('requestAnnouncedAt', 'is', null),
        hasAskedAgain.and('requestAnnouncedAt', '<=', longEnoughAgo),
      ]);
    });
}

async function markAnnounced(context: Context, groupId: string) {
  const requestAnnouncedAt = context.clock.now();
  const requests = selectNewRequests(context)
    .select(['memberships.userId', 'memberships.groupId'])
    .select(sql.val(requestAnnouncedAt).as('requestAnnouncedAt'))
    .where('memberships.groupId', '=', groupId);

  await context.db
    .insertInto('groupChoices')
    .columns(['userId', 'groupId', 'requestAnnouncedAt'])
    .expression(requests)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'groupId']).doUpdateSet({ requestAnnouncedAt }),
    )
    .execute();
}

function countWaiting({ db }: Context, groupId: string) {
  return countRows(
    db.selectFrom('memberships').where((eb) => eb.and({ groupId, status: 'requested' })),
  );
}

/** A number that was appointed but has never signed in may be a stranger's, so it gets no text. */
async function listDeciderIds({ db }: Context, parishId: string, groupId: string) {
  const staff = db.selectFrom('grants').select('userId').where('parishId', '=', parishId);
  const leaders = db.selectFrom('groupLeaders').select('userId').where('groupId', '=', groupId);

  const deciders = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', staff.union(leaders))
    .where((eb) => eb('email', 'is not', null).or('hasSignedIn', '=', true))
    .execute();

  return deciders.map(({ id }) => id);
}
