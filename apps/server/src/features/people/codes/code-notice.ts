import type { ChallengePurpose, UserLanguage } from '../../../db/tables';
import type { Mail } from '../../../gateways/mailer';
import type { Sms } from '../../../gateways/sms-sender';
import { html } from '../../../pages/html';
import { wording } from './wording';

export interface CodeNotice {
  to: string;
  purpose: ChallengePurpose;
  language: UserLanguage;
  code: string;
  linkToken: string | undefined;
}

export function writeCodeText({ to, purpose, language, code }: CodeNotice): Sms {
  return { to, body: wording[language][purpose].text(code), purpose: 'code' };
}

export function writeCodeMail(
  { to, purpose, language, code, linkToken }: CodeNotice,
  publicUrl: string,
): Mail {
  const words = wording[language];
  const { subject, instruction } = words[purpose];

  const link = linkToken && `${publicUrl}/sign-in/link?token=${linkToken}`;
  const linkInText = link ? [`${words.orOpenLink}\n${link}`] : [];
  const linkInHtml = link
    ? html`<p>${words.orOpenLink} <a href="${link}">${words.signIn}</a></p>`
    : '';

  const page = html`<!doctype html>
    <html lang="${language}">
      <body style="font: 17px/1.5 system-ui, sans-serif">
        <p>${instruction}</p>
        <p style="font-size: 32px; font-weight: 600; letter-spacing: 4px">${code}</p>
        ${linkInHtml}
        <p>${words.closing}</p>
      </body>
    </html>`;

  return {
    to,
    fromName: 'Parish Community',
    subject: subject(code),
    text: [instruction, code, ...linkInText, words.closing].join('\n\n'),
    html: String(page),
    purpose: 'code',
  };
}
