import { Id, WallTime } from '@parish/contract';
import type { Href } from 'expo-router';
import { z } from 'zod';

/** Which dates of which event an editor changes. */
export const EditTarget = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('all'), id: Id }),
  z.object({ scope: z.enum(['one', 'following']), id: Id, originalStart: WallTime }),
]);
export type EditTarget = z.infer<typeof EditTarget>;

export function editorHref(parishId: string, target: EditTarget): Href {
  return { pathname: '/staff/[parishId]/events/[id]/edit', params: { parishId, ...target } };
}
