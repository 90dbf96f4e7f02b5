import type { Language } from '@parish/liturgy/vocabulary';
import { html } from '../../pages/html';
import type { Page } from '../../pages/page';
import { footer } from './parts';
import { privacyWording } from './privacy-wording';
import { wording } from './wording';

export function privacyPage(language: Language): Page {
  const words = privacyWording[language];

  const sections = words.sections.map(
    ({ heading, paragraphs }) =>
      html`<section>
        <h2 class="rubric">${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );

  const body = html`<p class="aside">${words.introduction}</p>
    ${sections}
    <a class="row" href="/delete-account">${words.deleteAccount}</a>
    ${footer(language)}`;

  return { title: wording[language].privacy, body, language };
}
