import { randomUUID } from 'node:crypto';
import type { Channels, Membership, StaffGroup } from '@parish/contract';
import type { Context } from '@parish/server/context';

export function groupBuilders({ db, clock }: Context) {
  return {
    group: (parish: { id: string }, fields: Partial<StaffGroup> = {}) =>
      db
        .insertInto('groups')
        .values({
          parishId: parish.id,
          name: 'Choir',
          description: '',
          byApproval: false,
          ...fields,
        })
        .returningAll()
        .executeTakeFirstOrThrow(),

    membership: async (
      user: { id: string },
      group: { id: string },
      { status = 'member', ...channels }: Partial<Channels & Pick<Membership, 'status'>> = {},
    ) => {
      const tie = { userId: user.id, groupId: group.id };

      await db
        .insertInto('memberships')
        .values({ ...tie, status, joinedAt: clock.now() })
        .execute();
      await db
        .insertInto('groupChoices')
        .values({ ...tie, ...channels })
        .execute();
    },

    /** Many members at once, named from "Member 001" on. */
    groupMembers: async (group: { id: string }, count: number) => {
      const users = Array.from({ length: count }, (_, index) => ({
        id: randomUUID(),
        displayName: `Member ${String(index + 1).padStart(3, '0')}`,
        hasSignedIn: true,
        createdAt: clock.now(),
      }));
      const row = { groupId: group.id, joinedAt: clock.now() };

      await db.insertInto('users').values(users).execute();
      await db
        .insertInto('memberships')
        .values(users.map(({ id }) => ({ ...row, userId: id, status: 'member' })))
        .execute();
    },
  };
}
