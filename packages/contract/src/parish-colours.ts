import { z } from 'zod';

/** The colour that a parish's emails wear. */
export const ParishColour = z.enum(['burgundy', 'blue', 'teal', 'green', 'violet', 'bronze']);
export type ParishColour = z.infer<typeof ParishColour>;

export const defaultParishColour: ParishColour = 'burgundy';
