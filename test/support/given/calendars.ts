import { randomUUID } from 'node:crypto';
import type { Context } from '@parish/server/context';

export function calendarBuilders({ db, clock }: Context) {
  return {
    feed: (parish: { id: string }) =>
      db
        .insertInto('calendarFeeds')
        .values({
          id: randomUUID(),
          parishId: parish.id,
          url: 'https://calendar.invalid/basic.ics',
          readAt: clock.now(),
          triedAt: clock.now(),
        })
        .returning('id')
        .executeTakeFirstOrThrow(),

    declinedEvent: (parish: { id: string }) =>
      db
        .insertInto('importedEvents')
        .values({ parishId: parish.id, key: randomUUID(), held: false })
        .returning('id')
        .executeTakeFirstOrThrow(),
  };
}
