import type { FeedCheck } from '@parish/contract/office';
import pLimit from 'p-limit';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { isDatabaseTimeout } from '../../../db/timeout';
import { Refusal } from '../../../refusal';
import { changeSchedule } from '../events/change-schedule';
import { applyPlan } from './apply-plan';
import { fetchCalendar, findFeed, type StoredFeed } from './feeds';
import { planImport } from './plan-import';
import { tellStaffOnce } from './tell-staff';

const feedsAtOnce = 4;

/** Reads each feed that has not been tried for an hour, the longest waiting first. */
export async function refreshDueFeeds(context: Context): Promise<void> {
  const { db, clock, reportError } = context;
  const anHourAgo = minutesAgo(clock, 60);
  const due = await db
    .selectFrom('calendarFeeds')
    .select(['id', 'triedAt'])
    .where('triedAt', '<=', anHourAgo)
    .orderBy('triedAt')
    .execute();

  // A long run may overlap the next, so each feed is claimed just before it is read.
  async function claimAndRead({ id, triedAt }: Pick<StoredFeed, 'id' | 'triedAt'>) {
    const feed = await db
      .updateTable('calendarFeeds')
      .set({ triedAt: clock.now() })
      .where('id', '=', id)
      .where('triedAt', '<=', anHourAgo)
      .returningAll()
      .executeTakeFirst();
    if (!feed) return;

    try {
      await readFeed(context, feed);
    } catch (error) {
      if (!isBusy(error)) throw error;

      // It is due again in the next round.
      await db.updateTable('calendarFeeds').set({ triedAt }).where('id', '=', id).execute();
    }
  }

  const enqueue = pLimit(feedsAtOnce);
  await Promise.all(due.map((feed) => enqueue(() => claimAndRead(feed).catch(reportError))));
}

export async function refreshFeed(context: Context, id: string): Promise<FeedCheck> {
  return readFeed(context, await findFeed(context.db, id));
}

async function readFeed(context: Context, feed: StoredFeed): Promise<FeedCheck> {
  const { db, log } = context;

  try {
    await importFeed(context, feed);
    return { failure: null };
  } catch (error) {
    // The calendar is not at fault, and to record a failure would be to wait again.
    if (isDatabaseTimeout(error)) throw error;
    // Nor is it at fault when every reader is taken.
    if (isBusy(error)) throw error;

    const isTheirs = error instanceof Refusal;
    if (!isTheirs) context.reportError(error);

    const failure = isTheirs ? error.message : 'Something went wrong on our side.';
    log.warn({ feedId: feed.id, reason: failure }, 'a followed calendar could not be read');

    await db.updateTable('calendarFeeds').set({ failure }).where('id', '=', feed.id).execute();
    await tellStaffOnce(context, feed);
    return { failure };
  }
}

function isBusy(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'busy';
}

async function importFeed(context: Context, { id, parishId, url }: StoredFeed) {
  const calendar = await fetchCalendar(context, parishId, url);
  const destination = { parishId, feedId: id };

  await changeSchedule(context, parishId, async (inside) => {
    const stillFollowed = await inside.db
      .updateTable('calendarFeeds')
      .set({ name: calendar.name, readAt: inside.clock.now(), failure: null, staffTold: false })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (!stillFollowed) return;

    await applyPlan(inside, destination, await planImport(inside, destination, calendar));
  });
}
