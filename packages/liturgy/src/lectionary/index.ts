export type { AppointedPassage, AppointedReading, AppointedSet } from './appointed';
export { appointedReadings } from './appointed-readings';
