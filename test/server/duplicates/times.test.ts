import { expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { startPublishersDesk } from './publishers-desk';

const { given, merge, publisher, server, weekOf } = await startPublishersDesk();

const directory = csv(
  'ID,Name,Street,State,ZIP',
  'duplicate,Holy Magi,1 Elm St,IL,62704',
  'kept,St. Ita,1 Elm St,IL,62704',
);

const timesFile = (...rows) =>
  csv('Parish ID,Category,Day,Time Start,Pattern,Date,Language,Time End,Location', ...rows);

async function givenListed(...rows) {
  await publisher.importDirectory(directory);
  await publisher.importTimes(timesFile(...rows));
  const [duplicate, kept] = (await publisher.listDirectory()).parishes;

  return { kept, duplicate };
}

/** From Sunday 10 January on, each written like `10 09:00`. */
async function startsOf(parish) {
  return (await weekOf(parish)).map(({ start }) => `${start.slice(8, 10)} ${start.slice(11, 16)}`);
}

test('a Mass that both listed is there once, beside those that only one did', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Sun,9:00 AM',
    'kept,Mass,Mon,8:00 AM',
    'duplicate,Mass,Mon,8:00 AM',
    'duplicate,Mass,Tue,8:00 AM',
  );

  await merge(duplicate, kept);

  expect(await startsOf(kept)).toEqual(['10 09:00', '11 08:00', '12 08:00']);
});

test('a Mass gains the language that only the duplicate named', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Sun,9:00 AM',
    'duplicate,Mass,Sun,9:00 AM,,,Spanish',
  );

  await merge(duplicate, kept);

  expect(await weekOf(kept)).toMatchObject([{ language: 'es' }]);
});

test('the duplicate’s two Masses at one hour stay two', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Sun,9:00 AM',
    'duplicate,Mass,Sun,9:00 AM,,,Polish',
    'duplicate,Mass,Sun,9:00 AM,,,Spanish',
  );

  await merge(duplicate, kept);

  expect((await weekOf(kept)).map(({ language }) => language).sort()).toEqual(['es', 'pl']);
});

test('a First Friday Mass gives way to one on every Friday at that hour', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Fri,8:00 AM,First Friday',
    'duplicate,Mass,Fri,8:00 AM',
  );

  await merge(duplicate, kept);

  expect((await publisher.getSchedule(kept.id)).rows).toMatchObject([
    { weekdays: ['FR'], weeks: [] },
  ]);
});

test('a Mass on a date is not added where the weekly one falls', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Tue,8:00 AM',
    'duplicate,Mass,,8:00 AM,,2027-01-12',
    'duplicate,Mass,,7:00 PM,,2027-01-12',
  );

  await merge(duplicate, kept);

  expect(await startsOf(kept)).toEqual(['12 08:00', '12 19:00']);
});

test('importing the times again after a merge changes none', async () => {
  const rows = [
    'kept,Mass,Sun,9:00 AM',
    'duplicate,Mass,Sun,9:00 AM',
    'duplicate,Mass,Mon,8:00 AM',
  ];
  const { kept, duplicate } = await givenListed(...rows);
  await merge(duplicate, kept);

  await publisher.importTimes(timesFile(...rows));

  expect(await startsOf(kept)).toEqual(['10 09:00', '11 08:00']);
});

test('a First Friday’s longer Adoration stays beside the weekly one', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Adoration,Fri,9:00 AM,,,,10:00 AM',
    'duplicate,Adoration,Fri,9:00 AM,First Friday,,,9:00 PM',
  );

  await merge(duplicate, kept);

  const { rows } = await publisher.getSchedule(kept.id);
  expect(rows.map(({ end }) => end).sort()).toEqual(['10:00', '21:00']);
});

test.each([
  ['languages', 'English', 'Spanish'],
  ['places', ',,Crypt', ',,Hall'],
])(
  'Masses at one hour in two %s stay two through an import after a merge',
  async (_, one, other) => {
    const { kept, duplicate } = await givenListed('kept,Mass,Sun,9:00 AM');
    await merge(duplicate, kept);

    await publisher.importTimes(
      timesFile(
        'kept,Mass,Sun,9:00 AM',
        `duplicate,Mass,Sun,9:00 AM,,,${one}`,
        `duplicate,Mass,Sun,9:00 AM,,,${other}`,
      ),
    );

    expect(await startsOf(kept)).toEqual(['10 09:00', '10 09:00']);
  },
);

test('the kept Mass continues the series of the duplicate’s, which a reminder may hold', async () => {
  const { kept, duplicate } = await givenListed(
    'kept,Mass,Sun,9:00 AM',
    'duplicate,Mass,Sun,9:00 AM',
  );
  const [[ofKept], [ofDuplicate]] = [await weekOf(kept), await weekOf(duplicate)];

  await merge(duplicate, kept);

  expect(await weekOf(duplicate)).toMatchObject([
    { eventId: ofKept.eventId, firstEventId: ofDuplicate.eventId },
  ]);
});

test('times that the kept parish’s staff keep are not touched', async () => {
  const { kept, duplicate } = await givenListed('duplicate,Mass,Sun,9:00 AM');
  await (await given.staff(kept)).api.importSchedule(kept.id, 'Sunday Mass 10:30 am');
  const before = await weekOf(kept);

  await merge(duplicate, kept);

  expect(await weekOf(kept)).toEqual(before);
});

test('times that the publisher entered for the duplicate replace the directory’s', async () => {
  const { kept, duplicate } = await givenListed('kept,Mass,Sun,9:00 AM');
  await publisher.importSchedule(duplicate.id, 'Sunday Mass 10:30 am');

  await merge(duplicate, kept);

  expect(await startsOf(kept)).toEqual(['10 10:30']);
});

test('the kept parish gains the standing notes that it lacked', async () => {
  const { kept, duplicate } = await givenListed('kept,Mass,Sun,9:00 AM');
  const note = (parish, position, text) => ({
    parishId: parish.id,
    position,
    category: 'confession',
    text,
  });
  await server.context.db
    .insertInto('standingNotes')
    .values([
      note(kept, 0, 'By appointment'),
      note(duplicate, 0, 'By appointment'),
      note(duplicate, 1, 'Before Mass'),
    ])
    .execute();

  const { standingNotes } = await merge(duplicate, kept);

  expect(standingNotes.map(({ text }) => text)).toEqual(['By appointment', 'Before Mass']);
});

test('times that the kept parish gains keep the date on which they were listed', async () => {
  const { kept, duplicate } = await givenListed('duplicate,Mass,Sun,9:00 AM');
  await given.timesListed(duplicate, '2026-11-01T12:00:00.000Z');

  expect(await merge(duplicate, kept)).toMatchObject({ timesListedAt: '2026-11-01T12:00:00.000Z' });
});
