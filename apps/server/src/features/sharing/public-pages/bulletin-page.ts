import {
  bulletinPagePath,
  hasContent,
  parishPagePath,
  type Block,
  type BulletinPage,
  type ScheduleRow,
} from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import type { Language } from '@parish/liturgy/vocabulary';
import { addressOf, scheduleLayoutOf, withoutIntentionLines } from '@parish/presentation';
import type { Context } from '../../../context';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { withLinks } from '../../../pages/with-links';
import { getPublishedBulletin, noSuchBulletin } from '../../bulletins/editions/read-bulletins';
import { getParish } from '../../parishes/details/get-parish';
import { pictureBlock, printedPages } from './bulletin-pictures';
import { formats } from './formats';
import { asWritten, figure, footer, openAppButton, previewImage } from './parts';
import { wording } from './wording';

const ornament = html`<div class="ornament" aria-hidden="true">
  <svg width="12" height="18"><path d="M6 0v18M0 6h12" /></svg>
</div>`;

export async function bulletinPage(
  context: Context,
  id: string,
  language: Language,
): Promise<Page> {
  const { parishId, title, editionDate, cover, blocks, pages } = await getPublishedBulletin(
    context,
    id,
  );
  if (editionDate === null) throw noSuchBulletin();

  const parish = await getParish(context, parishId);
  const date = formats[language].date(editionDate);
  const path = bulletinPagePath(id);

  return {
    title,
    language,
    colour: calendarDay(editionDate, parish.calendarRegion, language)?.celebrations[0].colour,
    preview: {
      url: context.settings.PUBLIC_URL + path,
      description: `${parish.name} · ${date}`,
      image: previewImage(context.settings, cover),
    },
    masthead: html`<p class="rubric">${parish.name}</p>
      <h1>${title}</h1>
      <p class="aside">${date}</p>
      ${cover && figure(cover.picture, cover.title, cover.credit)}`,
    body: html`${ornament}
      <div class="edition">
        ${blocks.filter(hasContent).map((block) => blockOf(block, pages, language))}
      </div>
      ${printedPages(pages, language)}
      <div class="colophon centred">
        ${ornament}
        <p class="rubric">${parish.name}</p>
        <small>${addressOf(parish)}<br />${parish.phone}</small>
      </div>
      <p class="screen-only centred">
        <a href="${parishPagePath(parishId)}">${wording[language].parishTimes(parish.name)}</a>
      </p>
      ${openAppButton(path, language)} ${footer(language)}`,
  };
}

function blockOf(block: Block, pages: BulletinPage[], language: Language) {
  const { type, title, rows = [] } = block;
  const text = block.text && withoutIntentionLines(block.text);
  const heading = title && html`<h3>${title}</h3>`;

  switch (type) {
    case 'heading':
      return html`<h2>${text}</h2>`;
    case 'paragraph':
      return asWritten(text);
    case 'image':
      return pictureBlock(block, pages, language);
    case 'announcement':
      return html`<div class="notice">${heading} ${asWritten(text)}</div>`;
    case 'schedule':
      return html`${heading}
        <table class="${scheduleLayoutOf(rows)}">
          ${rows.map(scheduleRow)}
        </table>
        ${asWritten(text)}`;
  }
}

function scheduleRow({ label, value }: ScheduleRow): SafeHtml {
  return html`<tr>
    <th scope="row">${label}</th>
    <td class="as-written">${withLinks(withoutIntentionLines(value))}</td>
  </tr>`;
}
