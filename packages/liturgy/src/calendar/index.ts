export { anticipatedMass } from './anticipated-mass';
export { calendarDay } from './calendar-day';
export { calendarRange } from './calendar-file';
export { celebrationTitle } from './every-celebration';
export { isHolyDay } from './holy-day';
export { calendarRegionOfState } from './region-of-state';
export { searchCalendar, type FoundCelebration } from './search';
export { triduumDatesOf } from './triduum';
