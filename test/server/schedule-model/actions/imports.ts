// Each action changes the parish's calendar file, and imports the whole file again.
import { weekdayOf } from '../dates';
import { change, type FileEvent, type Model } from '../model';
import type { Action, Choices } from './action';
import { writeOutSeries } from './series';

export const importNewMass: Action = (model, { number, weekday, hour }) => {
  const title = `Mass ${number}`;
  const times = writeOutSeries([weekday], { kind: 'mass', title, hour });
  const event = { series: times[0].series, title, date: times[0].date, hour, removedDates: [] };

  // An import takes such a Mass for the one already here, which the model does not describe.
  const isTaken = model.times.some(
    (time) => time.hour === hour && weekdayOf(time.date) === weekday,
  );
  if (isTaken) return undefined;

  return {
    words: `Import the calendar, which gains ${title}, every ${weekday} at ${hour}`,
    atDesk: (desk) => desk.importFile([...model.file, event]),
    inModel() {
      model.file.push(event);
      model.times.push(...times);
    },
  };
};

export const importNewTitle: Action = (model, choices) =>
  importField(model, choices, 'title', `Mass ${choices.number}`);

export const importNewHour: Action = (model, choices) =>
  importField(model, choices, 'hour', choices.hour);

export const importRemovedDate: Action = (model, { busyDates, pick }) => {
  const event = pick(model.file);
  if (!event) return undefined;

  const date = pick(busyDates.filter((day) => weekdayOf(day) === weekdayOf(event.date)));
  const time = timesOf(model, event).find((each) => each.date === date);
  if (!time || event.removedDates.includes(date)) return undefined;

  const removedDates = [...event.removedDates, date];

  return {
    words: `Import the calendar, in which ${event.title} loses ${date}`,
    atDesk: (desk) => desk.importFile(fileWith(model, event, { removedDates })),
    inModel() {
      change(time, { cancelled: true });
      event.removedDates = removedDates;
    },
  };
};

function importField(model: Model, { pick }: Choices, field: 'title' | 'hour', value: string) {
  const event = pick(model.file);
  if (!event) return undefined;

  return {
    words: `Import the calendar, in which ${event.title} has the ${field} ${value}`,
    atDesk: (desk) => desk.importFile(fileWith(model, event, { [field]: value })),
    inModel() {
      const unchangedByStaff = timesOf(model, event).filter((time) => time[field] === event[field]);
      for (const time of unchangedByStaff) change(time, { [field]: value });

      event[field] = value;
    },
  };
}

function timesOf(model: Model, event: FileEvent) {
  return model.times.filter(({ series }) => series === event.series);
}

function fileWith(model: Model, event: FileEvent, changes: Partial<FileEvent>) {
  return model.file.map((each) => (each === event ? { ...event, ...changes } : each));
}
