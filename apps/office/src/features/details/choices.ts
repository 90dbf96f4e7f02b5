import type { CalendarRegion } from '@parish/liturgy/vocabulary';

export const calendarChoices: { value: CalendarRegion; label: string }[] = [
  { value: 'us', label: 'United States, Ascension on Sunday' },
  { value: 'us-ascension-thursday', label: 'United States, Ascension on Thursday' },
  { value: 'general', label: 'General Roman Calendar' },
];

/** A browser may know the parish's present zone under another name, so that is always listed. */
export function timeZoneChoices(present: string) {
  const zones = new Set([present, ...Intl.supportedValuesOf('timeZone')]);

  return [...zones].sort().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
