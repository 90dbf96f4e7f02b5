// An imported calendar may list a regular time again: date by date, in a series that groups its
// days in another way, or in an entry such as "No 8:00 Mass".
import { plainTitle } from '@parish/contract';
import { yieldsToTriduum } from './day-status';
import { detailsOf, type EventSlot } from './expand-events';
import { addsNothingTo, mayAgree } from './compare-words';

// Each is compared with each. No real parish starts more than this at one time.
const mostCompared = 20;

/** Keeps one of a regular time and its imported copies: one that is called off, or else the regular one. */
export function withoutCopies(found: EventSlot[]): EventSlot[] {
  if (!found.some(({ event }) => event.imported)) return found;

  const groups = Map.groupBy(found, ({ event, slot }) => `${event.parishId} ${slot.start.instant}`);
  const hidden = new Set([...groups.values()].flatMap(hiddenAmong));

  return found.filter((each) => !hidden.has(each));
}

function hiddenAmong(atOneTime: EventSlot[]): EventSlot[] {
  if (atOneTime.length === 1 || atOneTime.length > mostCompared) return [];

  const regulars = atOneTime.filter(({ event }) => event.rrule !== null);

  return regulars.flatMap((regular) => {
    const same = [regular, ...atOneTime.filter((other) => isCopy(other, regular))];

    // A time with no place cannot be both the Mass in the church and the one in the hall.
    const places = same.map(({ event, slot }) => detailsOf(event, slot).location);
    if (!places.every((one) => places.every((other) => mayAgree(one, other)))) return [];

    const shown = same.find(isCalledOff) ?? regular;

    return same.filter((each) => each !== shown);
  });
}

function isCopy(entry: EventSlot, regular: EventSlot): boolean {
  if (!entry.event.imported) return false;

  // What a calendar lists twice is two things, unless one only calls the other off.
  const isNotice = entry.event.rrule === null && isCalledOff(entry);
  if (regular.event.imported && !isNotice) return false;

  // Holy Thursday's Mass may be at the hour of a regular one, which is not said that day.
  if (yieldsToTriduum(regular) && !yieldsToTriduum(entry)) return false;

  return isSameThing(entry, regular);
}

/** A single entry with a title of its own, such as "Christmas Mass", may replace the regular one. */
function isSameThing(entry: EventSlot, regular: EventSlot): boolean {
  const theirs = detailsOf(entry.event, entry.slot);
  const ours = detailsOf(regular.event, regular.slot);

  const isSameWorship =
    theirs.category !== 'event' &&
    theirs.category === ours.category &&
    !theirs.occasion &&
    (theirs.rrule !== null || addsNothingTo(ours.title, theirs.title));

  return (
    (isSameWorship || plainTitle(theirs.title) === plainTitle(ours.title)) &&
    theirs.allDay === ours.allDay &&
    theirs.churchId === ours.churchId &&
    (theirs.language ?? ours.language ?? 'en') === (ours.language ?? 'en') &&
    mayAgree(theirs.location, ours.location)
  );
}

/** Not by a closed day, on which staff may have kept the regular time. */
function isCalledOff({ slot: { change, start } }: EventSlot): boolean {
  return change !== undefined && (change.cancelled || change.daysOff.includes(start.date));
}
