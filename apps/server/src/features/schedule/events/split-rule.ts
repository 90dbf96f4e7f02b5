import { addMinutes, partsOfRule, ruleOfParts } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { asRuleTime, countedStarts, nextStarts, startsOn, type Series } from './recurrence';

/** The rule for the occurrences before this one, or undefined when there are none. */
export function ruleBefore(series: Series, originalStart: string): string | undefined {
  const [firstStart] = nextStarts(series, series.localStart, 1);
  if (series.rrule === null || !firstStart || firstStart >= originalStart) return undefined;

  // A whole date stays right if the earlier part's time of day is changed afterwards.
  const date = originalStart.slice(0, 10);
  const isFirstOfDay = startsOn(series, date).every((start) => start >= originalStart);
  const until = isFirstOfDay
    ? addDays(date, -1).replaceAll('-', '')
    : asRuleTime(addMinutes(originalStart, -1));

  const parts = partsOfRule(series.rrule);
  parts.delete('COUNT');

  return ruleOfParts(parts.set('UNTIL', until));
}

/** The rule for this occurrence and those after it, in a series that starts with this one. */
export function ruleFrom(series: Series, originalStart: string): string | null {
  const left = countedStarts(series)?.filter((start) => start >= originalStart);
  if (series.rrule === null || !left) return series.rrule;

  return ruleOfParts(partsOfRule(series.rrule).set('COUNT', String(left.length)));
}
