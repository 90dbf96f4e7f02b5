import { messageLinkPath, privacyPath, termsPath } from '@parish/contract';
import { languages } from '@parish/liturgy/vocabulary';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import { parishOf } from '../../../db/parish-of';
import type { Api } from '../../../http/api';
import { refusalOf, refusing } from '../../../http/errors';
import { browserLanguageOf, sendCachedPage, sendPage } from '../../../pages/page';
import { loadParishVersions } from '../../parishes/details/versions';
import { busyPage, missingPage } from './advice-pages';
import { bulletinPage } from './bulletin-page';
import { expiredLinkPage, messagePage } from './message-page';
import { parishPage } from './parish-page';
import { privacyPage, termsPage } from './policy-pages';

// Links get mangled as they are passed on, and a reader should never be answered in JSON.
const params = z.object({
  id: z
    .string()
    .regex(/^[\w-]+$/)
    .catch(''),
});
const querystring = z.object({ language: z.enum(languages).optional().catch(undefined) });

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
      const language = request.query.language ?? browserLanguageOf(request);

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

      return sendPage(reply.status(404), expiredLinkPage(language ?? browserLanguageOf(request)));
    },
  );

  for (const { path, subject, write } of sharedPages) {
    const schema = { hide: true, params, querystring };
    const errorHandler = adviceOnRefusal(subject);

    api.get(path, { config, schema, errorHandler }, async (request, reply) => {
      const language = request.query.language ?? browserLanguageOf(request);
      const { id } = request.params;
      const parishId = subject === 'parish' ? id : parishOf(context.db, 'bulletins', id);
      const key = [id, language, await loadParishVersions(context.db, [parishId])];

      return sendCachedPage(reply, key, () => write(context, id, language));
    });
  }
}

/** Answers with a page and not with JSON, also for an error in a hook. */
function adviceOnRefusal(subject: 'parish' | 'bulletin') {
  return (error: Error, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = refusalOf(error, request);
    if (refusal?.code !== 'busy' && refusal?.code !== 'not_found') throw error;

    const language = querystring.parse(request.query).language ?? browserLanguageOf(request);
    const page = refusal.code === 'busy' ? busyPage(language) : missingPage(subject, language);

    void sendPage(refusing(reply, refusal), page);
  };
}
