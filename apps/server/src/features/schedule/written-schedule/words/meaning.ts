import type { TimeCategory, Weekday, WeekOfMonth } from '@parish/contract';

export type Half = 'am' | 'pm';

/** A time of day as it was written. */
export interface Clock {
  hour: number;
  minute: number;
  half: Half | undefined;
}

/** What shows that a time is not a plain weekly one. Each is a key of `reasons`. */
export type Doubt = 'holyDay' | 'feast' | 'season' | 'date' | 'irregular' | 'notHeld';

type Punctuation = 'and' | 'to' | 'colon' | 'stop' | 'gap' | 'open' | 'close';
type Grammar = 'filler' | 'at' | 'then' | 'with' | 'except' | 'no' | 'relative' | 'until';
type Topic =
  'vigil' | 'allYear' | 'stream' | 'monthly' | 'arrangement' | 'duration' | 'contact' | 'link';
type Name = 'patron' | 'building';

/** What a word, a number or a sign means in a schedule. An unknown one is a `word`. */
export type Meaning =
  /** A `bare` clock is a number alone, which may turn out not to be a time. */
  | { kind: 'clock'; clock: Clock; bare: boolean }
  /** A `short` day, such as "W", is a day only beside another day or a time. */
  | { kind: 'day'; weekdays: Weekday[]; short: boolean }
  /** "Daily" or "weekend", which gives way to any days that are named. */
  | { kind: 'dayGroup'; weekdays: Weekday[] }
  | { kind: 'ordinal'; week: WeekOfMonth }
  | { kind: 'category'; category: TimeCategory }
  /** Something else that a parish lists. A "funeral Mass" is no regular Mass: it `overrules`. */
  | { kind: 'activity'; reason: string; overrules: boolean }
  /** The code is null for "bilingual". */
  | { kind: 'language'; code: string | null }
  | { kind: 'half'; half: Half }
  | { kind: 'doubt'; doubt: Doubt }
  /** A style is a kind of Mass, such as "contemporary". */
  | { kind: 'word'; isStyle?: boolean }
  | { kind: Punctuation | Grammar | Topic | Name };

/** Where something stands in its line. */
export interface Span {
  from: number;
  to: number;
}

export type Token = Meaning & Span & { text: string };

/** Terms in lower case without accents, with commas between them, and what they all mean. */
export type Terms = [terms: string, meaning: Meaning];
