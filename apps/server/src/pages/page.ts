import { createHash } from 'node:crypto';
import type { LiturgicalColour } from '@parish/liturgy/vocabulary';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { UserLanguage } from '../db/tables';
import { html, type SafeHtml } from './html';
import { type Preview, previewTags } from './preview';
import { embeddedStylesheet, stylesheet } from './stylesheet';

export interface Page {
  /** Names the browser's tab, and heads the page. */
  title: string;
  body: SafeHtml;
  language?: string;
  /** Heads the page, under a ribbon, in place of the bare title. */
  masthead?: SafeHtml;
  colour?: LiturgicalColour;
  /** Only for a page that is meant to be passed on, and so holds nothing private. */
  preview?: Preview;
  /** Lets the browser keep a private page. Otherwise Back to a form's answer shows an error. */
  isKeptForBack?: boolean;
}

const pageHeaders = headersFor(stylesheet, ["frame-ancestors 'none'"]);
const embeddedHeaders = headersFor(embeddedStylesheet, []);

/** A page may use its one stylesheet and our pictures, and send a form back to us. It runs no script. */
function headersFor(styles: string, otherDirectives: string[]) {
  const directives = [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(styles).digest('base64')}'`,
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    ...otherDirectives,
  ];

  return {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': directives.join('; '),
    vary: 'accept-language',
  };
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .headers({ ...pageHeaders, 'cache-control': cacheControlOf(page) })
    .send(String(layOut(page)));
}

function cacheControlOf({ preview, isKeptForBack }: Page): string {
  if (isKeptForBack) return 'private, no-cache';

  return preview ? 'no-cache' : 'no-store';
}

/** For a page that is the same for everyone. `key` is as for `sendCached`. */
export function sendCachedPage(reply: FastifyReply, key: unknown[], write: () => Promise<Page>) {
  return reply.sendCached({
    key,
    lane: 'publicPages',
    headers: { ...pageHeaders, 'cache-control': 'no-cache' },
    load: async () => String(layOut(await write())),
  });
}

/** As `sendCachedPage`, but any site may frame it. So it must hold no form and nothing private. */
export function sendEmbeddedPage(reply: FastifyReply, key: unknown[], write: () => Promise<Page>) {
  reply.raw.removeHeader('x-frame-options');

  return reply.sendCached({
    key,
    lane: 'publicPages',
    headers: { ...embeddedHeaders, 'cache-control': 'no-cache' },
    load: async () => String(layOutEmbedded(await write())),
  });
}

function layOut({ title, body, language = 'en', masthead, colour, preview }: Page): SafeHtml {
  const heading = masthead ? html`<header>${masthead}</header>` : html`<h1>${title}</h1>`;

  return html`<!doctype html>
    <html lang="${language}" class="${colour}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${preview && previewTags(title, preview)} ${styleElement(stylesheet)}
      </head>
      <body>
        <main>${heading} ${body}</main>
      </body>
    </html>`;
}

/** The site around it has the heading. Its links open a new tab, since no other page may be framed. */
function layOutEmbedded({ title, body, language }: Page): SafeHtml {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <base target="_blank" />
        ${styleElement(embeddedStylesheet)}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
}

function styleElement(styles: string): SafeHtml {
  const element = `<style>${styles}</style>`;

  return html.raw`${element}`;
}

/** For a page whose reader we don't know. Browsers list the preferred language first. */
export function browserLanguageOf({ headers }: FastifyRequest): UserLanguage {
  return /^es\b/i.test(headers['accept-language'] ?? '') ? 'es' : 'en';
}
