import { randomUUID } from 'node:crypto';
import { createOfficeClient } from '@parish/client/office';
import { type Channels, type StaffRole, type User } from '@parish/contract';
import type { Context } from '@parish/server/context';
import { startSession } from '@parish/server/auth/sessions';
import { hashToken } from '@parish/server/auth/tokens';
import { storeParishChoice } from '@parish/server/features/people/choices/choose-channels';

type UserFields = Partial<
  Pick<User, 'email' | 'phone' | 'displayName' | 'language' | 'isPublisher'>
>;

export function accountBuilders(context: Context, baseUrl: string) {
  const { db, clock } = context;

  /** Signed in, with an email address of their own and no phone, unless the fields say otherwise. */
  async function user(fields: UserFields = {}) {
    const email = `${randomUUID()}@example.org`;
    const row = await db
      .insertInto('users')
      .values({ email, hasSignedIn: true, createdAt: clock.now(), ...fields })
      .returning(['id', 'email', 'phone'])
      .executeTakeFirstOrThrow();

    const token = await startSession(context, row.id);
    return { ...row, token, api: createOfficeClient({ baseUrl, fetch, token: () => token }) };
  }

  async function favorite(
    { id: userId }: { id: string },
    parish: { id: string },
    channels: Partial<Channels> = {},
  ) {
    const position = db
      .selectFrom('favorites')
      .select(db.fn.countAll<number>().as('count'))
      .where('userId', '=', userId);
    const row = { userId, parishId: parish.id, position, addedAt: clock.now() };

    await db.insertInto('favorites').values(row).execute();
    await storeParishChoice(context, userId, parish.id, { hasLeft: false, ...channels });
  }

  return {
    user,
    favorite,

    member: async (
      parish: { id: string },
      { channels, ...fields }: UserFields & { channels?: Partial<Channels> } = {},
    ) => {
      const member = await user(fields);
      await favorite(member, parish, channels);
      return member;
    },

    /** They have a grant that they have used, but not the parish as a favorite. */
    staff: async (parish: { id: string }, role: StaffRole = 'admin', fields: UserFields = {}) => {
      const staff = await user(fields);
      await db
        .insertInto('grants')
        .values({ userId: staff.id, parishId: parish.id, role, wasUsed: true })
        .execute();
      return staff;
    },

    /** They have acted as the leader of these groups, but are in none of them. */
    leader: async (groups: { id: string }[], fields: UserFields = {}) => {
      const leader = await user(fields);
      await db
        .insertInto('groupLeaders')
        .values(groups.map(({ id }) => ({ userId: leader.id, groupId: id, wasUsed: true })))
        .execute();
      return leader;
    },

    noUsers: async () => {
      await db.deleteFrom('users').execute();
    },

    publisher: () => user({ isPublisher: true }),

    device: (owner: { id: string; token: string }, token = `ExponentPushToken[${randomUUID()}]`) =>
      db
        .insertInto('devices')
        .values({
          token,
          userId: owner.id,
          sessionTokenHash: hashToken(owner.token),
          platform: 'ios',
          registeredAt: clock.now(),
        })
        .returning('token')
        .executeTakeFirstOrThrow(),
  };
}
