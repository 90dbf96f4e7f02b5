import type { Church, Parish, Picture } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { addressOf, dialUrl, parishPhotoShape } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import { churchDrawing } from './church-drawing';
import { asWritten, linkRow } from './parts';
import { wording } from './wording';

const photoWidth = 1280;

export function parishMasthead(parish: Parish): SafeHtml {
  return html`<div class="portrait screen-only">
      ${parish.photo ? croppedPhoto(parish.photo) : churchDrawing}
    </div>
    <h1>${parish.name}</h1>
    <p class="aside">${addressOf(parish)}</p>`;
}

/** An SVG crops it, since the page's security policy allows no `style` with the focal point. */
function croppedPhoto({ url, width, height, focalX, focalY }: Picture): SafeHtml {
  const shownWidth = Math.min(width, height * parishPhotoShape);
  const shownHeight = shownWidth / parishPhotoShape;
  const left = (width - shownWidth) * focalX;
  const top = (height - shownHeight) * focalY;
  const viewBox = [left, top, shownWidth, shownHeight].map(Math.round).join(' ');

  return html`<svg viewBox="${viewBox}" aria-hidden="true">
    <image href="${url}?width=${photoWidth}" width="${width}" height="${height}" />
  </svg>`;
}

export function parishActions(parish: Parish, language: Language): SafeHtml {
  const words = wording[language];
  const { phone, givingUrl, livestreamUrl } = parish;

  return html`<p class="actions screen-only">
    <a href="${directionsLink(parish)}">${words.directions}</a>
    ${phone && html`<a href="${dialUrl(phone)}">${words.call}</a>`}
    ${givingUrl && html`<a href="${givingUrl}">${words.give}</a>`}
    ${livestreamUrl && html`<a href="${livestreamUrl}">${words.watch}</a>`}
  </p>`;
}

export function contactSections(parish: Parish, language: Language) {
  const words = wording[language];
  const { clergy, officeHours, sickCallPhone, phone, website, email, churches } = parish;

  return [
    sectionOf(
      words.clergy,
      clergy.map(({ name, role }) => html`<p class="row">${name} <small>${role}</small></p>`),
    ),
    sectionOf(words.officeHours, [asWritten(officeHours)]),
    sectionOf(words.visit, [
      sickCallPhone ? linkRow(dialUrl(sickCallPhone), words.sickCalls, sickCallPhone) : null,
      phone ? linkRow(dialUrl(phone), words.call, phone) : null,
      website ? linkRow(website, words.website, new URL(website).hostname) : null,
      email ? linkRow(`mailto:${email}`, words.email, email) : null,
      ...churches.map((church) => linkRow(directionsLink(church), church.name, addressOf(church))),
    ]),
  ];
}

function sectionOf(title: string, rows: (SafeHtml | null)[]): SafeHtml | null {
  if (rows.every((row) => row === null)) return null;

  return html`<section>
    <h2 class="rubric">${title}</h2>
    ${rows}
  </section>`;
}

function directionsLink(church: Church): string {
  const destination = encodeURIComponent(addressOf(church));

  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
