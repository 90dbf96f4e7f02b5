import type { Half, Meaning } from './meaning';

const sticky = (...parts: string[]) => new RegExp(parts.join(''), 'y');

const month =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|enero|febrero|marzo|abril|mayo|junio|julio|' +
  'agosto|septiembre|octubre|noviembre|diciembre)\\b';
const dayOfMonth = String.raw`\d{1,2}(?:st|nd|rd|th)?\b(?![:.]\d| ?[ap]\.? ?m\b)`;
const year = String.raw`(?:,? 20\d\d\b)?`;
const date: Meaning = { kind: 'doubt', doubt: 'date' };

/** What holds digits but is no time of day. */
const otherNumbers: [RegExp, Meaning][] = [
  [/(?:\(\d{3}\) ?|\d{3}[-. ])\d{3}[-. ]\d{4}\b|\d{3}-\d{4}\b/y, { kind: 'contact' }],
  [/(?:https?:\/\/|www\.)\S+|[\w.]{1,40}@[a-z][\w-]{0,40}\.[a-z]{2,}/y, { kind: 'contact' }],
  [
    /(?:1\/2|\d{1,2}(?:-\d\d)?)[ -]?(?:minutes?|minutos|mins?|(?<!24[ -]?)(?:hours?|hr|hora))\b/y,
    { kind: 'duration' },
  ],
  // The date from which a schedule holds does not make it a schedule for that date.
  [
    sticky(
      '(?:effective|starting|beginning|updated|revised|as of|since):? ',
      '(?:this )?(?:[a-z]{3,6}day,? )?',
      `(?:${month}\\.?(?: ${dayOfMonth})?${year}|\\d+/[\\d/]+)`,
    ),
    { kind: 'filler' },
  ],
  [sticky(month, String.raw`\.? `, dayOfMonth, year), date],
  [sticky(String.raw`\d{1,2}(?: de|(?:st|nd|rd|th) of) `, month), date],
  [/\d{1,2}\/\d{1,2}\/(?:20)?[2-9]\d\b|20\d\d-\d\d-\d\d|\d{1,2}-\d{1,2}-20\d\d/y, date],
  [/\d\dth of (?:the |each |every )?month/y, date],
  // "8/10 am" and "7/9/11" are lists of times.
  [/(?<!\/)(?:1[0-2]|0?\d)\/\d{1,2}\b(?![:./]\d| ?[ap]\.? ?m\b)/y, date],
];

const morning = String.raw`a\.? ?m\b|am|(?<! )a|de la manana|midnight|medianoche`;
const afternoon = String.raw`p\.? ?m\b|pm|p|de la tarde|de la noche`;
const noon = String.raw`(?<=12(?:[:.]\d\d)? ?)(?:\(noon\)|noon|nn?|m\.?d|m(?=\.(?! ?-))|(?:del )?medio ?dia)`;
const clockPattern = sticky(
  String.raw`(?<hour>\d{1,2})(?:(?<mark>: ?(?=\d\d(?!:))|[:.h]|;(?=00|15|30|45))?(?<minute>[0-5]\d)(?::00)?)?(?!\d)`,
  String.raw`(?: {0,2}(?:(?<am>${morning})|(?<pm>${afternoon}|${noon})|(?<hours>hrs?|hs?))(?![a-z]))?`,
);

/** The date, length of time or contact detail that starts at this place in a folded line. */
export function numberAt(folded: string, from: number) {
  for (const [pattern, meaning] of otherNumbers) {
    pattern.lastIndex = from;
    if (pattern.test(folded)) return { meaning, to: pattern.lastIndex };
  }

  return undefined;
}

export function clockAt(
  folded: string,
  from: number,
): { meaning: Meaning; to: number } | undefined {
  clockPattern.lastIndex = from;
  const written = clockPattern.exec(folded)?.groups;
  if (!written) return undefined;

  const hour = Number(written.hour);
  const minute = Number(written.minute ?? 0);
  const bare = !(written.mark ?? written.am ?? written.pm ?? written.hours);
  const isUsualNumber = written.minute ? hour < 20 && minute % 15 === 0 : hour >= 1 && hour <= 12;
  if (hour > 24 || (hour > 12 && written.am) || (bare && !isUsualNumber)) return undefined;

  const clock = { hour: hour % 12 || 12, minute, half: halfOf(hour, written) };
  return { meaning: { kind: 'clock', clock, bare }, to: clockPattern.lastIndex };
}

function halfOf(hour: number, written: Record<string, string | undefined>): Half | undefined {
  if (written.am || hour === 0 || hour === 24) return 'am';
  if (written.pm || hour > 12) return 'pm';

  // "08:00" is from a 24-hour clock, but some write "05:00" for the evening.
  return written.hour?.startsWith('0') && hour >= 6 ? 'am' : undefined;
}
