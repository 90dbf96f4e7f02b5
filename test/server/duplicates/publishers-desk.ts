import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../support/test-server';

export const server = await startTestServer();
afterAll(server.stop);

export const { given, guest } = server;
beforeEach(() => given.noParishes());

export const { api: publisher } = await given.publisher();

/** One church, listed twice. */
export async function givenTwins() {
  return {
    kept: await given.parish({ name: 'St. Brendan' }),
    duplicate: await given.parish({ name: 'St. Brendan the Navigator' }),
  };
}

export const merge = (duplicate, kept) => publisher.mergeParish(duplicate.id, kept.id);

export async function weekOf(...parishes) {
  const parishIds = parishes.map(({ id }) => id);
  const week = await guest.listOccurrences({ parishIds, from: '2027-01-10', to: '2027-01-16' });

  return week.occurrences;
}
