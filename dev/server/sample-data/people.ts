import type { Context } from '@parish/server/context';
import { updateUser } from '@parish/server/features/people/accounts/profile';
import { reserveAccount } from '@parish/server/features/people/accounts/reserve-account';
import { answerChecklist } from '@parish/server/features/people/checklist/checklist';
import { addFavorite } from '@parish/server/features/people/favorites/favorites';
import { createGroup } from '@parish/server/features/people/groups/groups';
import { setMembership } from '@parish/server/features/people/groups/memberships';
import { saveGrant } from '@parish/server/features/people/staff/grants';
import { addPublisher } from '@parish/server/features/people/staff/publishers';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { addSampleQueues } from './queues';

export const sampleAccounts = {
  member: 'member@example.org',
  staff: 'staff@example.org',
  leader: 'leader@example.org',
  publisher: 'publisher@example.org',
};

const choir = {
  name: 'Choir',
  email: 'music@stmary.example.org',
  description: 'We sing at Sunday Mass and rehearse on Thursday evenings. No audition.',
  byApproval: false,
};

const groups = [
  choir,
  {
    name: 'Food Pantry',
    description: 'Volunteers who stock the shelves and welcome our neighbors on Saturdays.',
    byApproval: false,
  },
  {
    name: 'Lectors',
    description: 'Schedules and substitutes for those who read at Mass.',
    byApproval: false,
  },
  {
    name: 'Youth Ministry',
    description: 'For high school students and their parents.',
    byApproval: true,
  },
  {
    name: 'Grief Support',
    description: 'For those who have lost someone. We meet on first Mondays.',
    byApproval: true,
    isPrivate: true,
  },
];

/** Gives each parish its groups, and St. Mary of the Prairie an admin, a singer and a choir leader. */
export async function addSamplePeople(context: Context): Promise<void> {
  const { db } = context;

  const stMary = await db
    .selectFrom('parishes')
    .select('id')
    .where('name', '=', 'St. Mary of the Prairie')
    .executeTakeFirst();
  const anyUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!stMary || anyUser) return;

  const memberId = await addParishioner(context, sampleAccounts.member, 'Teresa Novak', stMary.id);
  const leaderId = await addParishioner(context, sampleAccounts.leader, 'Clare Dunn', stMary.id);
  await addAdmin(context, sampleAccounts.staff, stMary.id);
  await addPublisher(context, sampleAccounts.publisher);
  await addSampleQueues(context);
  await db.updateTable('users').set({ hasSignedIn: true }).execute();

  for (const parish of await db.selectFrom('parishes').select('id').execute()) {
    for (const group of groups) {
      const { id } = await createGroup(context, noAuthor, parish.id, group);
      if (parish.id === stMary.id && group === choir) {
        await setMembership(context, memberId, id, {});
        await db.insertInto('groupLeaders').values({ userId: leaderId, groupId: id }).execute();
      }
    }
  }
}

/** The sample admin is long established, so he gets neither an invitation nor the checklist. */
async function addAdmin(context: Context, email: string, parishId: string) {
  const userId = await addParishioner(context, email, 'Martin Okafor', parishId);

  await saveGrant(context, noAuthor, { parishId, userId, role: 'admin' });
  await answerChecklist(context, parishId, 'putAway');
}

async function addParishioner(
  context: Context,
  email: string,
  displayName: string,
  parishId: string,
): Promise<string> {
  const userId = await reserveAccount(context, email);

  await updateUser(context, userId, { displayName });
  await addFavorite(context, userId, parishId);
  return userId;
}
