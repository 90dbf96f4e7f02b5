import type { Language } from '@parish/liturgy/vocabulary';
import { html } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import type { Settings } from '../../../settings';
import { asWritten, footer } from './parts';
import { privacyWording } from './privacy-wording';
import { wording } from './wording';

export function privacyPage({ OPERATOR }: Settings, language: Language): Page {
  const words = privacyWording[language];

  const sections = words.sections.map(
    ({ heading, paragraphs }) =>
      html`<section>
        <h2 class="rubric">${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );

  const operator =
    OPERATOR &&
    html`<section>
      <h2 class="rubric">${words.operator}</h2>
      ${asWritten(OPERATOR)}
    </section>`;

  const body = html`<p class="aside">${words.introduction}</p>
    ${operator} ${sections}
    <a class="row" href="/delete-account">${words.deleteAccount}</a>
    ${footer(language)}`;

  return { title: wording[language].privacy, body, language };
}
