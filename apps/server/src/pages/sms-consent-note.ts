import { privacyPath, termsPath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { smsConsent } from '@parish/presentation';
import { html, type SafeHtml } from './html';

/** US carriers ask for this beside whatever starts texts. */
export function smsConsentNote(language: Language): SafeHtml {
  const { agreement, terms, privacy } = smsConsent[language];

  return html`<p>
    <small>
      ${agreement} <a href="${termsPath}?language=${language}">${terms}</a> ·
      <a href="${privacyPath}?language=${language}">${privacy}</a>
    </small>
  </p>`;
}
