import { afterAll } from 'vitest';
import { startTestServer } from '../../support/test-server';

/** Wednesdays from 6 January 2027, 18:00 to 19:00. */
export const eveningMass = {
  title: 'Evening Mass',
  category: 'mass',
  start: '2027-01-06T18:00',
  end: '2027-01-06T19:00',
  rrule: 'FREQ=WEEKLY',
};

/** A test server for the rest of the file, with short ways to a parish and its events. */
export async function startEventsServer() {
  const server = await startTestServer();
  afterAll(server.stop);

  const { given, guest } = server;

  /** A parish, an editor's client, and ways to see its calendar as a guest does. */
  async function parishOffice(fields = {}) {
    const parish = await given.parish(fields);
    const { api } = await given.staff(parish, 'editor');

    async function occurrences(from = '2027-01-01', to = '2027-01-31') {
      return (await guest.listOccurrences({ parishIds: [parish.id], from, to })).occurrences;
    }

    /** Each occurrence, written like `01-13 18:00 cancelled`. */
    async function calendar(from, to) {
      return (await occurrences(from, to)).map(
        ({ start, cancelled }) =>
          `${start.slice(5, 10)} ${start.slice(11, 16)}${cancelled ? ' cancelled' : ''}`,
      );
    }

    return { parish, api, occurrences, calendar };
  }

  async function officeWithEveningMass(fields = {}) {
    const office = await parishOffice();
    const event = await given.event(office.parish, { ...eveningMass, ...fields });

    return { ...office, event, latest: () => office.api.getEvent(event.id) };
  }

  return { server, given, guest, parishOffice, officeWithEveningMass };
}
