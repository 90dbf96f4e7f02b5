import formbody from '@fastify/formbody';
import { languages } from '@parish/liturgy/vocabulary';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { refusing } from '../../../http/errors';
import { sendPage } from '../../../pages/page';
import { Refusal } from '../../../refusal';
import { brokenLinkPage } from '../unsubscribe/pages';
import { ChoicesForm } from './form';
import { ChoicesLink, findLinkHolder } from './link-holder';
import { loadChoices } from './load-choices';
import { choicesPage } from './page';
import { saveChoices } from './save-choices';

const path = '/choices/:parishId/:userId/:signature';

const querystring = z.object({
  language: z.enum(languages).optional().catch(undefined),
  saved: z.enum(['all', 'some']).optional().catch(undefined),
});

const schema = { hide: true, params: ChoicesLink, querystring };

export function choicesPageRoutes(api: Api, context: Context): void {
  // A scope of its own, so that the JSON routes accept no forms.
  api.register(async (pages: Api) => {
    await pages.register(formbody);
    addRoutes(pages, context);
  });
}

function addRoutes(pages: Api, context: Context): void {
  pages.get(path, { config: { access: 'anyone' }, schema }, async ({ params, query }, reply) => {
    const holder = await findLinkHolder(context, params);
    if (!holder) return sendBrokenLink(reply);

    const language = query.language ?? holder.language;
    const choices = await loadChoices(context, holder);

    return sendPage(reply, choicesPage(holder, choices, language, query.saved));
  });

  pages.post(
    path,
    { config: { access: 'anyone' }, schema: { ...schema, body: ChoicesForm } },
    async ({ params, query, body }, reply) => {
      const holder = await findLinkHolder(context, params);
      if (!holder) return sendBrokenLink(reply);

      const language = query.language ?? holder.language;

      try {
        const saved = await saveChoices(context, holder, body);

        // A redirect, so that reloading the page does not send the form again.
        return await reply.redirect(`?language=${language}&saved=${saved}`, 303);
      } catch (error) {
        if (!(error instanceof Refusal && error.code === 'memberships_full')) throw error;

        const choices = await loadChoices(context, holder);
        return sendPage(refusing(reply, error), choicesPage(holder, choices, language, 'full'));
      }
    },
  );
}

function sendBrokenLink(reply: FastifyReply): FastifyReply {
  return sendPage(reply.status(404), brokenLinkPage);
}
