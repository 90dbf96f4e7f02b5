import type { CalendarRegion } from '../vocabulary';

// The provinces of Boston, Hartford, New York, Omaha and Philadelphia.
const ascensionThursdayStates = ['CT', 'MA', 'ME', 'NE', 'NH', 'NY', 'PA', 'RI', 'VT'];

/** `state` is a US postal code, such as `NY`. */
export function calendarRegionOfState(state: string): CalendarRegion {
  const code = state.trim().toUpperCase();

  return ascensionThursdayStates.includes(code) ? 'us-ascension-thursday' : 'us';
}
