import { Id } from '@parish/contract';
import { z } from 'zod';
import { hashWithKey, isSameSignature } from '../../../auth/tokens';
import type { Settings } from '../../../settings';

/** The message tells which list is meant: its group's, or else its parish's. */
export const Link = z.object({ messageId: Id, userId: Id, signature: z.string() });
export type Link = z.infer<typeof Link>;

type Subject = Omit<Link, 'signature'>;

/** The mailbox is signed too, so a link stops working when its account moves to another. */
export function signLink(settings: Settings, { messageId, userId }: Subject, email: string): Link {
  return { messageId, userId, signature: sign(settings, [messageId, userId, email]) };
}

export function urlOfLink(settings: Settings, { messageId, userId, signature }: Link): string {
  return `${settings.PUBLIC_URL}/unsubscribe/${messageId}/${userId}/${signature}`;
}

export function isGenuine(
  settings: Settings,
  { messageId, userId, signature }: Link,
  { email, emailChanged }: { email: string | null; emailChanged: boolean },
): boolean {
  if (isSameSignature(signature, sign(settings, [messageId, userId, email]))) return true;

  // Mail from 0.1.0 is still in people's inboxes, and its links do not sign the mailbox.
  return !emailChanged && isSameSignature(signature, sign(settings, [messageId, userId]));
}

function sign({ SECRET_KEY }: Settings, parts: (string | null)[]): string {
  return hashWithKey(SECRET_KEY, JSON.stringify(['unsubscribe', ...parts]));
}
