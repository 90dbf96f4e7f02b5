import type { Occurrence, Parish } from '@parish/contract';
import { addressOf, titleWithLanguage } from '@parish/presentation';
import ical, {
  escape,
  foldLines,
  ICalEvent,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { giveWay } from '../../../give-way';
import { getParish } from '../../parishes/details/get-parish';
import { feedOccurrences } from './feed-occurrences';
import { stretchesOf } from './stretches';

const secondsBetweenPolls = 60 * 60;

const unconfirmedNote = 'Usual time, not confirmed for this day.';

const lastLine = 'END:VCALENDAR';

// A calendar must have a component even when it has no event, and a zone is one that shows nothing.
const emptyCalendarZone = [
  'BEGIN:VTIMEZONE',
  'TZID:Etc/UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');

/**
 * Each occurrence is an event of its own, in UTC. Given rules, every calendar would expand them in
 * its own way, and would drop a time that daylight saving skips.
 */
export async function writeFeed(context: Context, parishId: string): Promise<Buffer> {
  const parish = await getParish(context, parishId);
  const occurrences = await feedOccurrences(context, parish);
  const revisions = await loadRevisions(context, occurrences);

  const calendar = ical({
    prodId: { company: 'Parish Community', product: 'Parish calendar', language: 'EN' },
    ttl: secondsBetweenPolls,
    // The library escapes an event's text, but not the calendar's name.
    name: escape(withoutControls(parish.name), false),
  });

  if (occurrences.length === 0) {
    calendar.timezone({ name: 'Etc/UTC', generator: () => emptyCalendarZone });
  }

  // The library would write all of a calendar's events without giving way.
  const pieces = [Buffer.from(calendar.toString().trimEnd().slice(0, -lastLine.length))];

  for (const occurrence of occurrences.flatMap((each) => stretchesOf(each, parish.timezone))) {
    const data = { ...toEvent(occurrence, parish), ...revisions.get(occurrence.eventId) };

    pieces.push(Buffer.from(foldLines(new ICalEvent(data, calendar).toString())));
    await giveWay();
  }

  return Buffer.concat([...pieces, Buffer.from(`${lastLine}\r\n`)]);
}

/** With these, a feed is the same to the byte until something in it changes. */
async function loadRevisions({ db }: Context, occurrences: Occurrence[]) {
  const eventIds = new Set(occurrences.map(({ eventId }) => eventId));
  const events = await db
    .selectFrom('events')
    .select(['id', 'updatedAt as stamp', 'version as sequence'])
    .where('id', '=', anyOf([...eventIds]))
    .execute();

  return new Map(events.map(({ id, ...revision }) => [id, revision]));
}

function toEvent(occurrence: Occurrence, parish: Parish): ICalEventData {
  const { eventId, originalStart, start, end, allDay, location, notes } = occurrence;
  const church = occurrence.church ?? parish;
  const place = [location, church.name, addressOf(church)].filter(Boolean).join(', ');
  const description = [occurrence.unconfirmed && unconfirmedNote, notes].filter(Boolean).join('\n');

  return {
    id: `${eventId}-${originalStart.replace(/[-:]/g, '')}`,
    allDay,
    start: new Date(allDay ? start.slice(0, 10) : start),
    end: new Date(allDay ? end.slice(0, 10) : end),
    summary: withoutControls(titleWithLanguage(occurrence, 'en')),
    location: withoutControls(place),
    description: description ? withoutControls(description) : null,
    status: occurrence.unconfirmed ? ICalEventStatus.TENTATIVE : null,
    // The parish's whole schedule must not mark a subscriber as busy.
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/** Text pasted from Word can hold control characters, which iCalendar forbids. */
function withoutControls(text: string): string {
  return text.replace(/(?![\t\r\n])\p{Control}/gu, ' ');
}
