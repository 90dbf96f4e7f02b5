import { parishPagePath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { audienceName, dateInZone, dotted, localeOf, timeInZone } from '@parish/presentation';
import type { Context } from '../../../context';
import { html } from '../../../pages/html';
import type { Page } from '../../../pages/page';
import { findMessageLink } from '../../messaging/delivery/message-links';
import { selectMessages } from '../../messaging/delivery/select-messages';
import { choicesUrl } from '../../people/lists/choices-link';
import { flyerFigures } from './flyer-figures';
import { formats } from './formats';
import { asWritten, footer, linkRow } from './parts';

const wording = {
  en: {
    choices: 'Your choices',
    choicesDetail: 'Join or leave groups, or stop these texts',
    parishDetail: 'Mass times, and how to reach the office',
    expired: 'This link does not work',
    advice:
      'A link in a text works for 30 days. Check that you have all of it, or ask your parish.',
  },
  es: {
    choices: 'Sus preferencias',
    choicesDetail: 'Únase a grupos, déjelos o cancele estos mensajes',
    parishDetail: 'Horario de Misas y datos de la oficina',
    expired: 'Este enlace no funciona',
    advice:
      'El enlace de un mensaje sirve 30 días. Compruebe que esté completo o pregunte en su parroquia.',
  },
};

/** The whole of a message that did not fit in a text. Undefined if the link does not work. */
export async function messagePage(
  context: Context,
  token: string,
  chosenLanguage: Language | undefined,
): Promise<Page | undefined> {
  const link = await findMessageLink(context, token);
  if (!link) return undefined;

  const message = await selectMessages(context.db)
    .select('parishes.timezone')
    .where('messages.id', '=', link.messageId)
    .executeTakeFirstOrThrow();

  const { parishId, title, sentAt, timezone } = message;
  const language = chosenLanguage ?? link.language;
  const words = wording[language];
  const day = formats[language].day(dateInZone(sentAt, timezone));
  const time = timeInZone(sentAt, timezone, localeOf(language));
  const choices = choicesUrl(context.settings, {
    parishId,
    userId: link.userId,
    address: link.phone,
  });

  return {
    title,
    language,
    masthead: html`<p class="rubric">${audienceName(message)}</p>
      <h1>${title}</h1>
      <p class="aside">${dotted(day, time)}</p>`,
    body: html`<section>
        ${asWritten(message.body)} ${flyerFigures(message.flyer, language)}
      </section>
      ${linkRow(choices, words.choices, words.choicesDetail)}
      ${linkRow(parishPagePath(parishId), message.parishName, words.parishDetail)}
      ${footer(language)}`,
  };
}

export function expiredLinkPage(language: Language): Page {
  const { expired, advice } = wording[language];

  return {
    title: expired,
    language,
    body: html`<p>${advice}</p>
      ${footer(language)}`,
  };
}
