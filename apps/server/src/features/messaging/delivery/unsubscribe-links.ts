import { timingSafeEqual } from 'node:crypto';
import { Id } from '@parish/contract';
import { z } from 'zod';
import { hashWithKey } from '../../../auth/tokens';
import type { Settings } from '../../../settings';

/** The message tells which list is meant: its group's, or else its parish's. */
export const Link = z.object({ messageId: Id, userId: Id, signature: z.string() });
export type Link = z.infer<typeof Link>;

type Subject = Omit<Link, 'signature'>;

export function unsubscribeLink(settings: Settings, subject: Subject): string {
  const { messageId, userId } = subject;

  return `${settings.PUBLIC_URL}/unsubscribe/${messageId}/${userId}/${sign(settings, subject)}`;
}

export function isGenuine(settings: Settings, link: Link): boolean {
  const given = Buffer.from(link.signature);
  const expected = Buffer.from(sign(settings, link));

  return given.length === expected.length && timingSafeEqual(given, expected);
}

function sign({ SECRET_KEY }: Settings, { messageId, userId }: Subject): string {
  return hashWithKey(SECRET_KEY, JSON.stringify(['unsubscribe', messageId, userId]));
}
