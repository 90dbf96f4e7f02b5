import { privacyPath, type Artwork, type Picture } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { sharpWidthOf } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import type { Preview } from '../../../pages/preview';
import { withLinks } from '../../../pages/with-links';
import type { Settings } from '../../../settings';
import { phoneApp } from '../links/phone-app';
import { wording } from './wording';

// Narrower would do for a desktop screen, but would print blurred.
const offeredWidths = [960, 1280];
const previewWidth = 960;

const otherLanguageLink = {
  en: html`<a href="?language=es" lang="es">Español</a>`,
  es: html`<a href="?language=en" lang="en">English</a>`,
};

/** An in-app browser does not open universal links in our app, but does open our URL scheme. */
export function openAppButton(path: string, language: Language): SafeHtml {
  const link = `${phoneApp.scheme}://${path.slice(1)}`;

  return html`<p class="screen-only centred">
    <a class="button" href="${link}">${wording[language].openApp}</a>
  </p>`;
}

export function footer(language: Language): SafeHtml {
  const words = wording[language];

  return html`<footer class="screen-only">
    <span>${words.appName}</span>
    <a href="${privacyPath}?language=${language}">${words.privacy}</a>
    ${otherLanguageLink[language]}
  </footer>`;
}

/** Staff's words, with their own line breaks. */
export function asWritten(text: string | null | undefined): SafeHtml | null {
  const words = text?.trim();

  return words ? html`<p class="as-written">${withLinks(words)}</p>` : null;
}

export function figure(picture: Picture, description = '', caption = ''): SafeHtml {
  const sources = offeredWidths.map((width) => `${picture.url}?width=${width} ${width}w`);
  const shownWidth = sharpWidthOf(picture);

  return html`<figure>
    <img
      src="${picture.url}?width=960"
      srcset="${sources.join(', ')}"
      sizes="min(100vw, 38rem)"
      width="${shownWidth}"
      height="${Math.round((shownWidth * picture.height) / picture.width)}"
      alt="${description}"
    />
    ${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}

/** A browser zooms a picture that it opens on its own. */
export function fullSizeUrl({ url, width }: Picture): string {
  return `${url}?width=${width}`;
}

export function previewImage(
  { PUBLIC_URL }: Settings,
  cover?: Pick<Artwork, 'picture' | 'title'> | null,
): Preview['image'] {
  if (!cover) return undefined;

  return { url: `${PUBLIC_URL}${cover.picture.url}?width=${previewWidth}`, alt: cover.title };
}

export function linkRow(link: string, title: string, detail?: string | null): SafeHtml {
  const under = detail && html`<small>${detail}</small>`;

  return html`<a class="row" href="${link}">${title} ${under}</a>`;
}
