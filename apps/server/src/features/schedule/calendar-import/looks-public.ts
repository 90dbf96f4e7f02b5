import { mentionsConfession, plainTitle } from '@parish/contract';
import { ordinaryPhrases, wordsOfAnyWorship, wordsOfMassAndAdoration } from './ordinary-words';

const clockTimes = /\b\d{1,2}(:\d\d)? ?([ap]\.?m)?\b/g;
const possessives = /['’]s\b/g;
const saintsAndClergy = /\b(st|saint|san|fr|father|msgr|bishop|padre|obispo)\.? \p{L}+/gu;
const titlesOfMary =
  /\b((our lady of|nuestra senora del?|virgen del?) \p{L}+|mary,? mother of god)/gu;

const signsOfHome = [
  /\b(home|house|residence|apt|apartment|hospital|hospice|mr|mrs)\b/,
  /\b(casa|hogar|domicilio|residencia|apartamento|hospicio)\b/,
  // A street address that no building's name comes before.
  /^\d+ /,
];

/**
 * Whether a title may be published without anyone having read it. Any word out of the ordinary is
 * taken for a name. Who goes to Confession must never show, so there even a saint's name counts.
 */
export function looksPublic(title: string, { isConfession = false } = {}): boolean {
  const plain = plainTitle(title)
    .replace(clockTimes, ' ')
    .replace(possessives, '')
    .replace(ordinaryPhrases, ' ');

  if (isConfession || mentionsConfession(title)) {
    return wordsIn(plain).every((word) => wordsOfAnyWorship.has(word));
  }

  const words = wordsIn(plain.replace(titlesOfMary, ' ').replace(saintsAndClergy, ' '));
  return words.every((word) => wordsOfAnyWorship.has(word) || wordsOfMassAndAdoration.has(word));
}

/** Whether a place may be where someone lives or lies ill. */
export function looksLikeHome(location: string | null | undefined): boolean {
  const plain = plainTitle(location ?? '');

  return signsOfHome.some((sign) => sign.test(plain));
}

function wordsIn(text: string): string[] {
  return text.match(/[\p{L}\d]+/gu) ?? [];
}
