import { TypedCode } from '@parish/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createToken, isSameSignature } from '../../../auth/tokens';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { refusalOf, refusing } from '../../../http/errors';
import { html } from '../../../pages/html';
import { sendPage } from '../../../pages/page';
import { waitToBeRead } from '../../people/codes/send-code';
import { adviceOnRefusal, LanguageQuery, languageOf } from '../public-pages/advice-pages';
import { codePage, writtenAddress } from './code-page';
import { TypedDetails } from './details';
import { detailsPage } from './details-page';
import { finishJoining } from './finish-joining';
import { getInvitation, type Invitation } from './invitation';
import { formExpired, getJoinForm, type JoinForm } from './join-forms';
import { faultNotice, inLanguage } from './layout';
import { resendCode } from './start-joining';
import { welcomeKey, welcomePage, welcomePath } from './welcome-page';
import { describeFault, wording } from './wording';

const Params = z.object({ formId: z.string() });

const schema = {
  hide: true,
  params: Params,
  querystring: LanguageQuery.extend({ resent: z.literal('yes').optional().catch(undefined) }),
};

const options = {
  config: { access: 'anyone' },
  schema,
  errorHandler: adviceOnRefusal((language) => wording[language].expired),
} as const;

export function codeRoutes(pages: Api, context: Context): void {
  function load(request: FastifyRequest, formId: string) {
    return request.inLane('joining', async () => {
      const form = await getJoinForm(context, formId);
      const invitation = await getInvitation(context, form.parishId);

      return { form, invitation, language: languageOf(request) };
    });
  }

  pages.get('/join/:formId', options, async (request, reply) => {
    const { form, invitation, language } = await load(request, request.params.formId);
    const words = wording[language];

    const news = form.userId ? words.alreadyJoined : request.query.resent && words.resent;
    const notice = news ? html`<p class="notice" role="status">${news}</p>` : null;

    return sendPage(reply, codePage(invitation, form, language, notice));
  });

  pages.get('/join/:formId/details', options, async (request, reply) => {
    const { form, invitation, language } = await load(request, request.params.formId);

    return sendPage(reply, detailsPage(invitation, { language, typed: asTyped(form) }));
  });

  pages.post(
    '/join/:formId/resend',
    { ...options, onRequest: waitToBeRead },
    async (request, reply) => {
      const { form, invitation, language } = await load(request, request.params.formId);

      return resendCode(context, { requester: request, language }, form.id).then(
        () => reply.redirect(`/join/${form.id}?language=${language}&resent=yes`, 303),
        showAgain(reply, invitation, form),
      );
    },
  );

  pages.post(
    '/join/:formId',
    { ...options, schema: { ...schema, body: z.object({ code: TypedCode }) } },
    async (request, reply) => {
      const { form, invitation, language } = await load(request, request.params.formId);
      const finish = () => finishJoining(context, invitation, form, { ...request.body, language });

      return request
        .inLane('joining', finish)
        .then(
          () => reply.redirect(inLanguage(welcomePath(context.settings, form.id), language), 303),
          showAgain(reply, invitation, form),
        );
    },
  );

  pages.get(
    '/join/:formId/welcome/:key',
    { ...options, schema: { ...schema, params: Params.extend({ key: z.string() }) } },
    async (request, reply) => {
      const { formId, key } = request.params;
      if (!isSameSignature(key, welcomeKey(context.settings, formId))) throw formExpired();

      const page = await request.inLane('joining', async () =>
        welcomePage(context, await getJoinForm(context, formId), languageOf(request)),
      );
      return sendPage(reply, page);
    },
  );
}

/** The box for texts is left empty, since the number may be about to change. */
function asTyped(form: JoinForm): TypedDetails {
  return TypedDetails.parse({
    nonce: createToken(),
    name: form.name,
    by: form.kind,
    [form.kind]: writtenAddress(form),
    groupId: form.groupIds,
  });
}

/** Handles a refusal by asking for the code once more, under what went wrong. */
function showAgain(reply: FastifyReply, invitation: Invitation, form: JoinForm) {
  return (error: unknown): FastifyReply => {
    const refusal = refusalOf(error, reply.request);
    if (!refusal) throw error;

    const language = languageOf(reply.request);
    const notice = faultNotice(describeFault(refusal.code, invitation, language));

    return sendPage(refusing(reply, refusal), codePage(invitation, form, language, notice));
  };
}
