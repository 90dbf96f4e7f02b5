import { z } from 'zod';
import { Id } from './fields';
import { limits } from './limits';
import { Audience, type NewMessage } from './new-message';

/** Whom a message is for, apart from the parish in which it is written. */
export type Addressing = Pick<NewMessage, 'groupId' | 'alsoTo'>;

/** An audience as one word: `parishId`, or `parishId:groupId`. */
export function audienceKey({ parishId, groupId }: Audience): string {
  return groupId === null ? parishId : `${parishId}:${groupId}`;
}

export function audienceOfKey(key: string): Audience {
  const [parishId = '', groupId = null] = key.split(':');

  return { parishId, groupId };
}

/** Each of a message's audiences once, in the order given. */
export function audiencesOf(parishId: string, { groupId = null, alsoTo = [] }: Addressing) {
  const all: Audience[] = [{ parishId, groupId }, ...alsoTo];

  return [...new Map(all.map((audience) => [audienceKey(audience), audience])).values()];
}

export const ReachQuery = z.object({
  groupId: Id.optional(),
  alsoTo: z
    .string()
    .describe('Further audiences with commas between, each as parishId or parishId:groupId')
    .transform((list) => list.split(',').filter(Boolean).map(audienceOfKey))
    .pipe(z.array(Audience).max(limits.furtherAudiences))
    .optional(),
});

/** An audience to which the caller may write. */
export const OwnAudience = Audience.extend({
  parishName: z.string(),
  city: z.string(),
  groupName: z.string().nullable(),
  /** Where replies go. Empty if the parish has given no address. */
  replyTo: z.array(z.string()),
});
export type OwnAudience = z.infer<typeof OwnAudience>;

export const OwnAudiences = z.object({ audiences: z.array(OwnAudience) });
