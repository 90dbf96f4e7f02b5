import { audienceName } from '@parish/presentation';
import type { Context } from '../../../context';
import type { Mail } from '../../../gateways/mailer';
import { html, type SafeHtml } from '../../../pages/html';
import { withLinks } from '../../../pages/with-links';
import { choicesUrl } from '../../people/lists/choices-link';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { signLink, urlOfLink } from './unsubscribe-links';
import { wording } from './wording';

export function sendEmails(context: Context, notice: Notice, recipients: Recipient[]) {
  // Outlook ignores white-space.
  const lines = notice.body.split('\n').map((line) => html`${withLinks(line)}<br />`);

  async function sendTo(recipient: Recipient): Promise<Attempt> {
    const outcome = await context.mailer?.send(compose(context, notice, lines, recipient));

    return { userId: recipient.userId, outcome: outcome ?? channelOff };
  }

  return Promise.all(recipients.map(sendTo));
}

function compose(
  { settings }: Context,
  notice: Notice,
  lines: SafeHtml[],
  { userId, language, to }: Recipient,
): Mail {
  const { title, body } = notice;
  const fromName = audienceName(notice);
  const link = signLink(settings, { messageId: notice.id, userId }, to);
  const unsubscribeUrl = urlOfLink(settings, link);
  const ownChoicesUrl = choicesUrl(settings, { parishId: notice.parishId, userId, address: to });
  const { choose, unsubscribe, whyYouGetThis } = wording[language];
  const why = whyYouGetThis(fromName);

  // Mail apps drop stylesheets.
  const page = html`<!doctype html>
    <html lang="${language}">
      <body style="max-width: 600px; font: 17px/1.5 Georgia, serif; overflow-wrap: break-word">
        <p>${fromName}</p>
        <h1 style="font-size: 24px">${title}</h1>
        <p>${lines}</p>
        <hr />
        <small
          >${why} <a href="${ownChoicesUrl}">${choose}</a> ·
          <a href="${unsubscribeUrl}">${unsubscribe}</a></small
        >
      </body>
    </html>`;

  return {
    to,
    fromName,
    subject: title,
    text: `${body}\n\n-- \n${why}\n${choose}: ${ownChoicesUrl}\n${unsubscribe}: ${unsubscribeUrl}`,
    html: String(page),
    unsubscribeUrl,
    purpose: 'message',
  };
}
