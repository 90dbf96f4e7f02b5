import { expect, test } from 'vitest';
import { startPublishersDesk } from './publishers-desk';

const { given, givenTwins, guest, merge, publisher, server, weekOf } = await startPublishersDesk();

async function givenMerged() {
  const { kept, duplicate } = await givenTwins();
  await merge(duplicate, kept);

  return { kept, duplicate };
}

const textAt = async (path) => (await fetch(server.url + path)).text();

test('the old id gives the kept parish', async () => {
  const { kept, duplicate } = await givenMerged();

  expect(await guest.getParish(duplicate.id)).toMatchObject({ id: kept.id, name: kept.name });
});

test('the old id follows a second merge', async () => {
  const { kept, duplicate } = await givenMerged();
  const last = await given.parish();

  await merge(kept, last);

  expect(await guest.getParish(duplicate.id)).toMatchObject({ id: last.id });
});

test('Masses asked for by the old id carry the old id, which an installed app looks for', async () => {
  const { kept, duplicate } = await givenMerged();
  const mass = await given.event(kept);

  expect(await weekOf(duplicate)).toMatchObject([{ eventId: mass.id, parishId: duplicate.id }]);
});

test('asking by both ids gives each Mass once', async () => {
  const { kept, duplicate } = await givenMerged();
  await given.event(kept);

  expect(await weekOf(kept, duplicate)).toMatchObject([{ parishId: kept.id }]);
});

test('the old id gives the bulletins', async () => {
  const { kept, duplicate } = await givenMerged();
  const { id } = await given.bulletin(kept);

  expect(await guest.listBulletins(duplicate.id)).toMatchObject({ bulletins: [{ id }] });
});

test('the old id gives the groups', async () => {
  const { kept, duplicate } = await givenMerged();
  const { id } = await given.group(kept);

  expect(await guest.listGroups(duplicate.id)).toMatchObject({ groups: [{ id }] });
});

test('starring the old id stars the kept parish', async () => {
  const { kept, duplicate } = await givenMerged();
  const { api } = await given.user();

  expect(await api.addFavorite(duplicate.id)).toMatchObject({ parishes: [{ id: kept.id }] });
});

test('a no that a phone sends late, under the old id, counts for the kept parish', async () => {
  const { kept, duplicate } = await givenMerged();
  const { api } = await given.member(kept);

  const { parishes } = await api.setParishChannels(duplicate.id, { email: false });

  expect(parishes).toMatchObject([{ id: kept.id, channels: { email: false } }]);
});

test('the old link opens the kept parish’s public page', async () => {
  const { duplicate } = await givenMerged();

  expect(await textAt(`/parishes/${duplicate.id}`)).toContain('St. Brendan</h1>');
});

test('the old calendar feed has the kept parish’s events', async () => {
  const { kept, duplicate } = await givenMerged();
  await given.event(kept, { title: 'Family Mass' });

  expect(await textAt(`/v1/parishes/${duplicate.id}/calendar.ics`)).toContain('Family Mass');
});

test('closing the old id from a stale page does not close the kept parish', async () => {
  const { duplicate } = await givenMerged();

  await expect(publisher.setParishClosed(duplicate.id, true)).rejects.toMatchObject({
    status: 404,
  });
});

test('the old id shows a day that the kept parish has closed', async () => {
  const { kept, duplicate } = await givenMerged();
  await given.event(kept, { start: '2027-01-10T09:00' });

  await (await given.staff(kept)).api.cancelDay(kept.id, '2027-01-10');

  expect(await weekOf(duplicate)).toMatchObject([{ cancelled: true }]);
});
