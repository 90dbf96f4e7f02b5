import { addDays, byDay, datesFrom, firstDate, inSameWeek, lastDate, weekdayOf } from '../dates';
import {
  change,
  dateOf,
  followSeriesTo,
  isOnCalendar,
  type Model,
  nameOf,
  type Time,
  timesOnCalendar,
} from '../model';
import type { Action, Choices } from './action';

const scopeWords = { all: 'all dates of its series', following: 'those following' };

export const addWeeklyMass: Action = (model, { number, weekday, hour }) =>
  addSeries(model, [weekday], { kind: 'mass', title: `Mass ${number}`, hour });

export const addWeekdayMass: Action = (model, { number, hour }) =>
  addSeries(model, ['Wed', 'Thu', 'Fri'], { kind: 'mass', title: `Mass ${number}`, hour });

export const addConfession: Action = (model, { number, weekday, hour }) =>
  addSeries(model, [weekday], { kind: 'confession', title: `Confession ${number}`, hour });

export const changeTitle: Action = (model, choices) =>
  changeField(model, choices, 'title', `Renamed ${choices.number}`);

export const changeHour: Action = (model, choices) =>
  changeField(model, choices, 'hour', choices.hour);

export const changeSeason: Action = (model, choices) =>
  changeField(model, choices, 'season', choices.season);

export const changeWeekday: Action = (model, choices) => {
  const { scope, weekday, pick } = choices;
  const time = pick(datesOfSeries(model, choices).filter(({ series }) => series?.daysInWeek === 1));
  if (!time || weekdayOf(time.date) === weekday) return undefined;
  if (leavesNoDate(model, time, (each) => ({ date: inSameWeek(each.date, weekday) })))
    return undefined;

  return {
    words: `Change the weekday to ${weekday} for ${nameOf(time)} and ${scopeWords[scope]}`,
    atDesk: (desk) => desk.editSeries(time, scope, { weekday }),
    inModel() {
      for (const each of inScope(model, time, scope)) {
        followSeriesTo(each, inSameWeek(each.date, weekday));
      }
    },
  };
};

export const deleteSeries: Action = (model, choices) => {
  const { scope, pick } = choices;
  const time = pick(datesOfSeries(model, choices));
  if (!time) return undefined;

  return {
    words: `Delete ${nameOf(time)} and ${scopeWords[scope]}`,
    atDesk: (desk) => desk.delete(time, scope),
    inModel() {
      time.series.lastDate = addDays(scope === 'all' ? firstDate : time.date, -1);
    },
  };
};

/** The dates of series that a step may choose from. */
export function datesOfSeries(model: Model, { busyDates }: Choices): Time[] {
  return timesOnCalendar(model).filter((time) => time.series && busyDates.includes(dateOf(time)));
}

export function writeOutSeries(days: string[], fields: Omit<Time, 'date'>): Time[] {
  const series = { daysInWeek: days.length };

  return datesFrom(firstDate, lastDate)
    .filter((date) => days.includes(weekdayOf(date)))
    .map((date) => ({ ...fields, series, season: null, date }));
}

function addSeries(model: Model, days: string[], fields: Omit<Time, 'date'>) {
  const times = writeOutSeries(days, fields);

  return {
    words: `Add ${fields.title}, every ${days.join(', ')} at ${fields.hour}`,
    atDesk: (desk) => desk.add(times[0], { rrule: `FREQ=WEEKLY;${byDay(days)}` }),
    inModel: () => model.times.push(...times),
  };
}

function changeField(model: Model, choices: Choices, field: keyof Time, value: string | null) {
  const { scope, pick } = choices;
  const time = pick(datesOfSeries(model, choices));
  if (!time || time[field] === value) return undefined;
  if (leavesNoDate(model, time, () => ({ [field]: value }))) return undefined;

  return {
    words: `Change the ${field} to ${value ?? 'none'} for ${nameOf(time)} and ${scopeWords[scope]}`,
    atDesk: (desk) => desk.editSeries(time, scope, { [field]: value }),
    inModel() {
      for (const each of inScope(model, time, scope)) change(each, { [field]: value });
    },
  };
}

/** The product refuses such an edit. */
function leavesNoDate(model: Model, from: Time, changesOf: (time: Time) => Partial<Time>): boolean {
  const following = inScope(model, from, 'following');

  return !following.some((time) => isOnCalendar({ ...time, ...changesOf(time) }));
}

function inScope(model: Model, from: Time, scope: Choices['scope']): Time[] {
  return model.times.filter(
    ({ series, date }) => series === from.series && (scope === 'all' || date >= from.date),
  );
}
