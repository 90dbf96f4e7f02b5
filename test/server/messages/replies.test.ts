import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startMessagingServer } from './messaging-server';

const { url, given, guest, worker, deliver, emailsTo } = await startMessagingServer();

const office = 'office@example.org';
const music = 'music@example.org';
const replyToFor = ({ email }) => emailsTo(email).at(-1).headers['reply-to'];

async function givenChoir(parishEmail: string | null = office, status = 'member') {
  const parish = await given.parish({ email: parishEmail });
  const choir = await given.group(parish, { email: music });
  const singer = await given.member(parish);
  await given.membership(singer, choir, { status, email: true });

  return { parish, choir, singer, admin: await given.staff(parish) };
}

test('a reply to the parish’s message goes to the parish', async () => {
  const { parish, singer } = await givenChoir();

  await deliver(parish);

  expect(replyToFor(singer)).toBe(office);
});

test('a reply to a group’s message goes to the group and the parish', async () => {
  const { parish, choir, singer } = await givenChoir();

  const { id } = await deliver(parish, { groupId: choir.id });

  expect(replyToFor(singer)).toBe(`${music}, ${office}`);
  expect((await singer.api.getMessage(id)).replyTo).toEqual([music, office]);
});

test('a group’s address is not used while the parish has none', async () => {
  const { parish, choir, singer } = await givenChoir(null);

  await deliver(parish, { groupId: choir.id });

  expect(replyToFor(singer)).toBeUndefined();
});

test('a group’s address is not in the public list', async () => {
  const { parish } = await givenChoir();

  const reply = await fetch(`${url}/v1/parishes/${parish.id}/groups`);

  expect((await reply.json()).groups[0]).not.toHaveProperty('email');
});

test('a reply to an invitation to the staff goes to the parish', async () => {
  const { parish, admin } = await givenChoir();
  const invited = { email: `${randomUUID()}@example.org` };

  await admin.api.appointStaff(parish.id, { ...invited, role: 'editor' });
  await worker.finish();

  expect(replyToFor(invited)).toBe(office);
});

test('a reply to a leader’s invitation goes to the parish', async () => {
  const { choir, admin } = await givenChoir();
  const invited = { email: `${randomUUID()}@example.org` };

  await admin.api.appointLeader(choir.id, invited);
  await worker.finish();

  expect(replyToFor(invited)).toBe(office);
});

test('someone who is declined is not given the group’s address', async () => {
  const { choir, singer, admin } = await givenChoir(office, 'requested');

  await admin.api.declineRequest(choir.id, singer.id);
  await worker.finish();

  expect(replyToFor(singer)).toBe(office);
});

test('an address that an admin sets is given with earlier messages too', async () => {
  const { parish, singer, admin } = await givenChoir(null);
  const { id } = await deliver(parish);

  await admin.api.setParishEmail(parish.id, { email: ' Office@Example.org' });

  expect((await singer.api.getMessage(id)).replyTo).toEqual([office]);
});

test('the publisher can create a parish with an email', async () => {
  const publisher = await given.publisher();

  const { id } = await publisher.api.createParish({ ...(await given.parish()), email: office });

  expect((await guest.getParish(id)).email).toBe(office);
});

test.each([
  ['leaves the email out keeps it', undefined, office],
  ['blanks the email removes it', '', null],
])('an edit of the parish that %s', async (_name, email, expected) => {
  const { parish, admin } = await givenChoir();

  const edited = await admin.api.editParish(parish.id, { ...parish, name: 'St. Odo', email });

  expect(edited.email).toBe(expected);
});

test('an edit of a group that leaves the email out keeps it', async () => {
  const { choir, admin } = await givenChoir();

  const edited = await admin.api.editGroup(choir.id, { ...choir, email: undefined });

  expect(edited.email).toBe(music);
});

test('a second address cannot be hidden in the first', async () => {
  const { parish, admin } = await givenChoir();

  const setting = admin.api.setParishEmail(parish.id, { email: `${office}\nBcc: ${music}` });

  await expect(setting).rejects.toMatchObject({ status: 400 });
});
