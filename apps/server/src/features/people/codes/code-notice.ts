import type { ChallengePurpose, UserLanguage } from '../../../db/tables';
import { button, largeCode, note, paragraph } from '../../../emails/blocks';
import { layOutEmail, theService } from '../../../emails/layout';
import type { Mail } from '../../../gateways/mailer';
import type { Sms } from '../../../gateways/sms-sender';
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

  const blocks = [paragraph(instruction), largeCode(code)];
  if (linkToken) {
    const link = { label: words.signIn, url: `${publicUrl}/sign-in/link?token=${linkToken}` };

    blocks.push(paragraph(words.orOpenLink), button(link, theService.colour));
  }

  const parts = layOutEmail({
    ...theService,
    language,
    subject: subject(code),
    previewLine: instruction,
    title: words.yourCode,
    blocks: [...blocks, note(words.closing)],
    footer: [],
  });

  return { ...parts, to, fromName: theService.sender, purpose: 'code' };
}
