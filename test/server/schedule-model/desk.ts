// What a secretary does at her desk, as the requests that the editors send.
import { randomUUID } from 'node:crypto';
import { loadEditable } from '@parish/editing';
import { icalendar } from '../../support/icalendar';
import { byDay, inSameWeek, weekdayOf } from './dates';
import { dateOf, type FileEvent, nameOf, type Time, titleOf } from './model';

export function deskOf(api, parishId: string) {
  async function find(time: Time) {
    const [from, to] = [dateOf(time), dateOf(time)];
    const { occurrences } = await api.listOccurrences({ parishIds: [parishId], from, to });

    const found = occurrences.find((occurrence) => isOccurrenceOf(time, occurrence));
    if (!found) throw new Error(`The calendar lacks ${nameOf(time)}.`);

    return found;
  }

  async function openEditor(time: Time, scope) {
    const { eventId: id, originalStart } = await find(time);

    return { id, originalStart, form: await loadEditable(api, { scope, id, originalStart }) };
  }

  return {
    add({ kind, title, date, hour }: Time, fields = {}) {
      const event = { title, category: categories[kind], ...anHourFrom(date, hour) };

      return api.createEvent(parishId, { ...event, ...fields });
    },

    async editDate(time: Time, fields) {
      const { id, originalStart, form } = await openEditor(time, 'one');

      await api.editOccurrence(id, originalStart, { ...form, ...fields, cancelled: false });
    },

    async setCancelled(time: Time, cancelled: boolean) {
      const { eventId, originalStart } = await find(time);

      await api.editOccurrence(eventId, originalStart, { cancelled });
    },

    async book(time: Time, text: string) {
      const { eventId, originalStart } = await find(time);

      await api.saveIntention(eventId, originalStart, { text });
    },

    waitingIntentions: async () => (await api.listWaitingIntentions(parishId)).intentions,

    async editSeries(time: Time, scope, changes) {
      const { id, originalStart, form } = await openEditor(time, scope);

      if (scope === 'all') await api.editEvent(id, filledIn(form, changes));
      else await api.editFollowing(id, originalStart, filledIn(form, changes));
    },

    async delete(time: Time, scope) {
      const { id, originalStart, form } = await openEditor(time, scope);

      if (scope === 'all') await api.deleteEvent(id, form.version);
      else await api.deleteFollowing(id, originalStart, form.version);
    },

    /** Every box that is not among `ticks` is saved as the sheet showed it. */
    async saveSheet(date: string, { closedDates, ticks = [], added = [] }) {
      const sheet = await api.getDaySheet(parishId, date);
      for (const { time, answer } of ticks) Object.assign(rowOf(time, sheet), answer);

      await api.saveDaySheet(parishId, date, {
        version: sheet.version,
        closedDates,
        times: sheet.times.map((row) => ({ ...row.occurrence, ...row })),
        added: [...sheet.added, ...added.map(newRow)],
      });
    },

    importFile: (events: FileEvent[]) =>
      api.importCalendar(parishId, new Blob([icalendar(...events.map(propertiesOf))])),
  };
}

export type Desk = ReturnType<typeof deskOf>;

export function anHourFrom(date: string, hour: string) {
  const nextHour = String(Number.parseInt(hour) + 1).padStart(2, '0');

  return { start: `${date}T${hour}`, end: `${date}T${nextHour}${hour.slice(2)}` };
}

const categories = { mass: 'mass', confession: 'confession', funeral: 'mass', festival: 'event' };

function isOccurrenceOf(time: Time, { title, originalStart }) {
  return title === titleOf(time) && (!time.series || originalStart.startsWith(time.date));
}

function filledIn(form, { weekday, hour, ...fields }) {
  const [date, shownHour] = form.start.split('T');

  return {
    ...form,
    ...fields,
    ...anHourFrom(weekday ? inSameWeek(date, weekday) : date, hour ?? shownHour),
    rrule: weekday ? form.rrule.replace(/BYDAY=\w+/, byDay([weekday])) : form.rrule,
  };
}

function rowOf(time: Time, { times, added }) {
  const row =
    times.find(
      ({ date, occurrence }) => date === dateOf(time) && isOccurrenceOf(time, occurrence),
    ) ?? added.find(({ title }) => title === titleOf(time));
  if (!row) throw new Error(`The sheet lacks ${nameOf(time)}.`);

  return row;
}

function newRow({ title, date, hour, answer }: Time) {
  const mass = { title, category: 'mass', churchId: null, language: null, passionLiturgy: false };

  return { id: randomUUID(), ...mass, ...anHourFrom(date, hour), ...answer };
}

function propertiesOf({ title, date, hour, removedDates }: FileEvent, index: number) {
  const written = (day: string) => `${day}T${hour}00`.replaceAll(/[-:]/g, '');

  return {
    UID: `event-${index}`,
    SUMMARY: title,
    DTSTART: written(date),
    DURATION: 'PT1H',
    RRULE: `FREQ=WEEKLY;${byDay([weekdayOf(date)])}`,
    EXDATE: removedDates.length > 0 ? removedDates.map(written).join(',') : undefined,
  };
}
