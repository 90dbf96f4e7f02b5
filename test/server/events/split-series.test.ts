import { randomUUID } from 'node:crypto';
import { loadEditable } from '@parish/editing';
import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { given, officeWithEveningMass } = await startEventsServer();

const second = '2027-01-13T18:00';
const third = '2027-01-20T18:00';
const hourAt = (date, hour) => ({ start: `${date}T${hour}:00`, end: `${date}T${hour + 1}:00` });

/** Wednesdays at 18:00, and at 19:00 from 20 January. */
async function officeWithSplitMass() {
  const office = await officeWithEveningMass();
  const { api, event } = office;
  const later = await api.editFollowing(event.id, third, { ...event, ...hourAt('2027-01-20', 19) });

  async function editAll({ id }, changes) {
    await api.editEvent(id, { ...(await api.getEvent(id)), ...changes });
  }

  async function editFromSecond(changes) {
    const shown = await loadEditable(api, {
      scope: 'following',
      id: event.id,
      originalStart: second,
    });
    await api.editFollowing(event.id, second, { ...shown, ...changes });
  }

  return { ...office, pieces: { earlier: event, later }, editAll, editFromSecond };
}

test('a split series is listed once, with its own end', async () => {
  const { api, parish } = await officeWithSplitMass();

  const { events } = await api.listSeries(parish.id);

  expect(events).toMatchObject([
    {
      rrule: 'FREQ=WEEKLY',
      pieces: [{ start: '2027-01-06T18:00' }, { start: '2027-01-20T19:00' }],
    },
  ]);
});

test.each(['earlier', 'later'])(
  'a title for all dates, from the %s piece, reaches both',
  async (name) => {
    const { pieces, editAll, occurrences } = await officeWithSplitMass();

    await editAll(pieces[name], { title: 'Sung Mass' });

    expect(await occurrences('2027-01-13', '2027-01-20')).toMatchObject([
      { title: 'Sung Mass', originalStart: second },
      { title: 'Sung Mass', originalStart: '2027-01-20T19:00' },
    ]);
  },
);

test.each(['earlier', 'later'])(
  'deleting all dates from the %s piece leaves none',
  async (name) => {
    const { api, pieces, calendar } = await officeWithSplitMass();
    const { id, version } = await api.getEvent(pieces[name].id);

    await api.deleteEvent(id, version);

    expect(await calendar()).toEqual([]);
  },
);

test.each([
  ['earlier', hourAt('2027-01-05', 18)],
  ['later', hourAt('2027-01-19', 19)],
])('all dates go to Tuesday alike from the %s piece', async (name, tuesday) => {
  const { pieces, editAll, calendar } = await officeWithSplitMass();

  await editAll(pieces[name], tuesday);

  expect(await calendar()).toEqual(['01-05 18:00', '01-12 18:00', '01-19 19:00', '01-26 19:00']);
});

test('a season that is given to all dates and taken back loses no piece', async () => {
  const { pieces, editAll, calendar } = await officeWithSplitMass();
  await editAll(pieces.later, { season: '06-01/08-31' });

  await editAll(pieces.later, { season: null });

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00', '01-20 19:00', '01-27 19:00']);
});

test('an earlier "this and following" reaches the later piece', async () => {
  const { editFromSecond, calendar } = await officeWithSplitMass();

  await editFromSecond(hourAt('2027-01-13', 17));

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 17:00', '01-20 17:00', '01-27 17:00']);
});

test('deleting an earlier "this and following" takes the later piece', async () => {
  const { api, event, latest, calendar } = await officeWithSplitMass();

  await api.deleteFollowing(event.id, second, (await latest()).version);

  expect(await calendar()).toEqual(['01-06 18:00']);
});

test.each(['FREQ=WEEKLY', 'FREQ=WEEKLY;UNTIL=20270131', 'FREQ=WEEKLY;COUNT=4'])(
  'giving the earlier piece %s doubles no date',
  async (rrule) => {
    const { event, editAll, calendar } = await officeWithSplitMass();

    await editAll(event, { rrule });

    expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00', '01-20 19:00', '01-27 19:00']);
  },
);

test('a later piece that begins sooner takes over a cancelled date', async () => {
  const { event, pieces, editAll, calendar } = await officeWithSplitMass();
  await given.cancelledOccurrence(event, second);

  await editAll(pieces.later, hourAt('2027-01-13', 19));

  expect(await calendar('2027-01-06', '2027-01-13')).toEqual([
    '01-06 18:00',
    '01-13 19:00 cancelled',
  ]);
});

test('an editor of one piece is told of a colleague’s change to another', async () => {
  const { api, event, pieces } = await officeWithSplitMass();
  await given.cancelledOccurrence(event, second);

  await expect(api.deleteEvent(pieces.later.id, pieces.later.version)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('a split that is corrected after a lost reply leaves the earlier dates alone', async () => {
  const { api, event, calendar } = await officeWithEveningMass();
  const edit = { ...event, newId: randomUUID() };
  await api.editFollowing(event.id, third, { ...edit, ...hourAt('2027-01-20', 19) });

  await api.editFollowing(event.id, third, { ...edit, ...hourAt('2027-01-20', 20) });

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00', '01-20 20:00', '01-27 20:00']);
});

test('"this and following" from a first date can be sent again', async () => {
  const { api, event } = await officeWithEveningMass();
  const edit = { ...event, ...hourAt('2027-01-06', 19), newId: randomUUID() };
  const saved = await api.editFollowing(event.id, event.start, edit);

  expect(await api.editFollowing(event.id, event.start, edit)).toEqual(saved);
});

test('a split is one line of the activity log', async () => {
  const { parish } = await officeWithSplitMass();
  const { api } = await given.staff(parish, 'admin');

  const { activity } = await api.listActivity(parish.id);

  expect(activity.filter(({ subject }) => subject === 'Evening Mass')).toMatchObject([
    { action: 'changed the later dates of' },
    { action: 'added the event' },
  ]);
});

test('removing a split series from the regular times leaves none of it', async () => {
  const { api, parish, calendar } = await officeWithSplitMass();

  await api.saveSchedule(parish.id, { ...(await api.getSchedule(parish.id)), rows: [] });

  expect(await calendar()).toEqual([]);
});

test('a language given in the regular times reaches both pieces', async () => {
  const { api, parish, occurrences } = await officeWithSplitMass();
  const schedule = await api.getSchedule(parish.id);

  await api.saveSchedule(parish.id, {
    ...schedule,
    rows: [{ ...schedule.rows[0], language: 'es' }],
  });

  expect(await occurrences('2027-01-13', '2027-01-20')).toMatchObject([
    { language: 'es', originalStart: second },
    { language: 'es', originalStart: '2027-01-20T19:00' },
  ]);
});
