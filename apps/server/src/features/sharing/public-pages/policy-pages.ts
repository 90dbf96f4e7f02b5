import { privacyPath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import type { Settings } from '../../../settings';
import { asWritten, footer, linkRow } from './parts';
import { privacyWording } from './privacy-wording';
import { termsWording } from './terms-wording';
import { wording } from './wording';

interface Policy {
  introduction: string;
  operator: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function privacyPage(settings: Settings, language: Language): Page {
  const words = privacyWording[language];
  const deletion = linkRow('/delete-account', words.deleteAccount);
  const body = html`${showPolicy(settings, words)} ${deletion} ${footer(language)}`;

  return { title: wording[language].privacy, body, language };
}

export function termsPage(settings: Settings, language: Language): Page {
  const words = termsWording[language];
  const privacy = linkRow(`${privacyPath}?language=${language}`, words.readPrivacy);
  const body = html`${showPolicy(settings, words)} ${privacy} ${footer(language)}`;

  return { title: words.title, body, language };
}

function showPolicy({ OPERATOR }: Settings, policy: Policy): SafeHtml {
  const sections = policy.sections.map(
    ({ heading, paragraphs }) =>
      html`<section>
        <h2 class="rubric">${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );

  const operator =
    OPERATOR &&
    html`<section>
      <h2 class="rubric">${policy.operator}</h2>
      ${asWritten(OPERATOR)}
    </section>`;

  return html`<p class="aside">${policy.introduction}</p>
    ${operator} ${sections}`;
}
