import { guessLanguage, languageWords, plainTitle, readClock } from '@parish/contract';

/** Its clock times are written like 17:30. */
export interface TypedTime {
  start: string;
  end?: string;
  title?: string;
  language?: string;
}

const clock = String.raw`(?:(?:12 ?)?(?:noon|midnight)|mediod[ií]a|medianoche|\d{1,2}(?:[:.]\d\d)?(?: ?[ap]\.? ?m\.?|[ap])?)`;
const entry = new RegExp(
  String.raw`^(${clock})(?: ?(?:-|–| to | a ) ?(${clock}))?(?:(?::| -| –)? (.+))?$`,
  'i',
);
const separator = new RegExp(String.raw`[,;\n]| (?:and|y|&) (?=${clock})`, 'i');
const anotherTime = /\d ?[ap]\.? ?m\b|\d:\d\d/i;
const namesItsHalf = /[a-z]|^(0\d|1[3-9]|2[0-3]):/i;
const lastWord = /(?:^| )\(?(?:(?:in|en) )?([^ ()]+)\)?$/i;

/** Reads a list such as "4pm Family Mass, 6pm Spanish, midnight". */
export function readTypedTimes(text: string) {
  const pieces = text.split(separator).map((piece) => piece.trim().replace(/\s+/g, ' '));
  const times: TypedTime[] = [];
  const unread: string[] = [];

  for (const piece of pieces.filter(Boolean)) {
    const time = readPiece(piece);

    if (time) times.push(time);
    else unread.push(piece);
  }

  return { times, unread };
}

export function hasUnreadTimes(text: string): boolean {
  return readTypedTimes(text).unread.length > 0;
}

function readPiece(piece: string): TypedTime | undefined {
  const [, from, to, words = ''] = entry.exec(piece) ?? [];
  if (!from || anotherTime.test(words)) return undefined;

  const end = to && readCertainClock(to);
  if (to && !end) return undefined;

  const start = readCertainClock(from) ?? (end && latestBefore(end, from));
  if (!start) return undefined;

  return { start, end, ...readWords(words) };
}

/** A bare "10" is not guessed at: on Christmas Eve it is as likely to be at night. */
function readCertainClock(text: string) {
  return namesItsHalf.test(text) ? readClock(plainTitle(text), false) : undefined;
}

/** "3-4pm" starts in the afternoon, and "11-1pm" in the morning. */
function latestBefore(end: string, hour: string) {
  const readings = [readClock(`${hour}pm`, false), readClock(`${hour}am`, false)];

  return readings.find((start) => start !== undefined && start < end);
}

/** A language at the end, as in "Family Mass in Spanish", is no part of the title. */
function readWords(words: string) {
  const last = plainTitle(lastWord.exec(words)?.[1] ?? '');
  const named = Object.entries(languageWords).find(([, names]) => names.split(', ').includes(last));
  const title = named ? words.replace(lastWord, '') : words;

  return { title: title || undefined, language: named?.[0] ?? guessLanguage(title) ?? undefined };
}
