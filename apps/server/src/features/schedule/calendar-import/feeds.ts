import { randomUUID } from 'node:crypto';
import { calendarLimits, type CalendarReport, type Feed } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeSchedule } from '../events/change-schedule';
import { applyPlan } from './apply-plan';
import { type ImportOptions, readForParish } from './import-calendar';
import { planImport } from './plan-import';
import { reportOf } from './report-plan';
import { withdrawEvents } from './withdraw-events';

export type StoredFeed = Awaited<ReturnType<typeof findFeed>>;

export function findFeed(db: Database, id: string) {
  return db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This calendar is not followed'));
}

export async function listFeeds({ db }: Context, parishId: string): Promise<Feed[]> {
  return (await feedsOf(db, parishId)).map(({ id, url, name, readAt, failure }) => ({
    id,
    host: new URL(url).hostname,
    name,
    readAt: readAt.toISOString(),
    failure,
  }));
}

export async function fetchCalendar(
  context: Context,
  parishId: string,
  url: string,
  signal?: AbortSignal,
) {
  const fetched = await context.feedFetcher.fetch(url);
  if ('reason' in fetched) throw new Refusal('bad_input', fetched.reason);

  return readForParish(context, parishId, { source: Buffer.from(fetched.bytes), parishId, signal });
}

/** Reads the feed at once, so that a wrong address is refused. Following it twice changes nothing. */
export async function followFeed(
  context: Context,
  author: Author,
  parishId: string,
  url: string,
  options: ImportOptions,
  signal?: AbortSignal,
): Promise<CalendarReport> {
  const calendar = await fetchCalendar(context, parishId, url, signal);
  const { name } = calendar;

  if (options.dryRun) {
    const { destination } = await findDestination(context.db, parishId, url);

    return reportOf(await planImport(context, destination, calendar), options);
  }

  return changeSchedule(context, parishId, async (inside) => {
    const { db, clock } = inside;
    const { destination, isNew } = await findDestination(db, parishId, url);
    const plan = await planImport(inside, destination, calendar);

    if (isNew) {
      const now = clock.now();
      const feed = { id: destination.feedId, parishId, url, name, readAt: now, triedAt: now };

      await db.insertInto('calendarFeeds').values(feed).execute();
      await recordActivity(inside, author, {
        parishId,
        action: 'followed the calendar',
        subject: labelOf(feed),
      });
    }

    await applyPlan(inside, destination, plan);
    return reportOf(plan, options);
  });
}

async function findDestination(db: Database, parishId: string, url: string) {
  const feeds = await feedsOf(db, parishId);
  const followed = feeds.find((feed) => feed.url === url);

  if (!followed && feeds.length >= calendarLimits.feeds) {
    throw new Refusal('conflict', `A parish can follow ${calendarLimits.feeds} calendars at most`);
  }
  return { destination: { parishId, feedId: followed?.id ?? randomUUID() }, isNew: !followed };
}

/** Events that are not removed stay as if they had come from a file. Typed ones always stay. */
export async function unfollowFeed(
  context: Context,
  author: Author,
  id: string,
  removeEvents: boolean,
) {
  const feed = await findFeed(context.db, id);
  const { parishId } = feed;

  await changeSchedule(context, parishId, async (inside) => {
    const { db } = inside;
    const imported = await db
      .selectFrom('importedEvents')
      .select(['key', 'eventId', 'held', 'wasTyped'])
      .where('feedId', '=', id)
      .execute();
    const leaving = imported
      .filter(({ eventId, held, wasTyped }) => held || (removeEvents && eventId && !wasTyped))
      .map(({ key }) => key);

    await withdrawEvents(db, parishId, leaving);
    await db.deleteFrom('calendarFeeds').where('id', '=', id).execute();
    await recordActivity(inside, author, {
      parishId,
      action: 'stopped following the calendar',
      subject: labelOf(feed),
    });
  });
}

export function labelOf({ name, url }: Pick<StoredFeed, 'name' | 'url'>): string {
  return name ?? new URL(url).hostname;
}

function feedsOf(db: Database, parishId: string) {
  return db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('parishId', '=', parishId)
    .orderBy('name')
    .orderBy('id')
    .execute();
}
