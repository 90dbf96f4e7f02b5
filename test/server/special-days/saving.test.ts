import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addedMass, dailyMass, editOf, startSheetServer } from './sheet-desk';

const { given, deskWith } = await startSheetServer();

const holyDay = '2027-12-08';
const noon = `${holyDay}T12:00`;

test('a save that is repeated after a lost reply adds nothing twice', async () => {
  const { api, parish, open } = await deskWith(dailyMass);
  const edit = editOf(await open(holyDay), { added: [addedMass(noon)] });
  const first = await api.saveDaySheet(parish.id, holyDay, edit);

  expect(await api.saveDaySheet(parish.id, holyDay, edit)).toEqual(first);
});

test('the second of two editors is told', async () => {
  const { api, parish, open, save } = await deskWith(dailyMass);
  const stale = editOf(await open(holyDay));
  await save(holyDay, { added: [addedMass(noon)] });

  await expect(api.saveDaySheet(parish.id, holyDay, stale)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('a sheet does not undo a cancellation that a colleague made while it was open', async () => {
  const { api, parish, event, open } = await deskWith(dailyMass);
  const stale = editOf(await open(holyDay));
  await given.cancelledOccurrence(event, `${holyDay}T08:00`);

  await expect(api.saveDaySheet(parish.id, holyDay, stale)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('a second save edits one added time and deletes another', async () => {
  const { save, calendar } = await deskWith();
  const mass = addedMass(noon);
  await save(holyDay, { added: [mass, addedMass(`${holyDay}T19:00`)] });

  await save(holyDay, { added: [{ ...mass, start: `${holyDay}T12:10` }] });

  expect(await calendar(holyDay, holyDay)).toEqual(['12-08 12:10']);
});

test('editing an added time keeps its notes', async () => {
  const { event, save, on } = await deskWith({ start: noon, notes: 'With the school' });

  await save(holyDay, { added: [addedMass(`${holyDay}T13:00`, { id: event.id })] });

  expect(await on(holyDay)).toMatchObject([{ notes: 'With the school' }]);
});

test.each([
  ['on another day', { start: '2027-12-09T12:00', end: '2027-12-09T13:00' }, 'bad_input'],
  ['that ends before it starts', { end: `${holyDay}T11:00` }, 'bad_input'],
  ['at an unknown church', { churchId: 'nowhere' }, 'unknown_church'],
])('a sheet with a time %s is refused, and nothing of it is stored', async (_, fields, code) => {
  const { open, save } = await deskWith(dailyMass);
  const before = await open(holyDay);

  const saving = save(holyDay, { added: [addedMass(`${holyDay}T07:00`), addedMass(noon, fields)] });

  await expect(saving).rejects.toMatchObject({ code });
  expect(await open(holyDay)).toEqual(before);
});

test('an added time cannot take the id of another parish’s event', async () => {
  const { save } = await deskWith();
  const { event } = await deskWith({ start: noon });

  await expect(save(holyDay, { added: [addedMass(noon, { id: event.id })] })).rejects.toMatchObject(
    {
      code: 'conflict',
    },
  );
});

async function tell({ api, parish }, { version }) {
  const message = { id: randomUUID(), title: 'Holy day', body: 'Mass is at 8:00.' };
  const told = { sheetDate: holyDay, sheetVersion: version };

  await api.submitMessage(parish.id, { ...message, told });
}

test.each([
  [true, false],
  [false, true],
])('a told sheet that is saved with kept: %s has changedSince: %s', async (kept, changedSince) => {
  const desk = await deskWith(dailyMass);
  await tell(desk, await desk.save(holyDay));

  const { told } = await desk.save(holyDay, { answer: { kept } });

  expect(told).toEqual({ at: expect.any(String), changedSince });
});
