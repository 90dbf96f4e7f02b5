import { messageLinkPath, privacyPath, termsPath } from '@parish/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { parishOf } from '../../../db/parish-of';
import type { Api } from '../../../http/api';
import { sendCachedPage, sendEmbeddedPage, sendPage } from '../../../pages/page';
import { loadParishVersions } from '../../parishes/details/versions';
import { adviceOnRefusal, LanguageQuery, languageOf } from './advice-pages';
import { bulletinPage } from './bulletin-page';
import { embeddedTimesPage } from './embedded-times';
import { expiredLinkPage, messagePage } from './message-page';
import { parishPage } from './parish-page';
import { privacyPage, termsPage } from './policy-pages';
import { wording } from './wording';

// Links get mangled as they are passed on, and a reader should never be answered in JSON.
const params = z.object({
  id: z
    .string()
    .regex(/^[\w-]+$/)
    .catch(''),
});
const querystring = LanguageQuery;

const policyPages = [
  { path: privacyPath, write: privacyPage },
  { path: termsPath, write: termsPage },
];

const sharedPages = [
  { path: '/parishes/:id', subject: 'parish', write: parishPage },
  { path: '/bulletins/:id', subject: 'bulletin', write: bulletinPage },
] as const;

export function publicPageRoutes(api: Api, context: Context): void {
  const config = { access: 'anyone' } as const;

  for (const { path, write } of policyPages) {
    api.get(path, { config, schema: { hide: true, querystring } }, (request, reply) => {
      const language = languageOf(request);

      return sendPage(reply, write(context.settings, language));
    });
  }

  api.get(
    messageLinkPath(':id'),
    { config, schema: { hide: true, params, querystring } },
    async (request, reply) => {
      const { language } = request.query;
      const page = await messagePage(context, request.params.id, language);

      void reply.header('x-robots-tag', 'noindex, nofollow');
      if (page) return sendPage(reply, page);

      return sendPage(reply.status(404), expiredLinkPage(languageOf(request)));
    },
  );

  for (const { path, subject, write } of sharedPages) {
    const schema = { hide: true, params, querystring };
    // A draft gets the same words as an unknown id, so that nobody learns that it exists.
    const errorHandler = adviceOnRefusal((language) => wording[language].missing[subject]);

    api.get(path, { config, schema, errorHandler }, async (request, reply) => {
      const language = languageOf(request);
      const { id } = request.params;
      const parishId = subject === 'parish' ? id : parishOf(context.db, 'bulletins', id);
      const key = [id, language, await loadParishVersions(context.db, [parishId])];

      // A bulletin may name the sick and the dead anywhere in its text.
      if (subject === 'bulletin') void reply.header('x-robots-tag', 'noindex');

      return sendCachedPage(reply, key, () => write(context, id, language));
    });
  }

  api.get(
    '/embed/parishes/:id',
    {
      config,
      schema: { hide: true, params, querystring },
      errorHandler: adviceOnRefusal((language) => wording[language].missing.parish),
    },
    async (request, reply) => {
      const language = languageOf(request);
      const { id } = request.params;
      const key = [id, language, await loadParishVersions(context.db, [id])];

      return sendEmbeddedPage(reply, key, () => embeddedTimesPage(context, id, language));
    },
  );
}
