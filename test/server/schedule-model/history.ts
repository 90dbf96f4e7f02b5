// A history is a random list of steps, each done both at the parish's desk and in the model.
import fc from 'fast-check';
import { importNewHour, importNewMass, importNewTitle, importRemovedDate } from './actions/imports';
import {
  addFestival,
  addFuneral,
  bookIntentions,
  cancelDate,
  moveDate,
  renameDate,
  restoreDate,
} from './actions/one-date';
import {
  addConfession,
  addWeekdayMass,
  addWeeklyMass,
  changeHour,
  changeSeason,
  changeTitle,
  changeWeekday,
  deleteSeries,
} from './actions/series';
import { addMassOnSheet, answerSheet, closeDay, reopenDay } from './actions/special-days';
import { feasts, inSameWeek, weekdays } from './dates';
import type { Desk } from './desk';
import { hasImportedCopy, type Model } from './model';

const arrivals = [addWeeklyMass, addWeekdayMass, addConfession, importNewMass];
const commonActions = [changeHour, changeWeekday, moveDate, cancelDate, restoreDate, answerSheet];
const allActions = [
  ...arrivals,
  ...commonActions,
  ...[changeTitle, changeSeason, deleteSeries, renameDate, addFuneral, addFestival],
  ...[closeDay, reopenDay, addMassOnSheet, importNewTitle, importNewHour, importRemovedDate],
];

const stepOf = (actions) =>
  fc.record({
    action: fc.constantFrom(...actions),
    percent: fc.nat(99),
    day: fc.nat(13),
    hour: fc.constantFrom('08:15', '10:00', '15:00', '17:00', '19:30'),
    weekday: fc.constantFrom(...weekdays),
    season: fc.constantFrom('12-20/03-01', '03-01/12-24', '01-01/06-30', null),
    scope: fc.constantFrom('following', 'all'),
    ticks: fc.array(fc.record({ on: fc.boolean(), countsForFeast: fc.boolean() }), {
      minLength: 1,
    }),
  });

const startOfDaylightSaving = '2028-03-12';
const notableDates = [...feasts.map(({ date }) => date), startOfDaylightSaving];

// A failing history is made shorter by leaving steps out. Simpler choices would explain no more.
const stepsOf = (actions, count: number) =>
  fc.tuple(
    ...Array.from({ length: count }, () => fc.option(fc.noShrink(stepOf(actions)), { freq: 20 })),
  );

export const histories = fc.noBias(
  fc.record({
    busyWeeks: fc.noShrink(fc.subarray(notableDates, { minLength: 2, maxLength: 2 })),
    firstSteps: stepsOf(arrivals, 3),
    laterSteps: stepsOf([...allActions, ...commonActions], 25),
  }),
);

/** The same history, in which the Masses get intentions as soon as the first have arrived. */
export function withIntentions(history) {
  return { ...history, firstSteps: [...history.firstSteps, { action: bookIntentions }] };
}

/** Adds each step's words to `story` before it is taken, so that a refused step is told too. */
export async function play({ busyWeeks, firstSteps, laterSteps }, desk: Desk, story: string[]) {
  const model: Model = { times: [], closedDates: new Set(), file: [] };
  const busyDates = busyWeeks.flatMap((date) => weekdays.map((day) => inSameWeek(date, day)));

  for (const { action, percent, day, ...choices } of [...firstSteps, ...laterSteps].filter(
    Boolean,
  )) {
    const number = story.length + 1;
    const pick = (items) => items[Math.floor((items.length * percent) / 100)];

    const chosen = { ...choices, number, busyDates, date: busyDates[day], pick };

    const trial = structuredClone(model);
    action(trial, chosen)?.inModel();

    const step = action(model, chosen);
    if (!step || hasImportedCopy(trial)) continue;

    story.push(`${number}. ${step.words}.`);
    await step.atDesk(desk);
    step.inModel();
  }

  return model;
}
