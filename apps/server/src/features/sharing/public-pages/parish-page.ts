import {
  appleCalendarLink,
  bulletinPagePath,
  googleCalendarLink,
  parishFeedPath,
  parishPagePath,
  wallTimeAt,
  type BulletinSummary,
} from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import type { Language } from '@parish/liturgy/vocabulary';
import { addressOf } from '@parish/presentation';
import type { Context } from '../../../context';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { findLatestBulletin } from '../../bulletins/editions/read-bulletins';
import { getParish } from '../../parishes/details/get-parish';
import { getShortName } from '../../parishes/details/short-names';
import { formats } from './formats';
import { contactSections, parishActions, parishMasthead } from './parish-face';
import { footer, linkRow, openAppButton, previewImage } from './parts';
import { unknownTimesSections } from './unknown-times';
import { weekSection } from './week-section';
import { wording } from './wording';

export async function parishPage(context: Context, id: string, language: Language): Promise<Page> {
  const { settings, clock } = context;
  const words = wording[language];
  const path = parishPagePath(id);

  const parish = await getParish(context, id);
  const today = wallTimeAt(clock.now(), parish.timezone).slice(0, 10);
  const latest = await findLatestBulletin(context, id);
  const bulletin = latest && bulletinSection(latest, language);
  const shown = parish.photo ? { picture: parish.photo, title: parish.name } : latest?.cover;

  const sections = parish.closedAt
    ? [html`<p class="notice">${words.closed}</p>`, bulletin]
    : [
        parishActions(parish, language),
        parish.massTimesUnknown ? await unknownTimesSections(context, parish, language) : null,
        await weekSection(context, parish, today, language),
        bulletin,
        parish.hasStaff ? joinSection(await getShortName(context.db, id), language) : null,
        ...contactSections(parish, language),
        subscribeSection(settings.PUBLIC_URL + parishFeedPath(id), language),
      ];

  return {
    title: parish.name,
    language,
    colour: calendarDay(today, parish.calendarRegion, language)?.celebrations[0].colour,
    preview: {
      url: settings.PUBLIC_URL + path,
      description: parish.closedAt ? words.closed : words.timesAt(addressOf(parish)),
      image: previewImage(settings, shown),
    },
    masthead: parishMasthead(parish),
    body: html`${sections} ${openAppButton(path, language)} ${footer(language)}`,
  };
}

function bulletinSection({ id, title, editionDate }: BulletinSummary, language: Language) {
  return html`<section class="screen-only">
    <h2 class="rubric">${wording[language].latestBulletin}</h2>
    ${linkRow(bulletinPagePath(id), title, editionDate && formats[language].date(editionDate))}
  </section>`;
}

function joinSection(shortName: string, language: Language): SafeHtml {
  const words = wording[language];

  return html`<section class="screen-only">
    <h2 class="rubric">${words.stayInTouch}</h2>
    ${linkRow(`/${shortName}?language=${language}`, words.join)}
  </section>`;
}

function subscribeSection(feedUrl: string, language: Language): SafeHtml {
  const words = wording[language];

  return html`<section class="screen-only">
    <h2 class="rubric">${words.subscribe}</h2>
    ${linkRow(appleCalendarLink(feedUrl), words.appleCalendar)}
    ${linkRow(googleCalendarLink(feedUrl), words.googleCalendar, words.googleNeedsComputer)}
    <p class="row"><small>${words.otherCalendars}</small> <code>${feedUrl}</code></p>
  </section>`;
}
