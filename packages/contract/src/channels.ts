import { z } from 'zod';

export const channels = ['push', 'email', 'sms'] as const;
export type Channel = (typeof channels)[number];

/** Which channels are on: for a person, or for the whole server. */
export const Channels = z.object({ push: z.boolean(), email: z.boolean(), sms: z.boolean() });
export type Channels = z.infer<typeof Channels>;

export const parishDefaultChannels: Channels = { push: true, email: true, sms: false };

export const groupDefaultChannels: Channels = { push: true, email: false, sms: false };
