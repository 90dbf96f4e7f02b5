// Does random things to a parish's schedule, and holds each view of it against `model.ts`.
// SCHEDULE_MODEL_EFFORT=10 tries ten times as many histories, and SCHEDULE_MODEL_SEED=2 tries others.
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { goodFriday, timezone } from './dates';
import { deskOf } from './desk';
import { histories, play, withIntentions } from './history';
import { countsFor, nameOf, statusOf, timesOnCalendar } from './model';
import { readApi, readFeed, readNearMe, readPage } from './views';

const effort = Number(process.env.SCHEDULE_MODEL_EFFORT ?? 1);
const seed = Number(process.env.SCHEDULE_MODEL_SEED ?? 1);

// Shortening a failed history stops in time for it to be printed.
const timeLimit = 60_000 * effort;
const options = { timeout: timeLimit + 30_000 };

const server = await startTestServer({ PROCESS_ROLE: 'api' });
afterAll(server.stop);

const takesPlace = ({ status }) => status !== 'off';
const lines = (times) => times.map(({ name, status }) => `${name}: ${status}`).toSorted();
const feastLines = (times) =>
  times
    .filter((time) => takesPlace(time) && time.countsFor)
    .map((time) => `${time.name}: counts for ${time.countsFor}`)
    .toSorted();
const isOffered = (time) => takesPlace(time) && time.intention;
const intentionLines = (times) =>
  times
    .filter(isOffered)
    .map(({ name, intention }) => `${name}: ${intention}`)
    .toSorted();

test('the API gives every time, and the feast that it counts for', options, ({ task }) =>
  afterAnyHistory(task.name, async (parish, expected) => {
    const given = await readApi(server, parish);

    expect(lines(given)).toEqual(lines(expected));
    expect(feastLines(given)).toEqual(feastLines(expected));
  }),
);

test('near me finds the Masses that take place, and no funeral', options, ({ task }) =>
  afterAnyHistory(task.name, async (parish, expected) => {
    const masses = expected.filter(takesPlace).filter(({ kind }) => kind === 'mass');

    expect(lines(await readNearMe(server, parish))).toEqual(lines(masses));
  }),
);

test('the public page shows every time, and strikes out those that are off', options, ({ task }) =>
  afterAnyHistory(task.name, async (parish, expected) => {
    expect(lines(await readPage(server, parish))).toEqual(lines(expected));
  }),
);

test('the feed has the times that take place', options, ({ task }) =>
  afterAnyHistory(task.name, async (parish, expected) => {
    expect(lines(await readFeed(server, parish))).toEqual(lines(expected.filter(takesPlace)));
  }),
);

test('an intention is with its Mass, or else waits for staff', options, ({ task }) =>
  afterAnyHistory(
    task.name,
    async (parish, expected, { model, desk }) => {
      // A Mass that is moved to Good Friday is taken for that day's liturgy.
      const offered = expected.filter(isOffered).filter(({ name }) => !name.startsWith(goodFriday));
      const waiting = model.times
        .flatMap(({ intention }) => intention ?? [])
        .filter((text) => offered.every(({ intention }) => intention !== text));

      expect(intentionLines(await readApi(server, parish))).toEqual(intentionLines(offered));
      expect((await desk.waitingIntentions()).map(({ text }) => text).toSorted()).toEqual(
        waiting.toSorted(),
      );
    },
    histories.map(withIntentions),
  ),
);

/** A test's name goes into its seed, so that each view is tried on other histories. */
async function afterAnyHistory(testName: string, check, tried = histories) {
  const property = fc.asyncProperty(tried, async (history) => {
    const { parish, desk } = await newParish();
    const story: string[] = [];

    try {
      const model = await play(history, desk, story);

      await check(parish, expectedTimes(model), { model, desk });
    } catch (cause) {
      throw new Error(['It differs from the model after:', ...story].join('\n'), { cause });
    }
  });

  const result = await fc.check(property, {
    seed: crc32(testName, seed),
    numRuns: 6 * effort,
    skipAllAfterTimeLimit: timeLimit,
  });

  // fast-check's own report would bury the story under the raw choices.
  if (result.failed) throw result.errorInstance ?? new Error('The histories ran out of time.');
}

async function newParish() {
  server.clock.set('2027-12-01T15:00:00Z');

  // Near me would find the parishes of earlier histories.
  await server.given.noParishes();

  const parish = await server.given.parish({ timezone });
  const { api } = await server.given.staff(parish, 'editor');

  return { parish, desk: deskOf(api, parish.id) };
}

function expectedTimes(model) {
  return timesOnCalendar(model).map((time) => ({
    name: nameOf(time),
    kind: time.kind,
    status: statusOf(model, time),
    countsFor: countsFor(time),
    intention: time.intention,
  }));
}
