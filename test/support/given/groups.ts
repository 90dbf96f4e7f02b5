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
  };
}
