import { Church } from '@parish/contract';
import { expect, test } from 'vitest';
import { eveningMass, startEventsServer } from './parish-office';

const { given, guest, officeWithEveningMass, parishOffice } = await startEventsServer();

const unplaced = { lat: null, lng: null };
const inTucson = { lat: expect.closeTo(32.2, 1), lng: expect.closeTo(-111, 1) };

async function officeWithChurch() {
  const office = await parishOffice();
  const { api } = await given.staff(office.parish, 'admin');

  return { ...office, admin: api, church: await given.church(office.parish) };
}

test("a parish's other churches come with it, in order of name", async () => {
  const { parish, admin, church } = await officeWithChurch();

  const added = await admin.addChurch(parish.id, { ...church, name: 'Holy Cross' });

  const { churches } = await guest.getParish(parish.id);
  expect(churches).toEqual([Church.parse(added), Church.parse(church)]);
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

test('a church without a position is placed at the centre of its ZIP', async () => {
  const { parish, admin, church } = await officeWithChurch();

  const added = await admin.addChurch(parish.id, {
    ...church,
    ...unplaced,
    postalCode: '85701-1234',
  });

  expect(added).toMatchObject(inTucson);
});

test.each(['00000', 'K1A 0B1'])(
  'a church at the unknown ZIP %s needs a position',
  async (postalCode) => {
    const { parish, admin, church } = await officeWithChurch();

    const adding = admin.addChurch(parish.id, { ...church, ...unplaced, postalCode });

    await expect(adding).rejects.toThrow('give a latitude and longitude');
  },
);

test('half a position is refused', async () => {
  const { parish, admin, church } = await officeWithChurch();

  const adding = admin.addChurch(parish.id, { ...church, lng: null });

  await expect(adding).rejects.toThrow('The longitude must be given with the latitude');
});

test('a church that was placed by its ZIP follows a corrected ZIP', async () => {
  const { parish, admin } = await officeWithChurch();
  const church = await given.church(parish, unplaced);

  const saved = await admin.editChurch(church.id, { ...church, postalCode: '85701' });

  expect(saved).toMatchObject(inTucson);
});

test('a typed position outlasts a corrected ZIP', async () => {
  const { admin, church } = await officeWithChurch();

  const saved = await admin.editChurch(church.id, { ...church, postalCode: '62701' });

  expect(saved).toMatchObject({ lat: church.lat, lng: church.lng });
});

test('the second of two people to edit a church is told', async () => {
  const { admin, church } = await officeWithChurch();
  await admin.editChurch(church.id, { ...church, name: 'First' });

  await expect(admin.editChurch(church.id, { ...church, name: 'Second' })).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('a church saved again after a lost reply is no clash', async () => {
  const { admin, church } = await officeWithChurch();
  const saved = await admin.editChurch(church.id, { ...church, name: 'First' });

  expect(await admin.editChurch(church.id, { ...church, name: 'First' })).toEqual(saved);
});

test('a corrected ZIP saved again after a lost reply is no clash', async () => {
  const { parish, admin } = await officeWithChurch();
  const church = await given.church(parish, unplaced);
  const corrected = { ...church, postalCode: '85701' };
  const saved = await admin.editChurch(church.id, corrected);

  expect(await admin.editChurch(church.id, corrected)).toEqual(saved);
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
