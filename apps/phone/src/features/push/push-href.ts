import { Id } from '@parish/contract';
import { z } from 'zod';

const MessagePush = z.object({ type: z.literal('message'), messageId: Id });

/** The screen that a push opens. A newer server may send types that this app does not know. */
export function pushHref(payload: unknown) {
  const push = MessagePush.safeParse(payload);

  return push.success ? (`/messages/${push.data.messageId}` as const) : undefined;
}
