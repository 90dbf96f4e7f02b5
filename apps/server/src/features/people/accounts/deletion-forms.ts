import type { DeletionPreview, ParishSummary } from '@parish/contract';
import { nameWithCity } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import type { CodeProof } from '../codes/challenges';
import type { Words } from './wording';

export function addressForm(words: Words, typed = ''): SafeHtml {
  return html`
    <p>${words.introduction}</p>
    <form method="post" action="/delete-account">
      <label for="address">${words.address}</label>
      <input
        id="address"
        name="address"
        value="${typed}"
        inputmode="email"
        autocomplete="username"
        autocapitalize="none"
        required
      />
      <button>${words.sendCode}</button>
    </form>
  `;
}

export function codeForm(words: Words, challengeId: string): SafeHtml {
  return html`
    <p>${words.codeSent}</p>
    <form method="post" action="/delete-account/code">
      <input type="hidden" name="challengeId" value="${challengeId}" />
      <label for="code">${words.code}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <button>${words.continue}</button>
    </form>
    <p><a href="/delete-account">${words.startAgain}</a></p>
  `;
}

export function confirmationForm(
  words: Words,
  { challengeId, code }: CodeProof,
  { parishesLeftWithoutAdmin }: DeletionPreview,
): SafeHtml {
  return html`
    ${onlyAdminNotice(words, parishesLeftWithoutAdmin)}
    <p>${words.warning}</p>
    <form method="post" action="/delete-account/confirm">
      <input type="hidden" name="challengeId" value="${challengeId}" />
      <input type="hidden" name="code" value="${code}" />
      <button>${words.confirm}</button>
    </form>
    <p><a href="/delete-account">${words.keep}</a></p>
  `;
}

function onlyAdminNotice(words: Words, parishes: ParishSummary[]): SafeHtml | null {
  if (parishes.length === 0) return null;

  return html`
    <div class="notice" role="alert">
      <p>${words.onlyAdmin}</p>
      <ul>
        ${parishes.map((parish) => html`<li>${nameWithCity(parish)}</li>`)}
      </ul>
      <p>${words.appointAnother}</p>
    </div>
  `;
}
