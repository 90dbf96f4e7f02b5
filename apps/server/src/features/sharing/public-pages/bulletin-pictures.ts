import type { Block, BulletinPage } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import { figure, fullSizeUrl } from './parts';
import { wording } from './wording';

const thumbnailWidth = 320;

/** A photo, or a whole page of the PDF. */
export function pictureBlock(
  { picture, description = '', text }: Block,
  pages: BulletinPage[],
  language: Language,
): SafeHtml | null {
  if (!picture) return null;

  const words = wording[language];
  const index = pages.findIndex(({ imageUrl }) => imageUrl === picture.url);

  if (index === -1) {
    return html`<a class="photo" href="${fullSizeUrl(picture)}">
      ${figure(picture, description || words.photo, text)}
    </a>`;
  }

  return html`<a class="whole-page" href="${fullSizeUrl(picture)}">
    ${figure(picture, description, text)}
    <small class="screen-only"
      >${dotted(words.pagePosition(index + 1, pages.length), words.enlarge)}</small
    >
  </a>`;
}

export function printedPages(pages: BulletinPage[], language: Language): SafeHtml | null {
  if (pages.length === 0) return null;

  const words = wording[language];
  const thumbnails = pages.map(
    ({ picture }, index) =>
      html`<a href="${fullSizeUrl(picture)}">
        <img
          src="${picture.url}?width=${thumbnailWidth}"
          width="${picture.width}"
          height="${picture.height}"
          loading="lazy"
          alt="${words.pagePosition(index + 1, pages.length)}"
        />
      </a>`,
  );

  return html`<section class="screen-only">
    <h2 class="rubric">${words.printedPages}</h2>
    <div class="thumbnails">${thumbnails}</div>
  </section>`;
}
