import { expect, test } from 'vitest';
import { eveningMass, given, guest, officeWithEveningMass, parishOffice } from './parish-office';

async function officeWithChurch() {
  const office = await parishOffice();
  const { api } = await given.staff(office.parish, 'admin');

  return { ...office, admin: api, church: await given.church(office.parish) };
}

test("a parish's other churches come with it, in order of name", async () => {
  const { parish, admin, church } = await officeWithChurch();

  const added = await admin.addChurch(parish.id, { ...church, name: 'Holy Cross' });

  expect((await guest.getParish(parish.id)).churches).toEqual([added, church]);
});

test('an editor may not add a church', async () => {
  const { parish, api, church } = await officeWithChurch();

  await expect(api.addChurch(parish.id, church)).rejects.toMatchObject({ status: 403 });
});

test("an occurrence has its church's latest address", async () => {
  const { parish, admin, church, occurrences } = await officeWithChurch();
  await given.event(parish, { churchId: church.id });

  await admin.editChurch(church.id, { ...church, street: '9 Mill Street' });

  expect(await occurrences()).toMatchObject([{ church: { street: '9 Mill Street' } }]);
});

test("an event cannot be at another parish's church", async () => {
  const { parish, api } = await parishOffice();
  const { id: churchId } = await given.church(await given.parish());

  await expect(api.createEvent(parish.id, { ...eveningMass, churchId })).rejects.toMatchObject({
    code: 'unknown_church',
  });
});

test('a church without events can be removed', async () => {
  const { parish, admin, church } = await officeWithChurch();

  await admin.removeChurch(church.id);

  expect((await guest.getParish(parish.id)).churches).toEqual([]);
});

test('a church is kept while an event is held there', async () => {
  const { parish, admin, church } = await officeWithChurch();
  await given.event(parish, { churchId: church.id });

  await expect(admin.removeChurch(church.id)).rejects.toMatchObject({ code: 'church_in_use' });
});

test('a church is kept while one date of a series is held there', async () => {
  const { parish, event } = await officeWithEveningMass();
  const { api } = await given.staff(parish, 'admin');
  const church = await given.church(parish);
  await api.editOccurrence(event.id, event.start, { ...event, churchId: church.id });

  await expect(api.removeChurch(church.id)).rejects.toMatchObject({ code: 'church_in_use' });
});
