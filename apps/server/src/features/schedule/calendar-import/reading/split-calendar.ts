import { isUtf8 } from 'node:buffer';
import { calendarLimits } from '@parish/contract/office';
import { Refusal } from '../../../../refusal';

export interface Section {
  /** The line of the file at which it begins, from 1. */
  row: number;
  /** Unfolded, from its BEGIN to its END. */
  lines: string[];
}

const advice = 'Export the calendar again as an iCalendar (.ics) file.';

/** The parser keeps no line numbers and stops at its first fault, so it is given one event at a time. */
export function splitCalendar(bytes: Uint8Array) {
  const text = decode(bytes);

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

  const header = (name: string) =>
    new RegExp(`^${name}(?:;[^:\\n]*)?:(\\P{Cc}{1,100})`, 'imu')
      .exec(text)?.[1]
      ?.replaceAll('\\', '')
      .trim() || null;
  const lines = text.split(/\r\n|\r|\n/);

  return {
    name: header('X-WR-CALNAME'),
    tzid: header('X-WR-TIMEZONE'),
    events: sectionsOf(lines, 'VEVENT'),
    zones: sectionsOf(lines, 'VTIMEZONE'),
  };
}

/** Bytes that are not UTF-8 become U+FFFD. In titles they mean a file in another encoding. */
function decode(bytes: Uint8Array): string {
  // A line may be folded between the bytes of one letter, so such a fold is moved behind it.
  const refolded = Buffer.from(bytes)
    .toString('latin1')
    .replace(/((?:\r?\n|\r)[ \t])([\x80-\xbf]+)/g, '$2$1');
  const whole = Buffer.from(refolded, 'latin1');
  const text = new TextDecoder().decode(whole);

  if (!isUtf8(whole) && (!/BEGIN:VCALENDAR/i.test(text) || /^SUMMARY.*\uFFFD/im.test(text))) {
    throw new Refusal('bad_input', `This is not a calendar in UTF-8 text. ${advice}`);
  }
  return text;
}

function sectionsOf(lines: string[], name: string): Section[] {
  const [begin, end] = [`BEGIN:${name}`, `END:${name}`];
  const sections: Section[] = [];
  let open: Section | undefined;

  for (const [index, line] of lines.entries()) {
    const marker = line.trimEnd().toUpperCase();

    if (marker === begin) {
      open = { row: index + 1, lines: [begin] };
      sections.push(open);
    } else if (open && marker !== '') {
      // A space before a fold is part of the value.
      const text = isContinuation(lines[index + 1] ?? '') ? line : line.trimEnd();

      open.lines.push(isContinuation(line) ? `${open.lines.pop()}${text.slice(1)}` : text);
      if (marker === end) open = undefined;
    }
  }

  return sections;
}

const isContinuation = (line: string) => /^[ \t]+\S/.test(line);
