import { privacyPath } from '@parish/contract';
import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import type { Context } from '../../../context';
import { parishOf } from '../../../db/parish-of';
import type { Api } from '../../../http/api';
import { setRetryAfter } from '../../../http/errors';
import { browserLanguageOf, sendCachedPage, sendPage } from '../../../pages/page';
import { Refusal } from '../../../refusal';
import { loadParishVersions } from '../../parishes/details/versions';
import { busyPage, missingPage } from './advice-pages';
import { bulletinPage } from './bulletin-page';
import { parishPage } from './parish-page';
import { privacyPage } from './privacy-page';

// Links get mangled as they are passed on, and a reader should never be answered in JSON.
const params = z.object({
  id: z
    .string()
    .regex(/^[\w-]+$/)
    .catch(''),
});
const querystring = z.object({ language: z.enum(languages).optional().catch(undefined) });

const sharedPages = [
  { path: '/parishes/:id', subject: 'parish', write: parishPage },
  { path: '/bulletins/:id', subject: 'bulletin', write: bulletinPage },
] as const;

export function publicPageRoutes(api: Api, context: Context): void {
  const config = { access: 'anyone' } as const;

  api.get(privacyPath, { config, schema: { hide: true, querystring } }, (request, reply) => {
    const language = request.query.language ?? browserLanguageOf(request);

    return sendPage(reply, privacyPage(context.settings, language));
  });

  for (const { path, subject, write } of sharedPages) {
    const schema = { hide: true, params, querystring };

    api.get(path, { config, schema }, async (request, reply) => {
      const language = request.query.language ?? browserLanguageOf(request);
      const { id } = request.params;
      const parishId = subject === 'parish' ? id : parishOf(context.db, 'bulletins', id);
      const key = [id, language, await loadParishVersions(context.db, [parishId])];

      try {
        return await sendCachedPage(reply, key, () => write(context, id, language));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.code === 'not_found')
          return sendPage(reply.status(404), missingPage(subject, language));
        if (error.code !== 'busy') throw error;

        setRetryAfter(reply, error);
        return sendPage(reply.status(503), busyPage(language));
      }
    });
  }
}
