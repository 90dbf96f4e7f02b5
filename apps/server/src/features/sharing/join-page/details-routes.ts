import { z } from 'zod';
import { createToken } from '../../../auth/tokens';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { refusalOf, refusing } from '../../../http/errors';
import { sendPage } from '../../../pages/page';
import { waitToBeRead } from '../../people/codes/send-code';
import { adviceOnRefusal, LanguageQuery, languageOf } from '../public-pages/advice-pages';
import { findMistakes, TypedDetails } from './details';
import { detailsPage } from './details-page';
import { findInvitation } from './invitation';
import { inLanguage } from './layout';
import { startJoining } from './start-joining';
import { describeFault, wording } from './wording';

const schema = {
  hide: true,
  params: z.object({ shortName: z.string() }),
  querystring: LanguageQuery,
};

const options = {
  config: { access: 'anyone' },
  schema,
  errorHandler: adviceOnRefusal((language) => wording[language].unknownAddress),
} as const;

export function detailsRoutes(pages: Api, context: Context): void {
  pages.get('/:shortName', options, async (request, reply) => {
    const language = languageOf(request);
    const { shortName } = request.params;
    const invitation = await request.inLane('joining', () => findInvitation(context, shortName));

    const typed = TypedDetails.parse({ nonce: createToken(), by: 'phone' });
    const preview = {
      url: `${context.settings.PUBLIC_URL}/${invitation.shortName}`,
      description: wording[language].invitation,
    };

    return sendPage(reply, { ...detailsPage(invitation, { language, typed }), preview });
  });

  pages.post(
    '/:shortName',
    { ...options, onRequest: waitToBeRead, schema: { ...schema, body: TypedDetails } },
    async (request, reply) => {
      const language = languageOf(request);
      const { shortName } = request.params;
      const invitation = await request.inLane('joining', () => findInvitation(context, shortName));

      const typed = request.body;
      if (typed.switchesLanguage)
        return sendPage(reply, detailsPage(invitation, { language, typed }));

      const mistakes = findMistakes(typed);
      if (mistakes.length > 0) {
        return sendPage(reply.status(400), detailsPage(invitation, { language, typed, mistakes }));
      }

      try {
        const id = await startJoining(context, { requester: request, language }, invitation, typed);
        return await reply.redirect(inLanguage(`/join/${id}`, language), 303);
      } catch (error) {
        const refusal = refusalOf(error, request);
        if (!refusal) throw error;

        const fault = describeFault(refusal.code, invitation, language);
        const page = detailsPage(invitation, { language, typed, fault });
        return sendPage(refusing(reply, refusal), page);
      }
    },
  );
}
