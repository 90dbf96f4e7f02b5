export type {
  AppointedPassage,
  AppointedReading,
  AppointedSequence,
  AppointedSet,
} from './appointed';
export { appointedReadings } from './appointed-readings';
export { latinResponses } from './latin-responses';
