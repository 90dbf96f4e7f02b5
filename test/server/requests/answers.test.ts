import { expect, test } from 'vitest';
import { startMessagingServer } from '../messages/messaging-server';

const { given, worker, emailsTo, textsTo, pushesTo, textUs, newPhone } =
  await startMessagingServer();

const approval = 'You are now in Choir at St. Odo';
const byPhoneAlone = () => ({ email: null, phone: newPhone() });

async function givenRequest(fields = {}) {
  const parish = await given.parish({ name: 'St. Odo' });
  const group = await given.group(parish, { name: 'Choir', byApproval: true });
  const { api: staff } = await given.staff(parish);
  const asker = await given.user({ displayName: 'Ann Lee', ...fields });
  await asker.api.setMembership(group.id);

  async function approve() {
    await staff.approveGroupMember(group.id, asker.id);
    await worker.finish();
  }

  return { group, staff, asker, approve };
}

async function subjectsTo({ email }) {
  await worker.finish();
  return emailsTo(email).map(({ subject }) => subject);
}

test('someone whom two staff approve at once is told once', async () => {
  const { asker, group, staff } = await givenRequest();

  await Promise.all([1, 2].map(() => staff.approveGroupMember(group.id, asker.id)));

  expect(await subjectsTo(asker)).toEqual([approval]);
});

test('someone who is declined is told in their language', async () => {
  const { group, staff, asker } = await givenRequest({ language: 'es' });

  await staff.declineRequest(group.id, asker.id);

  expect(await subjectsTo(asker)).toEqual([
    'Su solicitud para unirse a Choir en St. Odo no fue aprobada',
  ]);
});

test('a group that has become private is not named to someone who is declined', async () => {
  const { group, staff, asker } = await givenRequest();
  await staff.editGroup(group.id, { ...group, isPrivate: true });

  await staff.declineRequest(group.id, asker.id);

  expect(await subjectsTo(asker)).toEqual([expect.stringContaining('join a group at')]);
});

test('someone who is let in by opening the group is told', async () => {
  const { group, staff, asker } = await givenRequest();

  await staff.editGroup(group.id, { ...group, byApproval: false });

  expect(await subjectsTo(asker)).toEqual([approval]);
});

test('someone who is waiting, and whom staff add by email, is told', async () => {
  const { group, staff, asker } = await givenRequest();

  await staff.addGroupMember(group.id, { name: 'Ann Lee', email: asker.email });

  expect(await subjectsTo(asker)).toEqual([approval]);
});

test('a member who is removed gets no answer to a request', async () => {
  const { group, staff } = await givenRequest();
  const member = await given.user();
  await given.membership(member, group);

  await staff.removeGroupMember(group.id, member.id);

  expect(await subjectsTo(member)).toEqual([]);
});

test('someone with the app and no email gets a push, and no text', async () => {
  const { asker, approve } = await givenRequest(byPhoneAlone());
  const { token } = await given.device(asker);

  await approve();

  expect([...pushesTo(token), ...textsTo(asker.phone)]).toMatchObject([{ body: approval }]);
});

test('someone with only a number gets a text, if she agreed to texts', async () => {
  const { asker, group, approve } = await givenRequest(byPhoneAlone());
  await asker.api.setMembership(group.id, { sms: true });

  await approve();

  expect(textsTo(asker.phone).map(({ body }) => body)).toContain(`Parish Community: ${approval}.`);
});

test('a number that never agreed to texts gets no answer', async () => {
  const { asker, approve } = await givenRequest(byPhoneAlone());

  await approve();

  expect(textsTo(asker.phone)).toEqual([]);
});

test('a number that sent STOP gets no answer', async () => {
  const { asker, group, approve } = await givenRequest(byPhoneAlone());
  await asker.api.setMembership(group.id, { sms: true });
  await textUs(asker.phone, 'STOP');
  const before = textsTo(asker.phone);

  await approve();

  expect(textsTo(asker.phone)).toEqual(before);
});
