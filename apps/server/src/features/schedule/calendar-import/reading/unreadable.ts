/** One event cannot be imported. Staff are shown the message, and the rest of the calendar goes on. */
export class Unreadable extends Error {}

export const malformedReason = 'It is not written as an iCalendar event should be';
