import { randomUUID } from 'node:crypto';
import type { Context } from '@parish/server/context';
import { saveDraft } from '@parish/server/features/messaging/drafts/edit-drafts';
import { submitMessage } from '@parish/server/features/messaging/drafts/submit-message';
import { sendMessage } from '@parish/server/features/messaging/messages/send-message';
import { storeSampleFlyer } from './flyer';
import { sampleAccounts } from './people';

const messages = [
  {
    hoursAgo: 200,
    title: 'Welcome to our parish app',
    body: 'Mass times, the daily readings and news from the parish are now in one place. Join a group to hear from it, and choose how its messages reach you.',
  },
  {
    hoursAgo: 120,
    hasFlyer: true,
    title: 'Pancake breakfast',
    body: 'The youth group is cooking. Bring a neighbor, and stay for the raffle.',
  },
  {
    hoursAgo: 75,
    title: 'The pantry shelves are low',
    body: 'We served 84 families last Saturday. Please bring rice, beans or cooking oil to the baskets by the side door.\n\nTo take a shift, see https://example.org/pantry or call 217-555-0142.',
  },
  {
    hoursAgo: 26,
    isForChoir: true,
    title: 'Rehearsal moves to the hall',
    body: 'The organ is being tuned, so this week we meet in the parish hall at the usual time. Bring a pencil.',
  },
  {
    hoursAgo: 2,
    title: 'North parking lot closed this weekend',
    body: 'The lot is being repaved. Please park behind the school, and leave the spaces by the ramp for those who need them.',
  },
];

/** Gives the sample member an inbox. These are past messages, so none goes to the outbox. */
export async function addSampleMessages(context: Context): Promise<void> {
  const { db } = context;

  const sender = await db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .innerJoin('groups', 'groups.parishId', 'grants.parishId')
    .select(['grants.parishId', 'grants.userId', 'groups.id as choirId'])
    .where('users.email', '=', sampleAccounts.staff)
    .where('groups.name', '=', 'Choir')
    .where('groups.archived', '=', false)
    .executeTakeFirst();
  const anyMessage = await db.selectFrom('messages').select('id').limit(1).executeTakeFirst();
  if (!sender || anyMessage) return;

  const noSenders = { mailer: undefined, smsSender: undefined, pushSender: undefined };

  for (const { hoursAgo, isForChoir, hasFlyer, ...words } of messages) {
    const sentAt = new Date(context.clock.now().getTime() - hoursAgo * 3_600_000);
    const flyer = hasFlyer ? [await storeSampleFlyer(context, sender.parishId)] : [];
    const message = {
      id: randomUUID(),
      groupId: isForChoir ? sender.choirId : null,
      flyer,
      ...words,
    };
    const inThePast = { ...context, ...noSenders, clock: { ...context.clock, now: () => sentAt } };

    await sendMessage(inThePast, { ...sender, scope: 'parish' }, sender.parishId, message);
  }

  await addDrafts(context, sender.userId, sender.parishId);
}

async function addDrafts(context: Context, userId: string, parishId: string) {
  const author = { userId, scope: 'parish' } as const;
  const nextWeek = new Date(context.clock.now().getTime() + 7 * 24 * 3_600_000);

  await submitMessage(context, author, parishId, {
    id: randomUUID(),
    title: 'Coffee and doughnuts on Sunday',
    body: 'Stay a while after the morning Masses, and meet the families who are new this year.',
    sendAt: `${nextWeek.toISOString().slice(0, 10)}T09:00`,
  });

  const words = { title: 'Lectors wanted', body: 'Training is on (ask Father for the date).' };
  const draft = { ...words, groupId: null, alsoTo: [], flyer: [], sendAt: null, version: 0 };
  await saveDraft(context, author, { parishId, id: randomUUID() }, draft);
}
