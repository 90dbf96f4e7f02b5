import { addDays, goodFriday } from '../dates';
import { anHourFrom } from '../desk';
import {
  change,
  dateOf,
  giveAnswer,
  isKept,
  type Model,
  nameOf,
  statusOf,
  type Time,
} from '../model';
import type { Action, Choices } from './action';
import { datesOfSeries } from './series';

export const moveDate: Action = (model, choices) => {
  const { date, hour } = choices;
  const time = pickTakingPlace(model, choices);
  if (!time) return undefined;

  return {
    words: `Move ${nameOf(time)} to ${date} ${hour}`,
    atDesk: (desk) => desk.editDate(time, anHourFrom(date, hour)),
    inModel: () => change(time, { movedTo: { date, hour } }),
  };
};

export const renameDate: Action = (model, choices) => {
  const title = `Renamed ${choices.number}`;
  const time = pickTakingPlace(model, choices);
  if (!time) return undefined;

  return {
    words: `Change the title to ${title} for ${nameOf(time)} alone`,
    atDesk: (desk) => desk.editDate(time, { title }),
    inModel: () => change(time, { ownTitle: title }),
  };
};

export const cancelDate: Action = (model, choices) => {
  const time = pickTakingPlace(model, choices);
  if (!time) return undefined;

  return {
    words: `Cancel ${nameOf(time)}`,
    atDesk: (desk) => desk.setCancelled(time, true),
    inModel: () => change(time, { cancelled: true }),
  };
};

export const restoreDate: Action = (model, choices) => {
  const off = datesOfSeries(model, choices).filter((time) => statusOf(model, time) === 'off');
  const time = choices.pick(off);
  if (!time) return undefined;

  return {
    words: `Restore ${nameOf(time)}`,
    atDesk: (desk) => desk.setCancelled(time, false),
    inModel() {
      change(time, { cancelled: false });

      if (!isKept(time)) giveAnswer(time, { kept: true });
      if (model.closedDates.has(dateOf(time))) giveAnswer(time, { keptIfClosed: true });
    },
  };
};

export const bookIntentions: Action = (model, choices) => {
  const free = datesOfSeries(model, choices).filter(
    (time) => time.kind === 'mass' && !time.intention && statusOf(model, time) !== 'off',
  );
  const masses = free.filter((time) => dateOf(time) !== goodFriday);
  const textOf = (time: Time) => `For ${nameOf(time)}`;

  return {
    words: 'Give each free Mass of the busy weeks an intention',
    async atDesk(desk) {
      for (const time of masses) await desk.book(time, textOf(time));
    },
    inModel() {
      for (const time of masses) time.intention = textOf(time);
    },
  };
};

export const addFuneral: Action = (model, { number, date, hour }) => {
  const funeral: Time = { kind: 'funeral', title: `Funeral Mass ${number}`, date, hour };

  return {
    words: `Add ${nameOf(funeral)}`,
    atDesk: (desk) => desk.add(funeral),
    inModel() {
      model.times.push(funeral);

      if (model.closedDates.has(date)) giveAnswer(funeral, { keptIfClosed: true });
    },
  };
};

export const addFestival: Action = (model, { number, date, hour }) => {
  const first: Time = { kind: 'festival', title: `Festival ${number}`, date, hour };
  const second = { ...first, date: addDays(date, 1), hour: '00:00' };
  const third = { ...first, date: addDays(date, 2), hour: '00:00' };

  return {
    words: `Add ${nameOf(first)}, until ${third.date} 20:00`,
    atDesk: (desk) => desk.add(first, { end: `${third.date}T20:00` }),
    inModel: () => model.times.push(first, second, third),
  };
};

function pickTakingPlace(model: Model, choices: Choices): Time | undefined {
  return choices.pick(
    datesOfSeries(model, choices).filter((time) => statusOf(model, time) !== 'off'),
  );
}
