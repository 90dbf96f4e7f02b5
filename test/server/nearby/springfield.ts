import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../support/test-server';

/** Where `given.parish()` stands. The clock there shows 9:00 on Thursday 7 January 2027. */
export const springfield = { lat: 39.77, lng: -89.68 };

/** A test server for the rest of the file, with no parishes as each test begins. */
export async function startNearbyServer() {
  const server = await startTestServer();
  afterAll(server.stop);

  const { given, guest } = server;
  beforeEach(() => given.noParishes());

  async function nearby(query = {}) {
    return (await guest.findNearby({ ...springfield, ...query })).occurrences;
  }

  /** Each start on its parish's clock, written like `01-10 09:00`. */
  async function startsNearby(query = {}) {
    return (await nearby(query)).map(({ start }) => `${start.slice(5, 10)} ${start.slice(11, 16)}`);
  }

  async function givenMasses(parish, starts: string[]) {
    for (const start of starts) await given.event(parish, { start });
  }

  return { server, given, guest, nearby, startsNearby, givenMasses };
}
