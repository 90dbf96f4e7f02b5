import { calendarLimits } from '@parish/contract/office';
import { decodeText } from '../../../../files/decode-text';
import { Refusal } from '../../../../refusal';

export interface Section {
  /** The line of the file at which it begins, from 1. */
  row: number;
  text: string;
}

const advice = 'Export the calendar again as an iCalendar (.ics) file.';

/** The parser keeps no line numbers and stops at its first fault, so it is given one event at a time. */
export function splitCalendar(bytes: Uint8Array) {
  const text = decodeText(bytes, `This is not a calendar in UTF-8 text. ${advice}`);

  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new Refusal('bad_input', `This is not a calendar. ${advice}`);
  }
  if (!/^END:VCALENDAR/im.test(text)) {
    throw new Refusal('bad_input', `The calendar is cut off before its end. ${advice}`);
  }

  const eventCount = text.match(/^BEGIN:VEVENT/gim)?.length ?? 0;
  if (eventCount > calendarLimits.events) {
    const most = calendarLimits.events.toLocaleString('en-US');
    throw new Refusal('too_large', `A calendar can have ${most} events at most.`);
  }

  const name =
    /^X-WR-CALNAME:(\P{Cc}{1,100})/imu.exec(text)?.[1]?.replaceAll('\\', '').trim() || null;
  const lines = text.split(/\r\n|\r|\n/);

  return { name, events: sectionsOf(lines, 'VEVENT'), zones: sectionsOf(lines, 'VTIMEZONE') };
}

function sectionsOf(lines: string[], name: string): Section[] {
  const [begin, end] = [`BEGIN:${name}`, `END:${name}`];
  const sections: Section[] = [];
  let open: Section | undefined;

  for (const [index, line] of lines.entries()) {
    const marker = line.trimEnd().toUpperCase();

    if (marker === begin) {
      open = { row: index + 1, text: begin };
      sections.push(open);
    } else if (open && marker !== '') {
      // A space before a fold is part of the value.
      const isFolded = /^[ \t]+\S/.test(lines[index + 1] ?? '');

      open.text += `\r\n${isFolded ? line : line.trimEnd()}`;
      if (marker === end) open = undefined;
    }
  }

  return sections;
}
