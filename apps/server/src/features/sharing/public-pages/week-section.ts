import { wallTimeAt, type Parish } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { standingNoteRows, standingNotesOf } from '@parish/presentation';
import type { Context } from '../../../context';
import { html, type SafeHtml } from '../../../pages/html';
import { withLinks } from '../../../pages/with-links';
import { listOccurrences } from '../../schedule/events/list-occurrences';
import { formats } from './formats';
import { timetable } from './timetable';
import { wording } from './wording';

export async function weekSection(
  context: Context,
  parish: Parish,
  today: string,
  language: Language,
): Promise<SafeHtml | null> {
  const words = wording[language];

  const to = addDays(today, 6);
  const occurrences = await listOccurrences(context, { parishIds: [parish.id], from: today, to });
  const days = timetable(parish, occurrences, datesBetween(today, to), language);
  const notes = standingNotes(parish, today, language);

  // The page has already said that the times are not known.
  if (parish.massTimesUnknown && days.length === 0 && !notes) return null;

  return html`<section>
    <h2 class="rubric">${words.weekAhead}</h2>
    ${days.length > 0 ? days : html`<p>${words.nothingScheduled}</p>`} ${notes}
    <small>
      ${words.inZone(formats[language].zone(parish.timezone))} ${timesSource(parish, language)}
    </small>
  </section>`;
}

function standingNotes(parish: Parish, today: string, language: Language): SafeHtml | null {
  const rows = standingNoteRows(standingNotesOf(parish, today, language), language);
  if (rows.length === 0) return null;

  const entries = rows.map(
    ({ label, value }) =>
      html`<dt>${label}</dt>
        <dd>${withLinks(value)}</dd>`,
  );

  return html`<article class="day">
    <h3>${wording[language].standingNotes}</h3>
    <dl>${entries}</dl>
  </article>`;
}

function timesSource({ timesConfirmedAt, timesListedAt, timezone }: Parish, language: Language) {
  const words = wording[language];
  const dateOf = (instant: string) =>
    formats[language].date(wallTimeAt(new Date(instant), timezone).slice(0, 10));

  if (timesConfirmedAt) return words.confirmedOn(dateOf(timesConfirmedAt));
  if (timesListedAt) return words.listedOn(dateOf(timesListedAt));

  return words.unconfirmed;
}
