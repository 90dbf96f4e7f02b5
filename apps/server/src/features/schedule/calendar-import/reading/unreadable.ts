import { Refusal } from '../../../../refusal';

/** One event cannot be imported. Staff are shown the message, and the rest of the calendar goes on. */
export class Unreadable extends Error {}

export const malformedReason = 'It is not written as an iCalendar event should be';

/** Why an event is skipped. A refusal is of the whole calendar, and is thrown again. */
export function reasonOf(error: unknown): string {
  if (error instanceof Refusal) throw error;

  // The libraries throw plain errors at a value that they cannot read.
  return error instanceof Unreadable ? error.message : malformedReason;
}
