import type { Channel } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { smsConsentNote } from '../../../pages/sms-consent-note';
import { boxOf } from './form';
import type { LinkHolder } from './link-holder';
import type { Choices, List } from './load-choices';
import { wording, type Words } from './wording';

type Result = keyof Words['results'];

/** Mail gets forwarded, so the page names nobody and shows only a hint of the link's own address. */
export function choicesPage(
  holder: LinkHolder,
  choices: Choices,
  language: Language,
  result?: Result,
): Page {
  const words = wording[language];
  const other = language === 'en' ? 'es' : 'en';
  const hasChoices = choices.lists.length + choices.openGroups.length > 0;

  const masthead = html`<p class="rubric">${holder.parishName}</p>
    <h1>${words.title}</h1>
    <p class="aside">${words.whose(hintAt(holder.address))}</p>`;

  const body = html`
    ${result && html`<p class="notice" role="status">${words.results[result]}</p>`}
    ${choices.lists.length === 0 ? html`<p class="centred">${words.onNoList}</p>` : null}
    ${hasChoices ? form(holder, choices, language) : null}
    <small>${words.keepPrivate}</small>
    <footer>
      <a href="?language=${other}" lang="${other}">${wording[other].languageName}</a>
    </footer>
  `;

  return { title: words.title, masthead, body, language };
}

function form(holder: LinkHolder, { lists, openGroups }: Choices, language: Language): SafeHtml {
  const words = wording[language];
  const howTheyCome = holder.wasMailed ? words.joinByEmail : words.joinByText;
  const aboutTexts = holder.wasMailed
    ? html`<p><small>${words.textsInApp}</small></p>`
    : smsConsentNote(language);

  // Without autocomplete="off", Firefox would put old ticks back on a reloaded page.
  // The terms of texts come first, where the Save bar cannot cover them.
  return html`<form class="choices" method="post" action="?language=${language}" autocomplete="off">
    ${holder.hasStopped ? html`<p class="notice">${words.stopped}</p>` : null}
    ${holder.phone ? aboutTexts : null} ${lists.map((list) => listFields(words, list))}
    ${openGroups.length > 0 ? openGroupFields(words, openGroups, howTheyCome) : null}
    <div class="save"><button>${words.save}</button></div>
  </form>`;
}

function listFields(words: Words, list: List): SafeHtml {
  const { groupId, groupName, isWaiting, offered } = list;

  const wayOut = isWaiting ? 'withdraw' : 'leave';
  const leaveBox = html`<label class="leave">
    <input type="checkbox" name="${wayOut}" value="${groupId}" />
    ${words[wayOut]}
  </label>`;

  return html`<fieldset>
    <legend>
      ${groupName ?? words.wholeParish} ${isWaiting ? html`<small>${words.waiting}</small>` : null}
    </legend>
    <div class="channels">${offered.map((channel) => channelBox(words, list, channel))}</div>
    ${groupId ? leaveBox : null}
  </fieldset>`;
}

function channelBox(words: Words, { groupId, channels }: List, channel: Channel): SafeHtml {
  const box = boxOf(groupId, channel);
  const isOn = channels[channel];

  return html`<label>
      <input type="checkbox" name="on" value="${box}" ${isOn ? 'checked' : null} />
      ${words.channels[channel]}
    </label>
    ${isOn ? html`<input type="hidden" name="wasOn" value="${box}" />` : null}`;
}

function openGroupFields(words: Words, groups: Choices['openGroups'], note: string): SafeHtml {
  const boxes = groups.map(
    ({ id, name, description }) =>
      html`<label>
        <input type="checkbox" name="join" value="${id}" />
        <span>${name} <small>${description}</small></span>
      </label>`,
  );

  return html`<fieldset>
    <legend>${words.openGroups} <small>${note}</small></legend>
    ${boxes}
  </fieldset>`;
}

function hintAt(address: string): string {
  const at = address.lastIndexOf('@');

  return at < 0 ? `•••${address.slice(-4)}` : `${address.slice(0, 1)}•••${address.slice(at)}`;
}
