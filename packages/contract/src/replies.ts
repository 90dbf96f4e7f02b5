import { z } from 'zod';

/** The reply of a request that has nothing to tell but its success. */
export const Done = z.object({});

/** A moment, in UTC: `2027-03-14T13:00:00.000Z`. */
export const Instant = z.iso.datetime();
