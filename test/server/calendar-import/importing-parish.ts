import { randomUUID } from 'node:crypto';
import { icalendar } from '../../support/icalendar';
import { startEventsServer } from '../events/parish-office';

/** A test server for the rest of the file, with parishes that import calendars. */
export async function startImportingServer() {
  const { server, given, parishOffice } = await startEventsServer();

  /** A parish on Chicago's clock, and ways to bring a calendar into it. */
  async function importingParish() {
    const office = await parishOffice({ timezone: 'America/Chicago' });
    const { api, parish } = office;
    const url = `https://calendar.invalid/private-${randomUUID()}/basic.ics`;

    return {
      ...office,
      url,
      importFile: (content, options) => api.importCalendar(parish.id, new Blob([content]), options),
      importEvents: (...events) => api.importCalendar(parish.id, new Blob([icalendar(...events)])),
      firstEvent: async () => api.getEvent((await office.occurrences())[0].eventId),
      held: async () => (await api.listHeldEvents(parish.id)).events,
      feeds: async () => (await api.listFeeds(parish.id)).feeds,

      follow(...events) {
        server.feeds.set(url, icalendar(...events));
        return api.followFeed(parish.id, { url });
      },

      /** The worker's next round, in which the address gives this content, or else an error. */
      async anHourLater(content) {
        server.feeds.set(url, content);
        server.clock.set(new Date(server.clock.now().getTime() + 61 * 60_000).toISOString());
        await server.worker.refreshFeeds();
      },
    };
  }

  async function parishFollowing(...events) {
    const office = await importingParish();
    await office.follow(...events);

    return office;
  }

  return { server, given, importingParish, parishFollowing };
}
