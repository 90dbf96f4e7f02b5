import type { Language } from '@parish/liturgy/vocabulary';
import { clipToWords, shorten } from '@parish/presentation';
import { findLinks } from '@parish/presentation/find-links';
import { withPlainPunctuation } from '../../../text/sms-encoding';
import type { Notice } from './notice';

type Content = Pick<Notice, 'parishName' | 'groupName' | 'title' | 'body' | 'flyer'>;

const textLength = 300;
const parishNameLength = 60;
const groupNameLength = 40;

// Without an á, í, ó or ú, which would make the whole text cost over twice as much.
const wording = {
  en: { readMore: 'read more', seeFlyer: 'See the flyer', inTheApp: 'in the app' },
  es: { readMore: 'siga leyendo', seeFlyer: 'Vea el volante', inTheApp: 'en la app' },
};

/** What a text leaves out is at the link, if there is one. Otherwise the text points to the app. */
export function composeText(content: Content, language: Language, link?: string): string {
  const { readMore, seeFlyer, inTheApp } = wording[language];
  const where = link ? `: ${link}` : ` ${inTheApp}`;

  const words = wordsOf(content);
  const whole = content.flyer.length > 0 ? `${words}\n${seeFlyer}${where}` : words;
  if (whole.length <= textLength) return whole;

  // Without the first space, a phone might take the dots for part of a link.
  const tail = ` ... ${readMore}${where}`;
  return clipOutsideLinks(words, textLength - tail.length) + tail;
}

export function leavesSomethingOut(content: Content): boolean {
  return content.flyer.length > 0 || wordsOf(content).length > textLength;
}

function wordsOf({ parishName, groupName, title, body }: Content): string {
  const parish = shorten(parishName, parishNameLength);
  const sender = groupName ? `${parish} (${shorten(groupName, groupNameLength)})` : parish;

  return withPlainPunctuation(`${sender}: ${title}\n${body}`);
}

/** Half of a web address, an email address or a phone number would lead somewhere else. */
function clipOutsideLinks(text: string, length: number): string {
  const kept = clipToWords(text, length);

  let start = 0;
  for (const span of findLinks(text)) {
    const end = start + span.text.length;
    if (span.url && end > kept.length) return kept.slice(0, start).trimEnd();

    start = end;
  }
  return kept;
}
