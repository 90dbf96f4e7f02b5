import { limits, privacyPath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { AddressKind } from '../../../db/tables';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { smsConsentNote } from '../../../pages/sms-consent-note';
import { kindOf, type Mistake, type TypedDetails } from './details';
import type { Invitation } from './invitation';
import { faultNotice, inLanguage, stepPage } from './layout';
import { wording } from './wording';

interface Form {
  language: Language;
  typed: TypedDetails;
  mistakes?: Mistake[];
  /** Why no code was sent. */
  fault?: string;
}

/** More would push the button far down a phone's screen, so the rest are folded away. */
const groupsShown = 6;

const formId = 'details';

const inputAttributes = {
  name: html`type="text" autocomplete="name" autocapitalize="words" maxlength="${limits.nameLength}"`,
  phone: html`type="tel" autocomplete="tel" maxlength="30"`,
  email: html`type="email" autocomplete="email" autocapitalize="none" maxlength="254"`,
};

export function detailsPage(invitation: Invitation, form: Form): Page {
  const { shortName, kinds, openGroups } = invitation;
  const { language, typed } = form;
  const words = wording[language];
  const path = `/${shortName}`;

  // The browser checks nothing, since a mistake in the hidden field would block the form unseen.
  const body = html`<p class="centred">${words.invitation}</p>
    ${faultNotice(form.fault)}
    <form id="${formId}" method="post" action="${inLanguage(path, language)}" novalidate>
      <input type="hidden" name="nonce" value="${typed.nonce}" />
      ${field('name', form)} ${kindChoice(kinds, form)}
      ${kinds.includes('phone') ? phoneFields(form) : null}
      ${kinds.includes('email') ? html`<div class="by-email">${field('email', form)}</div>` : null}
      ${groupChoice(openGroups, form)}
      <p>${words.parishSees} <a href="${inLanguage(privacyPath, language)}">${words.privacy}</a></p>
      <button>${words.sendCode}</button>
    </form>`;

  return stepPage(invitation, language, {
    title: words.join,
    path,
    formId,
    body,
    isKeptForBack: true,
  });
}

function field(name: keyof typeof inputAttributes, form: Form): SafeHtml {
  return html`<label for="${name}">${wording[form.language].labels[name]}</label>
    ${mistakeNote(name, form)}
    <input
      id="${name}"
      name="${name}"
      value="${form.typed[name]}"
      ${inputAttributes[name]}
      ${mistakeAttributes(name, form)}
    />`;
}

function kindChoice(kinds: AddressKind[], { typed, language }: Form): SafeHtml {
  if (kinds.length === 1) return html`<input type="hidden" name="by" value="${kinds}" />`;

  const words = wording[language];
  const choices = kinds.map(
    (kind) =>
      html`<label class="choice">
        <input type="radio" name="by" value="${kind}" ${checkedIf(kind === kindOf(typed))} />
        ${words.by[kind]}
      </label>`,
  );

  return html`<fieldset class="side-by-side">
    <legend>${words.howToReach}</legend>
    ${choices}
  </fieldset>`;
}

function phoneFields(form: Form): SafeHtml {
  return html`<div class="by-phone">
    ${field('phone', form)} ${mistakeNote('agreesToTexts', form)}
    <label class="choice">
      <input
        type="checkbox"
        name="agreesToTexts"
        value="yes"
        ${checkedIf(form.typed.agreesToTexts === 'yes')}
        ${mistakeAttributes('agreesToTexts', form)}
      />
      ${wording[form.language].labels.agreesToTexts}
    </label>
    ${smsConsentNote(form.language)}
  </div>`;
}

function groupChoice(groups: Invitation['openGroups'], { typed, language }: Form): SafeHtml | null {
  if (groups.length === 0) return null;

  const words = wording[language];
  const boxes = groups.map(
    ({ id, name }) =>
      html`<label class="choice">
        <input
          type="checkbox"
          name="groupId"
          value="${id}"
          ${checkedIf(typed.groupId.includes(id))}
        />
        ${name}
      </label>`,
  );
  const others = boxes.slice(groupsShown);
  const folded = html`<details>
    <summary>${words.moreGroups(others.length)}</summary>
    ${others}
  </details>`;

  return html`<fieldset>
    <legend>${words.groups}</legend>
    ${boxes.slice(0, groupsShown)} ${others.length > 0 ? folded : null}
  </fieldset>`;
}

function mistakeNote(name: Mistake, { mistakes, language }: Form): SafeHtml | null {
  if (!mistakes?.includes(name)) return null;

  return html`<div id="${name}-mistake" class="warning" role="alert">
    ${wording[language].mistakes[name]}
  </div>`;
}

function mistakeAttributes(name: Mistake, { mistakes }: Form): SafeHtml | null {
  if (!mistakes?.includes(name)) return null;

  return html`aria-invalid="true" aria-describedby="${name}-mistake" autofocus`;
}

function checkedIf(isChecked: boolean): string {
  return isChecked ? 'checked' : '';
}
