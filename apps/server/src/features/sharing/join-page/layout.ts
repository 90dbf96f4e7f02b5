import { parishPagePath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { placeOf } from '@parish/presentation';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import type { Invitation } from './invitation';
import { wording } from './wording';

interface Step {
  title: string;
  /** Where the step can be loaded again, for the link to the other language. */
  path: string;
  /** The step's form, if what is typed in it must be carried to the other language. */
  formId?: string;
  body: SafeHtml;
  isKeptForBack?: boolean;
}

/** Every step has the parish's name above it. Where nobody can join, the reason takes its place. */
export function stepPage(invitation: Invitation, language: Language, step: Step): Page {
  const { parish, obstacle } = invitation;
  const words = wording[language];

  const reason =
    obstacle &&
    html`<p class="notice">${words.obstacles[obstacle]}</p>
      <p class="centred">
        <a class="button" href="${inLanguage(parishPagePath(parish.id), language)}">
          ${words.parishPage}
        </a>
      </p>`;

  return {
    title: obstacle ? parish.name : `${step.title} · ${parish.name}`,
    language,
    isKeptForBack: step.isKeptForBack,
    masthead: html`${languageSwitch(step.path, language, obstacle ? undefined : step.formId)}
      <h1>${parish.name}</h1>
      <p class="aside">${placeOf(parish)}</p>`,
    body: html`<div class="join">${reason ?? step.body}</div>`,
  };
}

export function inLanguage(path: string, language: Language): string {
  return `${path}?language=${language}`;
}

export function faultNotice(text: string | undefined): SafeHtml | null {
  return text ? html`<p class="notice warning" role="alert">${text}</p>` : null;
}

function languageSwitch(path: string, language: Language, formId?: string): SafeHtml {
  const other = language === 'en' ? 'es' : 'en';
  const url = inLanguage(path, other);
  const name = wording[other].languageName;

  if (!formId) return html`<a class="language" href="${url}" lang="${other}">${name}</a>`;

  // Enter presses a form's first button, so one that sends the form as usual has to come first.
  return html`<button class="for-enter" form="${formId}" tabindex="-1" aria-hidden="true"></button>
    <button
      class="language"
      form="${formId}"
      formaction="${url}"
      name="switchesLanguage"
      value="yes"
      lang="${other}"
    >
      ${name}
    </button>`;
}
