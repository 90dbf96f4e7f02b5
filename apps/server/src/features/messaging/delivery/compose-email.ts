import type { Language } from '@parish/liturgy/vocabulary';
import { audienceName } from '@parish/presentation';
import type { Mail } from '../../../gateways/mailer';
import { html } from '../../../pages/html';
import { withLinks } from '../../../pages/with-links';
import type { Letterhead } from './letterhead';
import type { Notice } from './notice';
import { wording } from './wording';

/** What a notice says, which is known before it is sent. */
export type NoticeContent = Omit<Notice, 'id' | 'parishId' | 'groupId' | 'bulletinId'>;

interface Reader {
  to: string;
  language: Language;
  /** A test or a preview goes to no list, and so has none. */
  links?: { choicesUrl: string; unsubscribeUrl: string };
}

/** Does once what is the same for everyone. The result composes one reader's mail. */
export function prepareEmail(notice: NoticeContent, letterhead: Letterhead) {
  const { title, body } = notice;
  const fromName = audienceName(notice);
  // Outlook ignores white-space.
  const lines = body.split('\n').map((line) => html`${withLinks(line)}<br />`);

  return ({ to, language, links }: Reader): Mail => {
    const { choose, unsubscribe, whyYouGetThis } = wording[language];
    const why = whyYouGetThis(fromName);
    const linksAsText = links
      ? [`${choose}: ${links.choicesUrl}`, `${unsubscribe}: ${links.unsubscribeUrl}`]
      : [];

    // Mail apps drop stylesheets.
    const page = html`<!doctype html>
      <html lang="${language}">
        <body style="max-width: 600px; font: 17px/1.5 Georgia, serif; overflow-wrap: break-word">
          <p>${fromName}</p>
          <h1 style="font-size: 24px">${title}</h1>
          <p>${lines}</p>
          <hr />
          <small
            >${letterhead.address}<br />${why} <a href="${links?.choicesUrl}">${choose}</a> ·
            <a href="${links?.unsubscribeUrl}">${unsubscribe}</a></small
          >
        </body>
      </html>`;

    return {
      to,
      fromName,
      subject: title,
      text: [`${body}\n\n-- `, letterhead.address, why, ...linksAsText].join('\n'),
      html: String(page),
      unsubscribeUrl: links?.unsubscribeUrl,
      purpose: 'message',
    };
  };
}
