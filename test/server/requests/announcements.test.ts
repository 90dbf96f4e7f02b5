import { expect, test } from 'vitest';
import { startMessagingServer } from '../messages/messaging-server';

const { given, clock, worker, emailsTo } = await startMessagingServer();

const ofOne = 'Someone asks to join Choir at St. Odo';

const subjectsTo = ({ email }) => emailsTo(email).map(({ subject }) => subject);

async function givenChoir() {
  const parish = await given.parish({ name: 'St. Odo' });
  const group = await given.group(parish, { name: 'Choir', byApproval: true });

  return { parish, group, editor: await given.staff(parish, 'editor') };
}

async function someoneAsks(group) {
  const { api } = await given.user({ displayName: 'Ann Lee' });
  await api.setMembership(group.id);
  return api;
}

async function givenAnnouncedRequest() {
  const { group, editor } = await givenChoir();
  const asker = await someoneAsks(group);
  await worker.announceRequests();

  return { group, editor, asker };
}

async function announceAfter({ hours }) {
  clock.set(new Date(clock.now().getTime() + hours * 3_600_000).toISOString());
  await worker.announceRequests();
}

test('staff and the group’s own leaders are told of a request', async () => {
  const { parish, group, editor } = await givenChoir();
  const leader = await given.leader([group]);
  const otherLeader = await given.leader([await given.group(parish, { name: 'Lectors' })]);
  await someoneAsks(group);

  await worker.announceRequests();

  expect([editor, leader, otherLeader].map(subjectsTo)).toEqual([[ofOne], [ofOne], []]);
});

test('the mail leads to the group’s roster', async () => {
  const { group, editor } = await givenAnnouncedRequest();

  expect(emailsTo(editor.email)[0].text).toContain(
    `/office/parishes/${group.parishId}/groups/${group.id}`,
  );
});

test('many requests make one mail', async () => {
  const { group, editor } = await givenChoir();
  await Promise.all([1, 2, 3].map(() => someoneAsks(group)));

  await worker.announceRequests();

  expect(subjectsTo(editor)).toEqual(['3 people ask to join Choir at St. Odo']);
});

test('a group brings no second mail within four hours', async () => {
  const { group, editor } = await givenAnnouncedRequest();
  await someoneAsks(group);

  await announceAfter({ hours: 3 });

  expect(subjectsTo(editor)).toEqual([ofOne]);
});

test('a request that came too soon is announced later', async () => {
  const { group, editor } = await givenAnnouncedRequest();
  await someoneAsks(group);
  await announceAfter({ hours: 3 });

  await announceAfter({ hours: 1 });

  expect(subjectsTo(editor)).toEqual([ofOne, '2 people ask to join Choir at St. Odo']);
});

test('a request that goes on waiting is not announced again', async () => {
  const { editor } = await givenAnnouncedRequest();

  await announceAfter({ hours: 48 });

  expect(subjectsTo(editor)).toEqual([ofOne]);
});

test.each([
  [1, 22],
  [2, 23],
])(
  'withdrawing and asking again an hour later makes %i mails in %i more hours',
  async (mails, hours) => {
    const { group, editor, asker } = await givenAnnouncedRequest();
    await announceAfter({ hours: 1 });
    await asker.withdrawRequest(group.id);
    await asker.setMembership(group.id);

    await announceAfter({ hours });

    expect(subjectsTo(editor)).toHaveLength(mails);
  },
);
