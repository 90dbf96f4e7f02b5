import { randomUUID } from 'node:crypto';
import { formOfEvent, loadEditable, saveEdit } from '@parish/editing';
import { expect, test } from 'vitest';
import { eveningMass, startEventsServer } from './parish-office';

const { given, officeWithEveningMass, parishOffice } = await startEventsServer();

async function editingSecondDate(scope) {
  const office = await officeWithEveningMass();
  const target = { scope, id: office.event.id, originalStart: '2027-01-13T18:00' };
  const editable = await loadEditable(office.api, target);
  const base = formOfEvent(editable, office.parish.timezone);
  const draft = {
    ...base,
    base,
    title: 'Healing Mass',
    newId: randomUUID(),
    version: editable.version,
  };

  return { ...office, target, draft };
}

test('a date that a colleague cancels while it is being edited stays cancelled', async () => {
  const { api, event, target, draft, occurrences } = await editingSecondDate('one');
  await given.cancelledOccurrence(event, target.originalStart);
  const { theirs } = await saveEdit(api, target, draft);

  await saveEdit(api, target, { ...draft, version: theirs.version });

  expect(await occurrences('2027-01-13', '2027-01-13')).toMatchObject([
    { title: 'Healing Mass', cancelled: true },
  ]);
});

test.each(['one', 'following'])(
  'an edit of scope %s learns that a colleague has retimed its series',
  async (scope) => {
    const { api, event, target, draft } = await editingSecondDate(scope);
    await api.editEvent(event.id, { ...event, start: '2027-01-06T18:30' });

    expect(await saveEdit(api, target, draft)).toEqual({ kind: 'dateGone' });
  },
);

test('an empty rule means that the event does not repeat', async () => {
  const { api, parish } = await parishOffice();

  const event = await api.createEvent(parish.id, { ...eveningMass, rrule: '' });

  expect(event.rrule).toBeNull();
});
