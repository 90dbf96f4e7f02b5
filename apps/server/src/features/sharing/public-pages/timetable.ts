import {
  minutesBetween,
  minutesInDay,
  type Occurrence,
  type Parish,
  runningByDate,
} from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { describeSeason, dotted, laterDayLabel, nightOf, titleIn } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import { formats } from './formats';
import { asWritten } from './parts';
import { wording } from './wording';

/** Each day under its date and its name in the Church's calendar. */
export function timetable(
  parish: Parish,
  occurrences: Occurrence[],
  dates: string[],
  language: Language,
): SafeHtml[] {
  return [...runningByDate(dates, occurrences)].map(([date, ofDay]) => {
    const day = calendarDay(date, parish.calendarRegion, language);

    return html`<article class="day">
      <h3>${formats[language].day(date)}</h3>
      <small>${day?.celebrations[0].title}</small>
      <dl>${ofDay.map((occurrence) => entry(occurrence, date, language))}</dl>
    </article>`;
  });
}

function entry(occurrence: Occurrence, date: string, language: Language): SafeHtml {
  const { start, allDay, church, location, notes, cancelled, cancelReason } = occurrence;
  const title = titleIn(occurrence, language);
  const words = wording[language];
  const format = formats[language];
  const laterDay = laterDayLabel(occurrence, date, language);
  const time = laterDay ?? (allDay ? words.allDay : format.time(start));

  if (cancelled) {
    return html`<dt><s>${time}</s></dt>
      <dd>
        <s>${dotted(title, church?.name)}</s>
        <p class="warning">${cancelReason ? words.cancelledFor[cancelReason] : words.cancelled}</p>
      </dd>`;
  }

  const night = !laterDay && !allDay && nightOf(start, language);
  const end = !laterDay && endOf(occurrence, language);
  const spoken = occurrence.language && format.language(occurrence.language);
  const season = occurrence.season && describeSeason(occurrence.season, language);
  const details = dotted(night, end && words.until(end), season, spoken, church?.name, location);
  const warning = occurrence.unconfirmed ? html`<p class="warning">${words.usualTime}</p>` : null;

  return html`<dt>${time}</dt>
    <dd>${title} ${details && html`<p>${details}</p>`} ${warning} ${asWritten(notes)}</dd>`;
}

/** Nothing for a Mass or a single whole day, whose end goes without saying. */
function endOf({ category, allDay, localDate, start, end }: Occurrence, language: Language) {
  const format = formats[language];
  const endDate = end.slice(0, 10);

  if (allDay) {
    const lastDay = addDays(endDate, -1);
    return lastDay > localDate ? format.day(lastDay) : undefined;
  }
  if (category === 'mass' || end === start) return undefined;

  const isLong = minutesBetween(start.slice(0, 16), end.slice(0, 16)) >= minutesInDay;
  return isLong ? `${format.day(endDate)}, ${format.time(end)}` : format.time(end);
}
