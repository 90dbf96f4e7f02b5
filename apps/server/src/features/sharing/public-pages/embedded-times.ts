import { parishPagePath, wallTimeAt, type Occurrence, type Parish } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { getParish } from '../../parishes/details/get-parish';
import { listOccurrences } from '../../schedule/events/list-occurrences';
import { linkRow } from './parts';
import { timetable } from './timetable';
import { weekSection } from './week-section';
import { wording } from './wording';

/** So that Holy Week shows from Ash Wednesday on. */
const daysAhead = 49;

export async function embeddedTimesPage(
  context: Context,
  id: string,
  language: Language,
): Promise<Page> {
  const words = wording[language];
  const parish = await getParish(context, id);
  const today = wallTimeAt(context.clock.now(), parish.timezone).slice(0, 10);

  const unknown = html`<p class="notice">${words.timesUnknown}. ${words.askTheParish}</p>`;
  const sections = parish.closedAt
    ? [html`<p class="notice">${words.closed}</p>`]
    : [
        parish.massTimesUnknown ? unknown : null,
        await weekSection(context, parish, today, language),
        await laterSection(context, parish, today, language),
      ];

  return {
    title: words.parishTimes(parish.name),
    language,
    body: html`${sections} ${linkRow(`${parishPagePath(id)}?language=${language}`, words.fullPage)}`,
  };
}

/** Each later day that is not as usual, with all of its times. */
async function laterSection(
  context: Context,
  parish: Parish,
  today: string,
  language: Language,
): Promise<SafeHtml | null> {
  const [from, to] = [addDays(today, 7), addDays(today, daysAhead)];
  const occurrences = await listOccurrences(context, { parishIds: [parish.id], from, to });

  const dates = [...new Set(occurrences.flatMap(unusualDatesOf))]
    .filter((date) => date >= from && date <= to)
    .sort();
  if (dates.length === 0) return null;

  return html`<section>
    <h2 class="rubric">${wording[language].laterChanges}</h2>
    ${timetable(parish, occurrences, dates, language)}
  </section>`;
}

function unusualDatesOf(occurrence: Occurrence): string[] {
  const { category, occasion, routine, cancelled, countsFor, passionLiturgy } = occurrence;
  if (occasion) return [];

  const isExtraOrMoved = !routine && ['mass', 'confession', 'adoration'].includes(category);
  const isUnusual = isExtraOrMoved || cancelled || countsFor !== undefined || passionLiturgy;

  return isUnusual ? [occurrence.localDate] : (occurrence.cancelledDates ?? []);
}
