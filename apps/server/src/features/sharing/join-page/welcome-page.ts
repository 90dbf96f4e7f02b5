import { parishPagePath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { hashWithKey } from '../../../auth/tokens';
import type { Context } from '../../../context';
import { smsNumber } from '../../../gateways/sms-number';
import { html, type SafeHtml } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import type { Settings } from '../../../settings';
import { listMemberships } from '../../people/groups/memberships';
import { choicesUrl } from '../../people/lists/choices-link';
import { isStopped } from '../../people/single-texts/stopped-numbers';
import { linkRow } from '../public-pages/parts';
import { writtenAddress } from './code-page';
import { getInvitation } from './invitation';
import { formExpired, type JoinForm } from './join-forms';
import { faultNotice, inLanguage, stepPage } from './layout';
import { wording } from './wording';

/** The page links to the person's choices, so only someone who gave the code is told its key. */
export function welcomeKey({ SECRET_KEY }: Settings, formId: string): string {
  return hashWithKey(SECRET_KEY, `welcome ${formId}`);
}

export function welcomePath(settings: Settings, formId: string): string {
  return `/join/${formId}/welcome/${welcomeKey(settings, formId)}`;
}

export async function welcomePage(
  context: Context,
  form: JoinForm,
  language: Language,
): Promise<Page> {
  const { settings } = context;
  const { parishId, userId, address } = form;
  if (!userId) throw formExpired();

  const words = wording[language];
  const invitation = await getInvitation(context, parishId);
  const memberships = await listMemberships(context, userId);
  const groupNames = memberships
    .filter(({ groupId }) => form.groupIds.includes(groupId))
    .map(({ groupName, status }) => (status === 'member' ? groupName : words.askedFor(groupName)));

  const body = html`<section class="centred">
      <h2>${words.welcome(form.name)}</h2>
      <p>${words.newsGoesTo} <strong>${writtenAddress(form)}</strong>.</p>
      ${groupNames.length > 0 ? html`<p>${words.yourGroups} ${groupNames.join(' · ')}</p>` : null}
    </section>
    ${await stoppedNotice(context, form, language)} ${appSection(settings, form, language)}
    <section>
      ${linkRow(choicesUrl(settings, { parishId, userId, address }), words.choices, words.choicesDetail)}
      ${linkRow(inLanguage(parishPagePath(parishId), language), words.parishPage)}
    </section>`;

  const path = welcomePath(settings, form.id);
  return stepPage(invitation, language, { title: words.joined, path, body });
}

/** Only a text from the phone itself can undo a STOP. */
async function stoppedNotice(context: Context, { address }: JoinForm, language: Language) {
  if (!(await isStopped(context, address))) return null;

  return faultNotice(wording[language].stopped(smsNumber(context.settings)?.formatNational()));
}

function appSection(settings: Settings, { kind }: JoinForm, language: Language): SafeHtml | null {
  const { APP_STORE_URL, GOOGLE_PLAY_URL } = settings;
  if (!APP_STORE_URL && !GOOGLE_PLAY_URL) return null;

  const words = wording[language];

  return html`<section>
    <h2 class="rubric">${words.getApp}</h2>
    <p>${words.appOffers} ${words.signInWith[kind]}</p>
    ${APP_STORE_URL && html`<a class="button" href="${APP_STORE_URL}">${words.appStore}</a>`}
    ${GOOGLE_PLAY_URL && html`<a class="button" href="${GOOGLE_PLAY_URL}">${words.googlePlay}</a>`}
  </section>`;
}
