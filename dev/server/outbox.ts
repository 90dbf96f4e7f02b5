import type { Context } from '@parish/server/context';
import { recordMailReport } from '@parish/server/features/messaging/mail-reports/record-mail-report';
import { referenceHeader } from '@parish/server/gateways/mailer';
import type { Push } from '@parish/server/gateways/push-sender';
import type { Api } from '@parish/server/http/api';
import { html, type SafeHtml } from '@parish/server/pages/html';
import { sendPage } from '@parish/server/pages/page';
import type { SentEmail } from '@parish/stand-ins/server/mail-sink';
import type { SentText } from '@parish/stand-ins/server/memory-sms-sender';
import type { Outbox } from '@parish/stand-ins/server/stand-in-senders';
import { z } from 'zod';

const EmailParams = z.object({ index: z.coerce.number() });

const textInForm = html`
  <form id="text-us" method="post" action="/dev/outbox/texts">
    <h3>Send a text in</h3>
    <label
      >From, with its +1
      <input name="from" type="tel" value="+12175550199" pattern="[+].+" required
    /></label>
    <label>A parish’s keyword, or LEAVE, STOP, START or HELP <input name="body" required /></label>
    <button>Send</button>
  </form>
`;

export function outboxRoutes(api: Api, { emails, texts, pushes }: Outbox): void {
  api.get(
    '/dev/outbox',
    { config: { access: 'anyone' }, schema: { hide: true } },
    (request, reply) => {
      if (request.headers.accept?.includes('application/json')) {
        return reply.header('cache-control', 'no-store').send({ emails, texts, pushes });
      }

      const body = html`
        <p>What would have been sent since the server started, oldest first.</p>
        ${showSection('Emails', emails.map(showEmail))} ${showSection('Texts', texts.map(showText))}
        <section>${textInForm}</section>
        ${showSection('Pushes', pushes.map(showPush))}
      `;
      return sendPage(reply, { title: 'Outbox', body });
    },
  );

  api.get(
    '/dev/outbox/emails/:index',
    { config: { access: 'anyone' }, schema: { hide: true, params: EmailParams } },
    ({ params }, reply) => {
      const email = emails[params.index];
      if (!email) return reply.status(404).send('The outbox has no such email');

      return reply
        .type('text/html; charset=utf-8')
        .header(
          'content-security-policy',
          "default-src 'none'; style-src 'unsafe-inline'; img-src *",
        )
        .send(email.html);
    },
  );
}

/** Takes the outbox's forms, which play the providers: a text comes in, or an email bounces. */
export function outboxFormRoutes(
  api: Api,
  context: Context,
  { emails, inboundRequest }: Outbox,
): void {
  void api.register((forms: Api, _options, done) => {
    forms.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, form, parsed) => parsed(null, form),
    );

    forms.post(
      '/dev/outbox/texts',
      { config: { access: 'anyone' }, schema: { hide: true } },
      async (request, reply) => {
        const form = new URLSearchParams(String(request.body));
        const text = inboundRequest(form.get('from') ?? '', form.get('body') ?? '');

        const answer = await api.inject({ url: '/twilio/inbound', ...text });
        if (answer.statusCode !== 200) return reply.status(answer.statusCode).send(answer.body);

        // So that the page already shows the reply.
        await context.jobs.drain();
        return reply.redirect('/dev/outbox#text-us', 303);
      },
    );

    forms.post(
      '/dev/outbox/bounces',
      { config: { access: 'anyone' }, schema: { hide: true } },
      async (request, reply) => {
        const form = new URLSearchParams(String(request.body));
        const email = emails[Number(form.get('index'))];
        if (!email) return reply.status(404).send('The outbox has no such email');

        await recordMailReport(context, {
          event: 'hard-bounce',
          to: email.to,
          at: context.clock.now(),
          reference: email.headers[referenceHeader.toLowerCase()],
        });
        return reply.redirect('/dev/outbox', 303);
      },
    );

    done();
  });
}

function showSection(name: string, entries: SafeHtml[]): SafeHtml {
  return html`
    <h2 class="rubric">${name} (${entries.length})</h2>
    ${entries.map((entry) => html`<article>${entry}</article>`)}
  `;
}

function showEmail({ to, subject, text }: SentEmail, index: number): SafeHtml {
  return html`
    <small>To ${to}</small>
    <h3><a href="/dev/outbox/emails/${index}">${subject}</a></h3>
    ${showBody(text)}
    <form method="post" action="/dev/outbox/bounces">
      <button name="index" value="${index}">Bounce it</button>
    </form>
  `;
}

function showText({ to, body }: SentText): SafeHtml {
  return html`<small>To ${to}</small> ${showBody(body)}`;
}

function showPush({ to, title, body, data }: Push): SafeHtml {
  return html`
    <small>To ${to}</small>
    <h3>${title}</h3>
    ${showBody(body)}
    <code>${JSON.stringify(data)}</code>
  `;
}

function showBody(text: string): SafeHtml {
  const words = text
    .split(/(\s+)/)
    .map((word) => (/^https?:\/\//.test(word) ? html`<a href="${word}">${word}</a>` : word));

  return html`<p class="as-written">${words}</p>`;
}
