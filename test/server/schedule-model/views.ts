// Reads each view as a parishioner gets it. A time is named like `2027-12-24 17:00 Mass 3`.
import ICAL from 'ical.js';
import type { TestServer } from '../../support/test-server';
import { addDays, datesFrom, firstDate, inSameWeek, lastDate, mondays, timezone } from './dates';

// Swedish writes a time like `2027-12-24 17:00`.
const parishClock = new Intl.DateTimeFormat('sv', {
  timeZone: timezone,
  dateStyle: 'short',
  timeStyle: 'short',
});

export async function readApi({ guest }: TestServer, parish) {
  const range = { parishIds: [parish.id], from: firstDate, to: lastDate };
  const { occurrences } = await guest.listOccurrences(range);

  return occurrences.flatMap(
    ({ cancelled, cancelledDates = [], unconfirmed, countsFor, ...event }) =>
      daysOf(event).map(({ date, name }) => ({
        name,
        status: statusFrom({ off: cancelled || cancelledDates.includes(date), unconfirmed }),
        countsFor,
        intention: event.intention,
      })),
  );
}

export async function readNearMe({ guest }: TestServer, { lat, lng }) {
  const found = [];

  // Each search begins at night, when the model has no Mass.
  for (let date = firstDate; date <= lastDate; date = addDays(date, 28)) {
    const query = { lat, lng, category: 'mass', after: `${date}T00:00:00-06:00`, days: 28 };
    found.push(...(await guest.findNearby({ ...query, limit: 200 })).occurrences);
  }

  return found.map((mass) => ({ name: daysOf(mass)[0].name, status: statusFrom(mass) }));
}

/** The page shows seven days, so it is read on each Monday. */
export async function readPage({ url, clock }: TestServer, parish) {
  const found = [];

  for (const monday of mondays) {
    clock.set(`${monday}T12:00:00Z`);
    const page = await (await fetch(`${url}/parishes/${parish.id}`)).text();

    for (const [, weekday, day] of page.matchAll(/<h3>(\w{3})\w*day, (.*?)<\/article>/gs)) {
      for (const [, time, entry] of day.matchAll(/<dt>(.*?)<\/dt>\s*<dd>(.*?)<\/dd>/gs)) {
        found.push(readEntry(inSameWeek(monday, weekday), time, entry));
      }
    }
  }

  return found;
}

export async function readFeed({ url }: TestServer, parish) {
  const feed = await (await fetch(`${url}/v1/parishes/${parish.id}/calendar.ics`)).text();

  return ICAL.Component.fromString(feed)
    .getAllSubcomponents('vevent')
    .flatMap((component) => {
      const { summary, startDate, endDate } = new ICAL.Event(component, { exceptions: [] });
      const [start, end] = [startDate, endDate].map((time) => parishClock.format(time.toJSDate()));
      const unconfirmed = component.getFirstPropertyValue('status') === 'TENTATIVE';

      return daysOf({ title: summary, start, end })
        .filter(({ date }) => date <= lastDate)
        .map(({ name }) => ({ name, status: statusFrom({ unconfirmed }) }));
    });
}

function readEntry(date: string, time: string, entry: string) {
  const [title] = entry.replace('<s>', '').split('<');
  const off = entry.includes('<s>');
  const unconfirmed = entry.includes('not confirmed');

  return {
    name: `${date} ${readHour(time)} ${title.trim()}`,
    status: statusFrom({ off, unconfirmed }),
  };
}

/** A festival's later days have words in place of an hour. */
function readHour(text: string): string {
  const [, hour, minute, half] = /^(?:<s>)?(\d+):(\d\d)\s([AP]M)/.exec(text) ?? [];
  if (!hour) return '00:00';

  return `${String((Number(hour) % 12) + (half === 'PM' ? 12 : 0)).padStart(2, '0')}:${minute}`;
}

/** The later days of a long event begin at 00:00. */
function daysOf({ title, start, end }) {
  const endsAtMidnight = end.slice(11, 16) === '00:00';
  const lastDay = addDays(end.slice(0, 10), endsAtMidnight ? -1 : 0);

  return datesFrom(start.slice(0, 10), lastDay).map((date, index) => ({
    date,
    name: `${date} ${index === 0 ? start.slice(11, 16) : '00:00'} ${title}`,
  }));
}

function statusFrom({ off = false, unconfirmed = false }) {
  if (off) return 'off';

  return unconfirmed ? 'unconfirmed' : 'on';
}
