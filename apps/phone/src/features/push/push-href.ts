import { Id } from '@parish/contract';
import { z } from 'zod';

// A bulletin's push carries the bulletin's id in `messageId`.
const Push = z.object({ type: z.enum(['message', 'bulletin']), messageId: Id });

/** The screen that a push opens. A newer server may send types that this app does not know. */
export function pushHref(payload: unknown) {
  const push = Push.safeParse(payload);
  if (!push.success) return undefined;

  const { type, messageId: id } = push.data;

  return type === 'bulletin' ? (`/bulletins/${id}` as const) : (`/messages/${id}` as const);
}
