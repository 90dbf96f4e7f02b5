import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@parish/contract';
import type { Context } from '@parish/server/context';
import { holdMessage } from '@parish/server/features/messaging/delivery/holds';
import { sendMessage } from '@parish/server/features/messaging/messages/send-message';

export function messageBuilders(context: Context) {
  const { db, clock } = context;

  return {
    /** Really sent, at the clock's time, to those who are in its audience by now. */
    message: (
      parish: { id: string },
      { sentBy = null, ...fields }: Partial<NewMessage> & { sentBy?: string | null } = {},
    ) =>
      sendMessage(context, { userId: sentBy, scope: 'parish' }, parish.id, {
        id: randomUUID(),
        title: 'Snow day',
        body: 'The office is closed today.',
        ...fields,
      }),

    /** Pause the worker before the message is sent, so that some of it is left to hold. */
    hold: (message: { id: string }) => holdMessage(context, message.id, 'late'),

    /** Many members at once, whom only email reaches. Resolves to their addresses. */
    crowd: async (parish: { id: string }, size: number) => {
      const users = Array.from({ length: size }, () => ({
        id: randomUUID(),
        email: `${randomUUID()}@example.org`,
        hasSignedIn: true,
        createdAt: clock.now(),
      }));
      const favorite = { parishId: parish.id, position: 0, addedAt: clock.now() };

      await db.insertInto('users').values(users).execute();
      await db
        .insertInto('favorites')
        .values(users.map(({ id }) => ({ userId: id, ...favorite })))
        .execute();
      return users.map(({ email }) => email);
    },
  };
}
