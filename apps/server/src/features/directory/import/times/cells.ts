import { EventDate } from '@parish/contract';
import * as english from 'chrono-node/en';

/** "25/12/2027" shows that a file's "10/02/2027" is in February. */
export function showsDayFirst(text: string): boolean {
  return /^(1[3-9]|[23]\d)[/.-]\d/.test(text);
}

/** A date that lacks its year may be last year's, and gives nothing. */
export function readDate(text: string, hasDayFirst: boolean): string | undefined {
  if (EventDate.safeParse(text).success) return text;

  const start = (hasDayFirst ? english.GB : english.strict).parse(text)[0]?.start;
  if (!start?.isCertain('year') || !start.isCertain('day')) return undefined;

  const parts = [start.get('year'), start.get('month'), start.get('day')];
  return EventDate.safeParse(parts.map((part) => String(part).padStart(2, '0')).join('-')).data;
}
