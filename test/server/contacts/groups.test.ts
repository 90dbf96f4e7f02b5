import { chooseChannels } from '@parish/server/features/people/choices/choose-channels';
import { leaveGroup } from '@parish/server/features/people/choices/leave-group';
import { expect, test } from 'vitest';
import { newPhone } from '../accounts/codes';
import { startContactsServer } from './contacts-server';

const { given, givenOffice, context } = await startContactsServer();
const everyone = { search: { q: '' } };

test('all whom a search finds get the group’s next message', async () => {
  const { api, group, add, reachedBy } = await givenOffice();
  const { email } = await add({ name: 'Luis Vega' });
  await add();

  await api.addContactsToGroup(group.id, { search: { q: 'vega' } });

  expect(await reachedBy(group)).toEqual([email]);
});

test('the list can be narrowed to a group, and names each contact’s groups', async () => {
  const { api, group, add, list } = await givenOffice();
  const { id } = await add();
  await add();

  await api.addContactsToGroup(group.id, { contactIds: [id] });

  expect(await list({ groupId: group.id })).toMatchObject([{ id, groups: [{ name: group.name }] }]);
});

test('a contact’s groups at another parish are neither shown nor searched', async () => {
  const [ours, theirs] = [await givenOffice(), await givenOffice()];
  const { email } = await ours.add();
  await theirs.putInGroup(await theirs.add({ email }));

  expect(await ours.list()).toMatchObject([{ groups: [] }]);
  expect(await ours.list({ groupId: theirs.group.id })).toEqual([]);
});

test('staff are told who was added, who was in already, and who had left', async () => {
  const { api, group, add, putInGroup } = await givenOffice();
  const leaver = await given.user();
  await putInGroup(await add({ name: 'Luis Vega', email: leaver.email }));
  await leaveGroup(context, leaver.id, group.id);
  await putInGroup(await add());
  await add();

  expect(await api.addContactsToGroup(group.id, everyone)).toMatchObject({
    added: 1,
    alreadyIn: 1,
    leftCount: 1,
    left: [{ name: 'Luis Vega' }],
  });
});

test('a contact who is taken out gets neither the group’s mail nor its texts', async () => {
  const { api, group, add, agreeToTexts, reachedBy } = await givenOffice();
  const [going, staying] = [await add({ phone: newPhone() }), await add()];
  await agreeToTexts(going.phone);
  await api.addContactsToGroup(group.id, everyone);

  await api.removeContactsFromGroup(group.id, { contactIds: [going.id] });

  expect(await reachedBy(group)).toEqual([staying.email]);
});

test('taking a contact out logs the end of their agreement to the group’s texts', async () => {
  const { api, parish, group, add, agreeToTexts } = await givenOffice();
  const number = await agreeToTexts((await add({ phone: newPhone() })).phone);
  await api.addContactsToGroup(group.id, everyone);
  await chooseChannels(
    context,
    number.id,
    { parishId: parish.id, groupId: group.id },
    { sms: true },
  );

  await api.removeContactsFromGroup(group.id, everyone);

  const log = context.db.selectFrom('smsConsents').where('groupId', '=', group.id);
  expect(await log.select('consented').execute()).toContainEqual({ consented: false });
});

test('an editor may not put contacts in a group', async () => {
  const { parish, group } = await givenOffice();
  const { api } = await given.staff(parish, 'editor');

  await expect(api.addContactsToGroup(group.id, everyone)).rejects.toMatchObject({ status: 403 });
});

test('each change to the contacts is in the activity log', async () => {
  const { api, parish, group, add, edit } = await givenOffice();

  await edit(await add(), { name: 'Ana Vega' });
  await api.addContactsToGroup(group.id, everyone);
  await api.removeContactsFromGroup(group.id, everyone);

  const log = context.db.selectFrom('activity').where('parishId', '=', parish.id);
  expect(await log.select('action').execute()).toEqual(
    expect.arrayContaining([
      { action: 'added a contact' },
      { action: 'corrected a contact' },
      { action: 'added a contact to' },
      { action: 'took a contact out of' },
    ]),
  );
});
