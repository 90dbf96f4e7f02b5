import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { html } from '../../../pages/html';
import { browserLanguageOf, type Page, sendPage } from '../../../pages/page';
import { androidAssociation, appleAssociation } from './associations';
import { phoneApp } from './phone-app';
import { wording } from './wording';

export function linkRoutes(api: Api, { settings }: Context): void {
  const openToAll = { config: { access: 'anyone' }, schema: { hide: true } } as const;

  api.get('/.well-known/apple-app-site-association', openToAll, () => appleAssociation(settings));
  api.get('/.well-known/assetlinks.json', openToAll, () => androidAssociation(settings));

  // Mail scanners open this link, so it only passes the token to the app, which uses it to sign in.
  api.get(phoneApp.signInPath, openToAll, (request, reply) =>
    sendPage(reply, landingPage(request, 'signIn')),
  );

  for (const path of phoneApp.contentPaths) {
    api.get(path, openToAll, (request, reply) => sendPage(reply, landingPage(request, 'content')));
  }
}

/** What a browser shows when a link did not go straight to the app. */
function landingPage(request: FastifyRequest, subject: 'signIn' | 'content'): Page {
  const language = browserLanguageOf(request);
  const words = wording[language];
  const { title, explanation, otherwise } = words[subject];
  const appLink = `${phoneApp.scheme}://${request.url.slice(1)}`;
  const officeLink = html`<p><a href="/office${request.url}">${words.openOffice}</a></p>`;

  const body = html`
    <p>${explanation}</p>
    <p><a class="button" href="${appLink}">${words.openApp}</a></p>
    <p>${otherwise}</p>
    ${subject === 'signIn' ? officeLink : ''}
  `;
  return { title, body, language };
}
