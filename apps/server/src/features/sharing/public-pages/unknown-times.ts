import { milesOf, parishPagePath, type NearbyOccurrence, type Parish } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { dialUrl, dotted } from '@parish/presentation';
import type { Context } from '../../../context';
import { html, type SafeHtml } from '../../../pages/html';
import { findNearestMasses } from '../../schedule/nearby/nearest-masses';
import { formats } from './formats';
import { linkRow } from './parts';
import { wording } from './wording';

/** For a parish whose Mass times we do not know: whom to ask, and where else to go. */
export async function unknownTimesSections(
  context: Context,
  parish: Parish,
  language: Language,
): Promise<SafeHtml> {
  const masses = await findNearestMasses(context, parish);
  if (masses.length === 0) return notice(parish, language);

  return html`${notice(parish, language)}
    <section>
      <h2 class="rubric">${wording[language].nearestMasses}</h2>
      ${masses.map((mass) => massRow(mass, parish.timezone, language))}
    </section>`;
}

function notice({ phone, website }: Parish, language: Language): SafeHtml {
  const words = wording[language];

  return html`<section class="notice">
    <h2 class="rubric">${words.timesUnknown}</h2>
    <p>${words.askTheParish}</p>
    ${phone && linkRow(dialUrl(phone), words.call, phone)}
    ${website && linkRow(website, words.website, new URL(website).hostname)}
  </section>`;
}

function massRow(mass: NearbyOccurrence, pageZone: string, language: Language): SafeHtml {
  const words = wording[language];
  const format = formats[language];
  const { parish, localDate, start, distanceKm, unconfirmed } = mass;
  const church = mass.church ?? parish;

  const when = dotted(
    `${format.day(localDate)}, ${format.time(start)}`,
    parish.timezone === pageZone ? null : format.zone(parish.timezone),
    mass.language && format.language(mass.language),
  );

  return html`<a class="row" href="${parishPagePath(parish.id)}">
    ${church.name}
    <small>${when}</small>
    <small>${dotted(church.city, `${milesOf(distanceKm)} mi`)}</small>
    ${unconfirmed ? html`<small class="warning">${words.usualTime}</small>` : null}
  </a>`;
}
