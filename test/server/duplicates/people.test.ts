import { expect, test } from 'vitest';
import { newPhone } from '../accounts/codes';
import { startPublishersDesk } from './publishers-desk';

const { given, givenTwins, guest, merge, server } = await startPublishersDesk();

const favoritesOf = async ({ api }) => (await api.listFavorites()).parishes;

const rowsOf = (table, parish) =>
  server.context.db.selectFrom(table).selectAll().where('parishId', '=', parish.id).execute();

test('a favorite keeps its place and its channels', async () => {
  const { kept, duplicate } = await givenTwins();
  const [first, last] = [await given.parish(), await given.parish()];
  const channels = { push: false, email: true, sms: true };
  const member = await given.member(first);
  await given.favorite(member, duplicate, channels);
  await given.favorite(member, last);

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([
    { id: first.id },
    { id: kept.id, channels },
    { id: last.id },
  ]);
});

test('someone who had both has one, in the earlier place', async () => {
  const { kept, duplicate } = await givenTwins();
  const between = await given.parish();
  const member = await given.member(duplicate);
  await given.favorite(member, between);
  await given.favorite(member, kept);

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([{ id: kept.id }, { id: between.id }]);
});

test('push or email that was turned off for either stays off', async () => {
  const { kept, duplicate } = await givenTwins();
  const member = await given.member(kept, { channels: { push: false } });
  await given.favorite(member, duplicate, { email: false });

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([{ channels: { push: false, email: false } }]);
});

test('texts that were asked of one and never refused of the other go on', async () => {
  const { kept, duplicate } = await givenTwins();
  const member = await given.member(kept, { phone: newPhone() });
  await given.favorite(member, duplicate);
  await member.api.setParishChannels(duplicate.id, { sms: true });

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([{ channels: { sms: true } }]);
});

test('texts stop for someone whose last word on them was no', async () => {
  const { kept, duplicate } = await givenTwins();
  const member = await given.member(kept, { phone: newPhone(), channels: { sms: true } });
  await given.favorite(member, duplicate, { sms: true });
  await member.api.setParishChannels(duplicate.id, { sms: false });

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([{ channels: { sms: false } }]);
});

test('someone who left the kept parish gets no email from it through the duplicate', async () => {
  const { kept, duplicate } = await givenTwins();
  const member = await given.member(kept);
  await member.api.removeFavorite(kept.id, { leaveGroups: false });
  await given.favorite(member, duplicate);

  await merge(duplicate, kept);

  expect(await favoritesOf(member)).toMatchObject([{ channels: { email: false } }]);
});

test('someone who left the duplicate is kept off the kept parish’s contact mail', async () => {
  const { kept, duplicate } = await givenTwins();
  const member = await given.member(duplicate);
  await member.api.removeFavorite(duplicate.id, { leaveGroups: false });

  await merge(duplicate, kept);

  expect(await rowsOf('parishChoices', kept)).toMatchObject([{ userId: member.id, hasLeft: true }]);
});

const claim = { name: 'Ana Ruiz', position: 'Secretary', phone: '217-555-0142' };

test('a claim to the duplicate becomes a claim to the kept parish', async () => {
  const { kept, duplicate } = await givenTwins();
  const { id } = await (await given.user()).api.claimParish(duplicate.id, claim);

  await merge(duplicate, kept);

  expect(await rowsOf('claims', kept)).toMatchObject([{ id, status: 'waiting' }]);
});

test('someone who claimed both has one claim', async () => {
  const { kept, duplicate } = await givenTwins();
  const { api } = await given.user();
  await api.claimParish(duplicate.id, claim);
  await api.claimParish(kept.id, claim);

  await merge(duplicate, kept);

  expect(await rowsOf('claims', kept)).toHaveLength(1);
});

test('a report of wrong times goes to the kept parish', async () => {
  const { kept, duplicate } = await givenTwins();
  await guest.reportTimes(duplicate.id, { text: 'Sunday Mass is at 10' });

  await merge(duplicate, kept);

  expect(await rowsOf('timeReports', kept)).toMatchObject([{ text: 'Sunday Mass is at 10' }]);
});
