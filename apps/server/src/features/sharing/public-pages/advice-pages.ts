import type { Language } from '@parish/liturgy/vocabulary';
import { html } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { footer, openAppButton } from './parts';
import { wording } from './wording';

/** A draft gets the same words as an unknown id, so that nobody learns that it exists. */
export function missingPage(subject: 'parish' | 'bulletin', language: Language): Page {
  return advicePage(wording[language].missing[subject], language);
}

export function busyPage(language: Language): Page {
  return advicePage(wording[language].busy, language);
}

function advicePage(
  { title, advice }: Record<'title' | 'advice', string>,
  language: Language,
): Page {
  return {
    title,
    language,
    masthead: html`<h1>${title}</h1>`,
    body: html`<p class="centred">${advice}</p>
      ${openAppButton('/', language)} ${footer(language)}`,
  };
}
