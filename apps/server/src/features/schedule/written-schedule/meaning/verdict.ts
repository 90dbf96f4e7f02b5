import type { RegularTime, TimeCategory } from '@parish/contract';
import type { Clause } from '../clauses/clause';
import type { Line } from '../layout/line';
import type { Absence, Day, Phrase } from '../phrases/phrase';
import type { Clock } from '../words/meaning';
import type { Label } from './labels';
import type { Outline } from './outline';

/** A clause with all that surrounds it. */
export interface Setting {
  clause: Clause;
  outline: Outline;
  line: string;
  /** The times before and after it in its list. */
  earlier: Clock[];
  later: Clock[];
  /** Why its wording is not safe to read as a regular time. */
  caution: string | undefined;
}

export type Verdict =
  | { kind: 'times'; times: RegularTime[] }
  | { kind: 'note'; categories: TimeCategory[] }
  /** It is reported as unread, and takes its days away from times given elsewhere. */
  | { kind: 'absence'; absence: Absence; days: Day[]; reason: string }
  | { kind: 'unread'; reason: string };

export function unread(reason: string): Verdict {
  return { kind: 'unread', reason };
}

/** What was made of one part of a line. */
export interface Finding {
  line: Line;
  phrases: Phrase[];
  outline: Outline;
  verdict: Verdict | { kind: 'heading'; labels: Label[] };
}
