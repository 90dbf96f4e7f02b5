import type { Language } from '@parish/liturgy/vocabulary';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import type { Address } from '../../people/codes/address';
import type { Invitation } from './invitation';
import type { JoinForm } from './join-forms';
import { inLanguage, stepPage } from './layout';
import { suggestingEmail, wording } from './wording';

export function codePage(
  invitation: Invitation,
  form: JoinForm,
  language: Language,
  notice: SafeHtml | null,
): Page {
  const words = wording[language];
  const path = `/join/${form.id}`;
  const advice =
    form.kind === 'phone'
      ? suggestingEmail(words.codeAdvice.phone, invitation, language)
      : words.codeAdvice.email;

  const body = html`${notice}
    <p>${words.codeSentTo} <strong>${writtenAddress(form)}</strong>.</p>
    <form method="post" action="${inLanguage(path, language)}">
      <label for="code">${words.code}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
      <button>${words.join}</button>
    </form>
    <section>
      <h2 class="rubric">${words.noCode}</h2>
      <p>${advice}</p>
      <form method="post" action="${inLanguage(`${path}/resend`, language)}">
        <button class="quiet">${words.resend}</button>
      </form>
      <a class="button quiet" href="${inLanguage(`${path}/details`, language)}">
        ${words.changeDetails}
      </a>
    </section>`;

  return stepPage(invitation, language, { title: words.code, path, body, isKeptForBack: true });
}

export function writtenAddress({ kind, address }: Address): string {
  return kind === 'phone' ? parsePhoneNumberWithError(address).formatNational() : address;
}
