import { pageSize } from '@parish/contract/office';
import { expect, test } from 'vitest';
import { newEmail } from '../accounts/codes';
import { startListsServer } from '../choices/lists-server';

const { given, givenOffice, newPhone, deliver, worker, outbox, clock, emailsTo } =
  await startListsServer();

/** A message has missed Ana Ruiz, a contact. Her mailbox would now take it. */
async function givenMiss(fault = outbox.refuse) {
  const office = await givenOffice();
  const { api, parish } = office;
  const contact = await office.enter({ email: newEmail() });
  const reached = await given.member(parish);

  fault(contact.email);
  const message = await deliver(parish);
  outbox.accept(contact.email);

  return {
    ...office,
    contact,
    reached,
    message,
    listMissed: () => api.listMissed(parish.id, message.id),
    sendToMissed: async () => {
      await api.sendToMissed(parish.id, message.id);
      await worker.finish();
    },
  };
}

test('an admin is told whom a message missed, at which address and why', async () => {
  const { contact, listMissed } = await givenMiss(outbox.reportGone);

  expect((await listMissed()).people).toEqual([
    {
      name: 'Ana Ruiz',
      channel: 'email',
      reason: 'dead_address',
      contact: { id: contact.id, address: contact.email },
    },
  ]);
});

test('an address that an earlier message found dead is not said to have opted out', async () => {
  const { api, parish, enter } = await givenOffice();
  outbox.reportGone((await enter({ email: newEmail() })).email);
  await worker.pause();
  await given.message(parish);

  const second = await deliver(parish);

  const { people } = await api.listMissed(parish.id, second.id);
  expect(people).toMatchObject([{ reason: 'dead_address' }]);
});

test('a missed text names the contact who has that number', async () => {
  const { api, parish, enter, agreeToTexts } = await givenOffice();
  const { phone } = await enter({ email: newEmail(), phone: newPhone() });
  await agreeToTexts(phone);
  outbox.refuse(phone);

  const message = await deliver(parish);

  expect((await api.listMissed(parish.id, message.id)).people).toMatchObject([
    { name: 'Ana Ruiz', channel: 'sms', contact: { address: phone } },
  ]);
});

test('an editor, who may not open the contacts, gets a name without an address', async () => {
  const { parish, message } = await givenMiss();
  const editor = await given.staff(parish, 'editor');

  const { people } = await editor.api.listMissed(parish.id, message.id);

  expect(people).toMatchObject([{ name: 'Ana Ruiz', contact: null }]);
});

test('a leader gets the roster’s name, and nothing from the contacts', async () => {
  const { parish, group, enter } = await givenOffice();
  const singer = await given.member(parish, { displayName: 'Annie' });
  await given.membership(singer, group, { email: true });
  await enter({ email: singer.email });
  outbox.refuse(singer.email);
  const message = await deliver(parish, { groupId: group.id });
  const leader = await given.leader([group]);

  const { people } = await leader.api.listMissed(parish.id, message.id);

  expect(people).toMatchObject([{ name: 'Annie', contact: null }]);
});

