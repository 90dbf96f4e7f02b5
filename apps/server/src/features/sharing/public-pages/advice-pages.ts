import { languages, type Language } from '@parish/liturgy/vocabulary';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { refusalOf, refusing } from '../../../http/errors';
import { html } from '../../../pages/html';
import { browserLanguageOf, sendPage, type Page } from '../../../pages/page';
import { footer, openAppButton } from './parts';
import { wording } from './wording';

type Advice = Record<'title' | 'advice', string>;

export const LanguageQuery = z.object({ language: z.enum(languages).optional().catch(undefined) });

export function languageOf(request: FastifyRequest): Language {
  return LanguageQuery.parse(request.query).language ?? browserLanguageOf(request);
}

/** An error handler that answers with a page and not with JSON, also for an error in a hook. */
export function adviceOnRefusal(whenMissing: (language: Language) => Advice) {
  return (error: Error, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = refusalOf(error, request);
    if (refusal?.code !== 'busy' && refusal?.code !== 'not_found') throw error;

    const language = languageOf(request);
    const advice = refusal.code === 'busy' ? wording[language].busy : whenMissing(language);

    void sendPage(refusing(reply, refusal), advicePage(advice, language));
  };
}

function advicePage({ title, advice }: Advice, language: Language): Page {
  return {
    title,
    language,
    masthead: html`<h1>${title}</h1>`,
    body: html`<p class="centred">${advice}</p>
      ${openAppButton('/', language)} ${footer(language)}`,
  };
}
