import { recordReach } from '@parish/server/features/messaging/reach/reach-history';
import { expect, test } from 'vitest';
import { newPhone } from '../accounts/codes';
import { startContactsServer } from './contacts-server';

const { given, givenOffice, context } = await startContactsServer();

function countAt(instant: string) {
  return recordReach({ ...context, clock: { ...context.clock, now: () => new Date(instant) } });
}

test('someone who gets both mail and texts is one person', async () => {
  const { add, agreeToTexts, reach } = await givenOffice();

  await agreeToTexts((await add({ phone: newPhone() })).phone);

  expect((await reach()).today).toMatchObject({ people: 1, email: 1, sms: 1 });
});

test('a couple who share a number are two people', async () => {
  const { add, agreeToTexts, reach } = await givenOffice();
  const { phone } = await add({ phone: newPhone() });
  await add({ phone });

  await agreeToTexts(phone);

  expect((await reach()).today).toMatchObject({ people: 2, email: 2, sms: 1 });
});

test('those whom no channel reaches are not counted', async () => {
  const { add, importRow, reach } = await givenOffice();

  await add({ email: null, phone: newPhone() });
  await importRow((await add()).email, 'Unsubscribed');

  expect((await reach()).today.people).toBe(0);
});

test('the address of a deleted account counts like any other', async () => {
  const { add, reach } = await givenOffice();
  const former = await given.user();
  await former.api.deleteMe();

  await add({ email: former.email });

  expect((await reach()).today).toMatchObject({ people: 1, push: 0, email: 1, sms: 0 });
});

test('the first count of each day is kept, by the parish’s own calendar', async () => {
  const { add, reach } = await givenOffice();

  await countAt('2027-01-04T00:07:00-06:00');
  await add();
  await countAt('2027-01-04T23:07:00-06:00');
  await countAt('2027-01-05T00:07:00-06:00');

  expect((await reach()).earlier).toMatchObject([
    { date: '2027-01-04', people: 0 },
    { date: '2027-01-05', people: 1 },
  ]);
});

test('the composer counts each of a group’s people once, and only if they would get it', async () => {
  const { api, parish, group, add, agreeToTexts, putInGroup } = await givenOffice();
  const byBoth = await add({ phone: newPhone() });
  await agreeToTexts(byBoth.phone);
  await putInGroup(byBoth);
  await putInGroup(await add({ email: null, phone: newPhone() }));

  const reach = await api.getReach(parish.id, { groupId: group.id });

  expect(reach).toEqual({ people: 1, push: 0, email: 1, sms: 1 });
});
