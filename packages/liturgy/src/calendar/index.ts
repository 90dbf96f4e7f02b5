export { anticipatedMass } from './anticipated-mass';
export { calendarDay } from './calendar-day';
export { calendarRange } from './calendar-file';
export { isHolyDay } from './holy-day';
export { calendarRegionOfState } from './region-of-state';
export { triduumDatesOf } from './triduum';
