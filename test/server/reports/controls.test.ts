import { inTransaction } from '@parish/server/db/in-transaction';
import { stopOutgoing } from '@parish/server/features/messaging/reports/outgoing';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { expect, test } from 'vitest';
import { isWaitingForLock } from '../../support/locks';
import { startListsServer } from '../choices/lists-server';

const { given, givenOffice, context, deliver, worker, emailsTo } = await startListsServer();

/** The worker is paused, so the message has reached nobody yet. */
async function givenGoingMessage() {
  const office = await givenOffice();
  const member = await given.member(office.parish);
  await worker.pause();

  return { ...office, member, message: await given.message(office.parish) };
}

async function givenMessageToTwoParishes() {
  const { parish: home, api } = await givenOffice();
  const { parish: other, group } = await givenOffice();
  const neighbour = await given.member(other);
  await given.membership(neighbour, group, { email: true });
  await given.member(home);

  const sender = await given.staff(home);
  await context.db
    .insertInto('groupLeaders')
    .values({ userId: sender.id, groupId: group.id })
    .execute();
  await worker.pause();

  const alsoTo = [{ parishId: other.id, groupId: group.id }];
  const message = await given.message(home, { sentBy: sender.id, alsoTo });

  return { home, message, neighbour, sender, colleague: { api } };
}

test('a stopped message goes to nobody else', async () => {
  const { api, parish, member, message } = await givenGoingMessage();

  await api.stopMessage(parish.id, message.id);
  await worker.finish();

  expect(emailsTo(member.email)).toEqual([]);
});

test('Stop pressed twice is logged once', async () => {
  const { api, parish, message } = await givenGoingMessage();

  await api.stopMessage(parish.id, message.id);
  await api.stopMessage(parish.id, message.id);

  const { activity } = await api.listActivity(parish.id);
  expect(activity.map(({ action }) => action)).toEqual(['stopped the message', 'sent the message']);
});

test('a message that had all gone is not marked as stopped', async () => {
  const { api, parish } = await givenOffice();
  await given.member(parish);
  const message = await deliver(parish);

  expect(await api.stopMessage(parish.id, message.id)).toMatchObject({
    status: 'sent',
    stopped: false,
  });
});

test('Stop also stops the message at the caller’s other parish', async () => {
  const { home, message, neighbour, sender } = await givenMessageToTwoParishes();

  await sender.api.stopMessage(home.id, message.id);
  await worker.finish();

  expect(emailsTo(neighbour.email)).toHaveLength(0);
});

test('Stop leaves the message going at a parish for which the caller does not work', async () => {
  const { home, message, neighbour, colleague } = await givenMessageToTwoParishes();

  await colleague.api.stopMessage(home.id, message.id);
  await worker.finish();

  expect(emailsTo(neighbour.email)).toHaveLength(1);
});

test('a leader cannot stop the parish’s own message', async () => {
  const { parish, group, message } = await givenGoingMessage();
  const leader = await given.leader([group]);

  await expect(leader.api.stopMessage(parish.id, message.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a held message is listed with its cause, under a status that installed apps know', async () => {
  const { api, parish, message } = await givenGoingMessage();

  await given.hold(message);

  const { messages } = await api.listSentMessages(parish.id);
  expect(messages).toMatchObject([{ status: 'queued', heldFor: 'late' }]);
});

test('a held message is sent to the rest once, however often staff press', async () => {
  const { api, parish, member, message } = await givenGoingMessage();
  await given.hold(message);
  const release = () => api.releaseMessage(parish.id, message.id);

  await Promise.all([release(), release()]);
  await worker.finish();

  expect(emailsTo(member.email)).toHaveLength(1);
});

test('a dropped message is no longer held', async () => {
  const { api, parish, message } = await givenGoingMessage();
  await given.hold(message);

  const dropped = await api.stopMessage(parish.id, message.id);

  expect(dropped).toMatchObject({ heldFor: null, stopped: true, status: 'failed' });
});

test('the publisher sees a message that is going out, without its words', async () => {
  const { parish, message } = await givenGoingMessage();
  const publisher = await given.publisher();

  const { messages } = await publisher.api.listOutgoing();

  expect(messages).toContainEqual({
    id: message.id,
    parish: expect.objectContaining({ id: parish.id }),
    sentAt: message.sentAt,
    heldFor: null,
    tally: { pending: 1, delivered: 0, failed: 0 },
  });
});

test('the publisher can stop a parish’s message', async () => {
  const { member, message } = await givenGoingMessage();
  const publisher = await given.publisher();

  await publisher.api.stopOutgoing(message.id);
  await worker.finish();

  expect(emailsTo(member.email)).toEqual([]);
});

test('staff cannot undo the publisher’s Stop by sending to those it missed', async () => {
  const { api, parish, message } = await givenGoingMessage();
  await (await given.publisher()).api.stopOutgoing(message.id);

  await expect(api.sendToMissed(parish.id, message.id)).rejects.toMatchObject({ code: 'conflict' });
});

test('the publisher’s Stop stands when staff release the message at the same moment', async () => {
  const { api, parish, message } = await givenGoingMessage();
  await given.hold(message);
  let releasing;

  await inTransaction(context, async (transaction) => {
    await stopOutgoing(transaction, noAuthor, message.id);
    releasing = api.releaseMessage(parish.id, message.id);
    await expect.poll(() => isWaitingForLock(context.db), { timeout: 30_000 }).toBe(true);
  });

  expect(await releasing).toMatchObject({ stopped: true });
});
