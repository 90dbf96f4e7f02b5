import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../support/test-server';

/** A test server for the rest of the file, with a publisher, and no parishes as each test begins. */
export async function startPublishersDesk() {
  const server = await startTestServer();
  afterAll(server.stop);

  const { given, guest } = server;
  beforeEach(() => given.noParishes());

  const { api: publisher } = await given.publisher();

  /** One church, listed twice. */
  async function givenTwins() {
    return {
      kept: await given.parish({ name: 'St. Brendan' }),
      duplicate: await given.parish({ name: 'St. Brendan the Navigator' }),
    };
  }

  const merge = (duplicate, kept) => publisher.mergeParish(duplicate.id, kept.id);

  async function weekOf(...parishes) {
    const parishIds = parishes.map(({ id }) => id);
    const week = await guest.listOccurrences({ parishIds, from: '2027-01-10', to: '2027-01-16' });

    return week.occurrences;
  }

  return { server, given, guest, publisher, givenTwins, merge, weekOf };
}
