// What a message looks like on the channels that cut it short. The composer shows what is sent.
import { messageLinkPath, messageLinkTokenLength } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';

const smsLength = 300;
const pushTitleLength = 120;
const pushBodyLength = 400;

const readMore: Record<Language, string> = {
  en: '... read more in the app',
  // Without an á, which would make the whole text cost over twice as much.
  es: '... siga leyendo en la app',
};

const readMoreAt: Record<Language, string> = { en: '... read more:', es: '... siga leyendo:' };

interface Names {
  parishName: string;
  groupName?: string | null;
}

interface Words extends Names {
  title: string;
  body: string;
}

export function audienceName({ parishName, groupName }: Names): string {
  return groupName ? `${groupName} · ${parishName}` : parishName;
}

/** A text that is cut ends in the link, if there is one. Otherwise it points to the app. */
export function smsText(words: Words, language: Language, link?: string): string {
  const tail = link ? `${readMoreAt[language]} ${link}` : readMore[language];

  return shorten(wholeText(words), smsLength, tail);
}

export function isCutAsSms(words: Words): boolean {
  return wholeText(words).length > smsLength;
}

function wholeText({ parishName, title, body }: Words): string {
  return `${parishName}: ${title}\n${body}`;
}

/** `withoutApp` is there only if it differs. Its link is as long as each person's own will be. */
export function smsPreview(words: Words, language: Language, serverUrl: string) {
  const link = serverUrl + messageLinkPath('x'.repeat(messageLinkTokenLength));
  const text = smsText(words, language);
  const withLink = smsText(words, language, link);

  return {
    text,
    withoutApp: isCutAsSms(words) ? withLink : undefined,
    segments: Math.max(smsSegments(text), smsSegments(withLink)),
  };
}

/** Short enough for a push's 4,096 bytes in any script. */
export function pushPreview({ title, body, ...names }: Words) {
  return {
    title: shorten(audienceName(names), pushTitleLength, '…'),
    body: shorten(`${title}\n${body}`, pushBodyLength, '…'),
  };
}

const onlyGsm = /^[\n\r\f -_a-~¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ€]*$/;
const gsmDoubles = /[\f[\\\]^{|}~€]/g;

/** How many texts a carrier bills for. One character outside GSM-7 shrinks every segment. */
export function smsSegments(text: string): number {
  if (!onlyGsm.test(text)) return text.length <= 70 ? 1 : Math.ceil(text.length / 67);

  const length = text.length + (text.match(gsmDoubles)?.length ?? 0);
  return length <= 160 ? 1 : Math.ceil(length / 153);
}

/** Swaps curly quotes, dashes and the accents that GSM-7 lacks for their plain forms. */
export function inGsmAlphabet(text: string): string {
  const plainOf = (letter: string) => letter.normalize('NFD').replace(/\p{M}/gu, '');

  return text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\p{L}/gu, (letter) => (onlyGsm.test(letter) ? letter : plainOf(letter)));
}

// What a reader sees as one character: a flag, or a sign with its accents, skin tone and joined
// emoji. Hermes has no Intl.Segmenter.
const characters =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

function shorten(text: string, length: number, tail: string): string {
  if (text.length <= length) return text;

  let kept = '';
  for (const character of text.match(characters) ?? []) {
    if (kept.length + character.length + tail.length > length) break;
    kept += character;
  }
  return kept.trimEnd() + tail;
}