test('a leader cannot see whom the parish’s own message missed', async () => {
  const { parish, group, message } = await givenMiss();
  const leader = await given.leader([group]);

  await expect(leader.api.listMissed(parish.id, message.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a member who never gave the parish their address is counted but not named', async () => {
  const { api, parish } = await givenOffice();
  const member = await given.member(parish, { displayName: 'Tom Weber' });
  outbox.refuse(member.email);

  const message = await deliver(parish);

  expect(await api.listMissed(parish.id, message.id)).toMatchObject({
    people: [],
    others: [{ channel: 'email', reason: 'refused', count: 1 }],
  });
});

test('a missed notification does not reveal that a contact has the app', async () => {
  const { api, parish, enter } = await givenOffice();
  const member = await given.member(parish);
  await enter({ email: member.email });
  outbox.refuse((await given.device(member)).token);

  const message = await deliver(parish);

  expect(await api.listMissed(parish.id, message.id)).toMatchObject({
    people: [],
    others: [{ channel: 'push' }],
  });
});

test('a long list comes in pages', async () => {
  const { api, parish, enter } = await givenOffice();
  for (const email of Array.from({ length: pageSize + 1 }, newEmail)) {
    await enter({ email });
    outbox.refuse(email);
  }
  const message = await deliver(parish);

  const secondPage = await api.listMissed(parish.id, message.id, { page: 2 });

  expect(secondPage).toMatchObject({ total: pageSize + 1, people: { length: 1 } });
});

test('sending to those it missed reaches them', async () => {
  const { contact, sendToMissed } = await givenMiss();

  await sendToMissed();

  expect(emailsTo(contact.email)).toHaveLength(1);
});

test('sending to those it missed leaves out whoever has it', async () => {
  const { reached, sendToMissed } = await givenMiss();

  await sendToMissed();

  expect(emailsTo(reached.email)).toHaveLength(1);
});

test('sending to those it missed leaves out whoever has had a later message', async () => {
  const { parish, contact, sendToMissed } = await givenMiss();
  await deliver(parish, { title: 'Correction' });

  await sendToMissed();

  expect(emailsTo(contact.email)).toMatchObject([{ subject: 'Correction' }]);
});

test('three presses, two of them at once, send one copy', async () => {
  const { contact, sendToMissed } = await givenMiss();

  await Promise.all([sendToMissed(), sendToMissed()]);
  await sendToMissed();

  expect(emailsTo(contact.email)).toHaveLength(1);
});

test('a dead address is not tried again', async () => {
  const { contact, sendToMissed } = await givenMiss(outbox.reportGone);

  await sendToMissed();

  expect(outbox.attemptsFor(contact.email)).toBe(1);
});

test('someone who has said no since is not sent to', async () => {
  const { contact, importRow, sendToMissed } = await givenMiss();
  await importRow(contact.email, 'unsubscribed');

  await sendToMissed();

  expect(emailsTo(contact.email)).toEqual([]);
});

test('a contact who was added afterwards is not among those it missed', async () => {
  const { enter, sendToMissed } = await givenMiss();
  const newcomer = await enter({ email: newEmail() });

  await sendToMissed();

  expect(emailsTo(newcomer.email)).toEqual([]);
});

test('a corrected address is shown as ready to send to', async () => {
  const { contact, correct, listMissed } = await givenMiss(outbox.reportGone);
  const email = newEmail();

  await correct(contact, { email });

  expect(await listMissed()).toMatchObject({
    people: [{ reason: 'corrected', contact: { address: email } }],
    sendable: 1,
  });
});

test('a corrected address gets the message', async () => {
  const { contact, correct, sendToMissed } = await givenMiss(outbox.reportGone);
  const email = newEmail();
  await correct(contact, { email });

  await sendToMissed();

  expect(emailsTo(email)).toHaveLength(1);
});

test('an address that is corrected while the message is held gets it with the rest', async () => {
  const { api, parish, enter, correct } = await givenOffice();
  const contact = await enter({ email: newEmail() });
  await worker.pause();
  const message = await given.message(parish);
  await given.hold(message);
  const email = newEmail();
  await correct(contact, { email });

  await api.releaseMessage(parish.id, message.id);
  await worker.finish();

  expect(emailsTo(email)).toHaveLength(1);
});

test('an address corrected to one that has the message gets no second copy', async () => {
  const { contact, reached, correct, sendToMissed } = await givenMiss(outbox.reportGone);
  await correct(contact, { email: reached.email });

  await sendToMissed();

  expect(emailsTo(reached.email)).toHaveLength(1);
});

test('a message sent again the next day is not held as late', async () => {
  const { contact, sendToMissed } = await givenMiss();
  clock.skipDays(1);

  await sendToMissed();

  expect(emailsTo(contact.email)).toHaveLength(1);
});

test('a message over a week old cannot be sent again', async () => {
  const { sendToMissed } = await givenMiss();
  clock.skipDays(8);

  await expect(sendToMissed()).rejects.toMatchObject({ code: 'conflict' });
});
