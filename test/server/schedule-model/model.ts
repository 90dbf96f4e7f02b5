// A parish's schedule as a secretary would keep it on paper, with every date written out.
// It follows times.md and special-days.md, in docs/staff.
// It must import nothing from the product, or it would share its faults.
import { christmas, type Feast, feasts, triduum } from './dates';

/** One date of a series, a single event, or one day of a festival. */
export interface Time {
  kind: 'mass' | 'confession' | 'funeral' | 'festival';
  title: string;
  date: string;
  hour: string;
  series?: Series;
  season?: string | null;

  // What was changed for this date alone.
  ownTitle?: string;
  movedTo?: { date: string; hour: string };
  cancelled?: boolean;
  intention?: string;

  /** What staff said of it on a day's sheet. That holds only while it is on that day. */
  answer?: Answer;
  /** The answers that wait on days which its series has left, in case it returns. */
  answersLeftBehind?: Record<string, Answer | undefined>;
}

interface Answer {
  date: string;
  kept?: boolean;
  keptIfClosed?: boolean;
  countsForFeast?: boolean;
}

export interface Series {
  daysInWeek: number;
  lastDate?: string;
}

/** A series as the imported file has it. */
export interface FileEvent {
  series: Series;
  title: string;
  date: string;
  hour: string;
  removedDates: string[];
}

export interface Model {
  times: Time[];
  closedDates: Set<string>;
  file: FileEvent[];
}

const evening = '16:00';

export const titleOf = (time: Time) => time.ownTitle ?? time.title;
export const dateOf = (time: Time) => (time.movedTo ?? time).date;
const hourOf = (time: Time) => (time.movedTo ?? time).hour;
export const nameOf = (time: Time) => `${dateOf(time)} ${hourOf(time)} ${titleOf(time)}`;

export function timesOnCalendar(model: Model): Time[] {
  return model.times.filter(isOnCalendar);
}

export function isOnCalendar(time: Time): boolean {
  return isInSeason(time) && !isAfterItsSeries(time);
}

/** An imported Mass at the time of a typed series is shown as one, which the model does not describe. */
export function hasImportedCopy({ times, file }: Model): boolean {
  const startOf = (time: Time) => `${dateOf(time)} ${hourOf(time)}`;
  const isImported = (time: Time) => file.some(({ series }) => series === time.series);
  const importedStarts = new Set(times.filter(isImported).map(startOf));

  return times
    .filter((time) => time.kind === 'mass' && time.series && !isImported(time))
    .some((time) => importedStarts.has(startOf(time)));
}

export function statusOf(model: Model, time: Time): 'on' | 'off' | 'unconfirmed' {
  if (model.closedDates.has(dateOf(time))) return isKeptIfClosed(time) ? 'on' : 'off';
  if (!isKept(time)) return 'off';

  const needsAnswer = isRegular(time) && feasts.some((feast) => isOnSheet(time, feast));

  return needsAnswer && answerOf(time)?.kept === undefined ? 'unconfirmed' : 'on';
}

export function isKept(time: Time): boolean {
  const isOffForTriduum = time.kind === 'mass' && isRegular(time) && triduum.includes(time.date);

  return !time.cancelled && (answerOf(time)?.kept ?? !isOffForTriduum);
}

/** The date of the feast for which a Mass counts. */
export function countsFor(time: Time): string | undefined {
  const feast = feasts.find(({ date, eve }) => [date, eve].includes(dateOf(time)));
  if (!feast || time.kind !== 'mass') return undefined;

  const suggested = dateOf(time) === feast.date || isEveningMass(time);

  return (answerOf(time)?.countsForFeast ?? suggested) ? feast.date : undefined;
}

export function isOnSheet(time: Time, { days, eve }: Pick<Feast, 'days' | 'eve'>): boolean {
  return days.includes(dateOf(time)) || (dateOf(time) === eve && isEveningMass(time));
}

/** Christmas's sheet opens without the regular times of the day and of the evening before. */
export function isUntickedForChristmas(time: Time): boolean {
  const { date, hour } = time;
  const isAtChristmas = date === christmas.date || (date === christmas.eve && hour >= evening);

  return isAtChristmas && isRegular(time) && answerOf(time)?.kept === undefined;
}

export function giveAnswer(time: Time, answer: Omit<Answer, 'date'>) {
  time.answer = { ...answerOf(time), ...answer, date: dateOf(time) };
}

/** A moved date that is back where its series has it is an ordinary date again. */
export function change(time: Time, fields: Partial<Time>) {
  Object.assign(time, fields);

  if (dateOf(time) === time.date && hourOf(time) === time.hour) delete time.movedTo;
}

export function followSeriesTo(time: Time, date: string) {
  if (!time.movedTo) {
    time.answersLeftBehind = { ...time.answersLeftBehind, [time.date]: time.answer };
    time.answer = time.answersLeftBehind[date];
  }

  change(time, { date });
}

function answerOf(time: Time): Answer | undefined {
  return time.answer?.date === dateOf(time) ? time.answer : undefined;
}

function isKeptIfClosed(time: Time): boolean {
  const staysOnByItself = time.kind === 'festival' && isKept(time);

  return !time.cancelled && (answerOf(time)?.keptIfClosed ?? staysOnByItself);
}

function isRegular(time: Time): boolean {
  return time.series !== undefined && time.movedTo === undefined;
}

function isEveningMass(time: Time): boolean {
  return time.kind === 'mass' && hourOf(time) >= evening;
}

function isAfterItsSeries({ date, series }: Time): boolean {
  return series?.lastDate !== undefined && date > series.lastDate;
}

function isInSeason({ date, season }: Time): boolean {
  if (!season) return true;

  const [first, last] = season.split('/');
  const day = date.slice(5);

  return first <= last ? day >= first && day <= last : day >= first || day <= last;
}
