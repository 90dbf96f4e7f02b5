import type { Language } from '@parish/liturgy/vocabulary';
import { audienceName } from '@parish/presentation';
import { html } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { wording as mailWording } from '../delivery/wording';
import { wording } from './wording';

export type Step = 'asking' | 'unsubscribed' | 'subscribed';

export function stepPage(
  step: Step,
  subscription: { parishName: string; groupName: string | null; language: Language },
  link: string,
  choicesLink: string,
): Page {
  const { language } = subscription;
  const { title, text, button } = wording[language][step];
  const action = step === 'unsubscribed' ? `${link}/undo` : link;

  const body = html`<p>${text(audienceName(subscription))}</p>
    <form method="post" action="${action}"><button>${button}</button></form>
    <p><a href="${choicesLink}">${mailWording[language].choose}</a></p>`;
  return { title, body, language };
}

/** In both languages, since we cannot tell whose link it was. */
export const brokenLinkPage: Page = {
  title: wording.en.broken.title,
  body: html`<p>${wording.en.broken.text}</p>
    <h2 lang="es">${wording.es.broken.title}</h2>
    <p lang="es">${wording.es.broken.text}</p>`,
};
