import type { UserLanguage } from '../../../db/tables';
import { button, note, paragraph } from '../../../emails/blocks';
import { layOutEmail, theService } from '../../../emails/layout';
import type { Mail } from '../../../gateways/mailer';

interface Details {
  to: string;
  language: UserLanguage;
  subject: string;
  paragraphs: string[];
  /** To a page of the office. */
  link: string | undefined;
  requester: string | null | undefined;
}

const wording = {
  en: {
    openOffice: 'Open the parish office',
    atTheRequestOf: (name: string) => `Sent at the request of ${name}.`,
  },
  es: {
    openOffice: 'Abrir la oficina parroquial',
    atTheRequestOf: (name: string) => `Enviado a petición de ${name}.`,
  },
};

export function composeSingleMail(details: Details): Mail {
  const { to, language, subject, paragraphs, link, requester } = details;
  const { openOffice, atTheRequestOf } = wording[language];

  // These quote names that strangers chose, so nothing in them is made a link.
  const blocks = paragraphs.map(paragraph);
  if (link) blocks.push(button({ label: openOffice, url: link }, theService.colour));

  const parts = layOutEmail({
    ...theService,
    language,
    subject,
    previewLine: paragraphs.join(' '),
    title: subject,
    blocks,
    footer: requester ? [note(atTheRequestOf(requester))] : [],
  });

  return { ...parts, to, fromName: theService.sender, purpose: 'message' };
}
