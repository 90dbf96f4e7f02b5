import { feasts } from '../dates';
import {
  change,
  dateOf,
  giveAnswer,
  isKept,
  isOnSheet,
  isUntickedForChristmas,
  countsFor,
  type Model,
  nameOf,
  type Time,
  timesOnCalendar,
} from '../model';
import type { Action, Choices } from './action';

export const closeDay: Action = (model, { date }) =>
  saveClosedDates(model, `Close ${date}`, date, model.closedDates.union(new Set([date])));

export const reopenDay: Action = (model, { pick }) => {
  const date = pick([...model.closedDates]);
  if (!date) return undefined;

  return saveClosedDates(
    model,
    `Reopen ${date}`,
    date,
    model.closedDates.difference(new Set([date])),
  );
};

export const answerSheet: Action = (model, choices) => {
  const sheet = pickSheet(model, choices);
  if (!sheet) return undefined;

  const ticks = sheet.times.map((time, index) => {
    const { on, countsForFeast } = choices.ticks[index % choices.ticks.length];
    const box = model.closedDates.has(dateOf(time)) ? 'keptIfClosed' : 'kept';
    const words = on
      ? `keep ${nameOf(time)}, ${feastWords(countsForFeast)}`
      : `cancel ${nameOf(time)}`;

    return { time, on, words, answer: { [box]: on, countsForFeast } };
  });

  return {
    words: [`Save the sheet of ${sheet.date}`, ...ticks.map(({ words }) => words)].join('; '),
    atDesk: (desk) => desk.saveSheet(sheet.date, { closedDates: sheet.closedDates, ticks }),
    inModel() {
      confirmAsShown(sheet);

      for (const { time, on, answer } of ticks) {
        giveAnswer(time, answer);
        if (on) keep(time);
      }
    },
  };
};

export const addMassOnSheet: Action = (model, choices) => {
  const { number, hour, ticks, pick } = choices;
  const sheet = pickSheet(model, choices);
  if (!sheet) return undefined;

  const date = pick(sheet.days);
  const { countsForFeast } = ticks[0];
  const answer = { date, kept: true, keptIfClosed: model.closedDates.has(date), countsForFeast };
  const mass: Time = { kind: 'mass', title: `Mass ${number}`, date, hour, answer };

  return {
    words: `Save the sheet of ${sheet.date}; add ${nameOf(mass)}, ${feastWords(countsForFeast)}`,
    atDesk: (desk) => desk.saveSheet(date, { closedDates: sheet.closedDates, added: [mass] }),
    inModel() {
      confirmAsShown(sheet);
      model.times.push(mass);
    },
  };
};

function saveClosedDates(model: Model, words: string, date: string, closed: Set<string>) {
  const sheet = sheetOf(model, date);
  const closedDates = sheet.days.filter((day) => closed.has(day));

  return {
    words,
    atDesk: (desk) => desk.saveSheet(date, { closedDates }),
    inModel() {
      confirmAsShown(sheet);
      model.closedDates = closed;

      // A day that is closed a second time starts again with nothing kept.
      for (const { answer } of model.times) {
        if (answer && !closed.has(answer.date)) delete answer.keptIfClosed;
      }
    },
  };
}

function pickSheet(model: Model, { busyDates, pick }: Choices) {
  const feastDates = feasts.map(({ date }) => date).filter((date) => busyDates.includes(date));
  const date = pick([...feastDates, ...model.closedDates]);

  return date && sheetOf(model, date);
}

function sheetOf(model: Model, date: string) {
  const feast = feasts.find(({ days }) => days.includes(date));
  const { days, eve } = feast ?? { days: [date] };

  return {
    date,
    days,
    feast,
    closedDates: days.filter((day) => model.closedDates.has(day)),
    times: timesOnCalendar(model).filter((time) => isOnSheet(time, { days, eve })),
  };
}

/** Any save of a feast's sheet makes answers of what it only suggested. */
function confirmAsShown({ feast, times }: ReturnType<typeof sheetOf>) {
  if (!feast) return;

  for (const time of times) {
    const kept = isKept(time) && !isUntickedForChristmas(time);

    giveAnswer(time, { kept, countsForFeast: countsFor(time) !== undefined });
  }
}

/** A tick undoes a cancellation. Given on a closed day, it still holds when the day reopens. */
function keep(time: Time) {
  change(time, { cancelled: false });
  giveAnswer(time, { kept: true });
}

function feastWords(countsForFeast: boolean): string {
  return countsForFeast ? 'for the feast' : 'not for the feast';
}
