import { startImportingServer } from '../calendar-import/importing-parish';
import { eveningMass } from '../events/parish-office';

export const rose = '† Rose Delaney';
export const wednesday = '2027-01-20T18:00';

/** A test server for the rest of the file, with parishes that take intentions. */
export async function startIntentionsServer() {
  const { server, given, importingParish } = await startImportingServer();

  async function parishOffice() {
    const office = await importingParish();
    const { api, parish, occurrences } = office;

    return {
      ...office,
      waiting: async () => (await api.listWaitingIntentions(parish.id)).intentions,

      async book(start: string, text = rose) {
        const day = await occurrences(start.slice(0, 10), start.slice(0, 10));
        const mass = day.find((each) => each.start.startsWith(start));

        return api.saveIntention(mass.eventId, mass.originalStart, { text });
      },

      /** The intention of each Mass that takes place, by its start. */
      async booked() {
        const year = await occurrences('2027-01-01', '2027-12-31');
        const masses = year.filter(({ intention, cancelled }) => intention && !cancelled);

        return Object.fromEntries(masses.map((mass) => [mass.start.slice(0, 16), mass.intention]));
      },
    };
  }

  /** Wednesdays at 18:00, of which 20 January is offered for Rose. */
  async function bookedParish(fields = {}) {
    const office = await parishOffice();
    const event = await given.event(office.parish, { ...eveningMass, ...fields });
    await office.book(wednesday);

    return {
      ...office,
      event,
      editDate: (edit) => office.api.editOccurrence(event.id, wednesday, edit),
      editSeries: async (edit) =>
        office.api.editEvent(event.id, { ...(await office.api.getEvent(event.id)), ...edit }),
    };
  }

  return { server, given, parishOffice, bookedParish };
}

export const halfHourAt = (start: string) => ({ start, end: start.replace(/:00$/, ':30') });
