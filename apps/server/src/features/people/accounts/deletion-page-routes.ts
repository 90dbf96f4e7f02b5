// Google Play requires that an account can be deleted without the app.
import formbody from '@fastify/formbody';
import { Id, NewChallenge, TypedCode } from '@parish/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { UserLanguage } from '../../../db/tables';
import type { Api } from '../../../http/api';
import { refusalOf, refusing } from '../../../http/errors';
import { html, type SafeHtml } from '../../../pages/html';
import { browserLanguageOf, sendPage } from '../../../pages/page';
import { Refusal } from '../../../refusal';
import { sendCode, waitToBeRead, type Requester } from '../codes/send-code';
import { deleteAccountByCode } from './delete-account';
import { addressForm, codeForm, confirmationForm } from './deletion-forms';
import { previewDeletionByCode } from './deletion-preview';
import { wording, type Words } from './wording';

const TypedAddress = z.object({ address: z.string() });

const TypedProof = z.object({ challengeId: Id, code: TypedCode });

type Content = (words: Words) => SafeHtml;

export function deletionPageRoutes(api: Api, context: Context): void {
  // A scope of its own, so that the JSON routes accept no forms.
  api.register(async (pages: Api) => {
    await pages.register(formbody);
    addSteps(pages, context);
  });
}

function addSteps(pages: Api, context: Context): void {
  pages.get(
    '/delete-account',
    { config: { access: 'anyone' }, schema: { hide: true } },
    (_request, reply) => show(reply, addressForm),
  );

  pages.post(
    '/delete-account',
    {
      config: { access: 'anyone' },
      onRequest: waitToBeRead,
      schema: { hide: true, body: TypedAddress },
    },
    async (request, reply) => {
      const { address } = request.body;

      return sendDeletionCode(context, request, address, browserLanguageOf(request)).then(
        ({ challengeId }) => show(reply, (words) => codeForm(words, challengeId)),
        showAgain(reply, (words) => addressForm(words, address)),
      );
    },
  );

  pages.post(
    '/delete-account/code',
    { config: { access: 'anyone' }, schema: { hide: true, body: TypedProof } },
    ({ body }, reply) =>
      previewDeletionByCode(context, body).then(
        (preview) => show(reply, (words) => confirmationForm(words, body, preview)),
        showAgain(reply, (words) => codeForm(words, body.challengeId)),
      ),
  );

  pages.post(
    '/delete-account/confirm',
    { config: { access: 'anyone' }, schema: { hide: true, body: TypedProof } },
    ({ body }, reply) =>
      deleteAccountByCode(context, body).then(
        (existed) =>
          show(reply, (words) => html`<p>${existed ? words.deleted : words.noAccount}</p>`),
        showAgain(reply, addressForm),
      ),
  );
}

async function sendDeletionCode(
  context: Context,
  requester: Requester,
  typed: string,
  language: UserLanguage,
) {
  const address = typed.includes('@') ? { email: typed } : { phone: typed };
  const request = NewChallenge.safeParse({ ...address, language }).data;
  if (!request) throw new Refusal('bad_input', 'The address must be an email address or a phone');

  return sendCode(context, requester, { purpose: 'delete-account' }, request);
}

function show(reply: FastifyReply, content: Content): FastifyReply {
  const language = browserLanguageOf(reply.request);
  const words = wording[language];

  return sendPage(reply, { title: words.title, body: content(words), language });
}

/** Handles a refusal by showing the form once more, under what went wrong. */
function showAgain(reply: FastifyReply, form: Content) {
  return (error: unknown): FastifyReply => {
    const refusal = refusalOf(error, reply.request);
    if (!refusal) throw error;

    return show(
      refusing(reply, refusal),
      (words) => html`
        <p class="notice" role="alert">${words.faults[refusal.code] ?? words.otherFault}</p>
        ${form(words)}
      `,
    );
  };
}
