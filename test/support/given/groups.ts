import { randomUUID } from 'node:crypto';
import { groupDefaultChannels, type Channels, type Group, type Membership } from '@parish/contract';
import type { Context } from '@parish/server/context';

export function groupBuilders({ db, clock }: Context) {
  return {
    group: (parish: { id: string }, fields: Partial<Group> = {}) =>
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
      fields: Partial<Channels & Pick<Membership, 'status'>> = {},
    ) => {
      const row = { userId: user.id, groupId: group.id, joinedAt: clock.now() };

      await db
        .insertInto('memberships')
        .values({ ...row, status: 'member', ...groupDefaultChannels, ...fields })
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
      const row = { groupId: group.id, joinedAt: clock.now(), ...groupDefaultChannels };

      await db.insertInto('users').values(users).execute();
      await db
        .insertInto('memberships')
        .values(users.map(({ id }) => ({ ...row, userId: id, status: 'member' })))
        .execute();
    },
  };
}
