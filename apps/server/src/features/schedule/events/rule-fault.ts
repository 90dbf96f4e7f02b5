import { partsOfRule } from '@parish/contract';
import { countedStarts, nextStarts, type Series } from './recurrence';

interface RuleFault {
  code: 'bad_input' | 'never_occurs';
  /** The rest of a sentence that begins with the rule. */
  words: string;
}

/** Why a series cannot be stored, though its rule is well formed. */
export function faultOfRule(series: Series): RuleFault | undefined {
  const clash = series.rrule && clashOfParts(series.rrule);
  if (clash) return { code: 'bad_input', words: clash };

  // A COUNT would be used up by the dates that are out of season.
  if (series.season && series.rrule?.includes('COUNT=')) {
    return { code: 'bad_input', words: 'must stop on a date, or never, to have a season' };
  }

  try {
    if (nextStarts(series, series.localStart, 1).length === 0) {
      return { code: 'never_occurs', words: 'gives no date in its first five years' };
    }
    countedStarts(series);
    return undefined;
  } catch {
    // The library gave up, as it would at every read of the parish's calendar.
    return { code: 'bad_input', words: 'has dates too far apart to be worked out' };
  }
}

/**
 * The library can take seconds over these. RFC 5545 forbids the first three, and an hour has only
 * one start for BYSETPOS to choose from. The `Rule` schema allows them, since it reads stored rules.
 */
function clashOfParts(rrule: string): string | undefined {
  const parts = partsOfRule(rrule);
  const isYearly = parts.get('FREQ') === 'YEARLY';
  const isHourly = parts.get('FREQ') === 'HOURLY';

  if (parts.has('BYWEEKNO') && !isYearly) return 'must be yearly to have BYWEEKNO';
  if (parts.has('BYWEEKNO') && /\d/.test(parts.get('BYDAY') ?? '')) {
    return 'must not number both its weeks and its weekdays';
  }
  if (parts.has('BYYEARDAY') && !isYearly && !isHourly) {
    return 'must be yearly or hourly to have BYYEARDAY';
  }
  if (parts.has('BYSETPOS') && isHourly) return 'must not be hourly and have BYSETPOS';

  return undefined;
}
