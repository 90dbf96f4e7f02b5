import type { FlyerPage } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { html, type SafeHtml } from '../../../pages/html';
import { figure, fullSizeUrl } from './parts';

const undescribed = { en: 'Flyer', es: 'Volante' };

/** Each page links to its full size, for the small print. */
export function flyerFigures(pages: FlyerPage[], language: Language): SafeHtml[] {
  return pages.map(
    (page) =>
      html`<a href="${fullSizeUrl(page)}">
        ${figure(page, page.description || undescribed[language])}
      </a>`,
  );
}
