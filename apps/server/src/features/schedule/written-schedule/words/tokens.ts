import type { Meaning, Token } from './meaning';
import { clockAt, numberAt } from './numbers';
import { termAt } from './vocabulary';

const signs: [RegExp, Meaning][] = [
  [/\t\s*| {3,}|[|•·●▪■◦]/y, { kind: 'gap' }],
  [/w\/(?! ?(?:th|f)\b)/y, { kind: 'with' }],
  [/\/(?=month|mes)/y, { kind: 'filler' }],
  [/[,&/+]/y, { kind: 'and' }],
  [/-+|~/y, { kind: 'to' }],
  [/[:=]|\.{2,}/y, { kind: 'colon' }],
  [/[;!?.]/y, { kind: 'stop' }],
  [/[([{]/y, { kind: 'open' }],
  [/[)\]}]/y, { kind: 'close' }],
  [/@/y, { kind: 'at' }],
];
const unknownWord = /\d+(?::\d+|st|nd|rd|th)?|\p{L}+(?:['-]\p{L}+(?<!day|days))?/uy;
const ordinalNumber = /\d+(?:st|nd|rd|th)\b/y;

const listNumber = /^ *\d{1,2}[.)] +(?=\p{L}{3})/u;
const lostSpace =
  /(?<=[a-z]|[AP]M)(?=Sun|Mon|Tue|Wed|Thu|Fri|Sat|Week|Daily|Mass|Conf|Recon|Ador|Holy|Span|Engl|Vigil)|(?<=[a-z]{2})(?=\d{1,2}:\d\d)/g;

/** Evens out what pasting brings: odd spaces and dashes, unseen marks, and words run together. */
export function tidy(text: string): string {
  return text
    .replace(/(?<=\d)\.?[°º]/g, 'o')
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Variation_Selector}]/gu, '')
    .replace(/[^\P{Cc}\t]/gu, ' ')
    .replace(listNumber, '')
    .replace(lostSpace, ' ');
}

/** Lower case without accents. The length stays the same, so places in it are places in the line. */
function fold(line: string): string {
  return line
    .replace(/[À-ɏḀ-ỿ]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[‐-―−→]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replaceAll('⁄', '/')
    .toLowerCase();
}

/** Splits a tidied line into its words, numbers and signs. Emoji and other ornaments are dropped. */
export function toTokens(line: string): Token[] {
  const folded = fold(line);
  const tokens: Token[] = [];

  let from = 0;
  while (from < folded.length) {
    const found = meaningAt(folded, from);
    const to = found?.to ?? from + 1;
    const text = line.slice(from, to);
    const previous = tokens.at(-1);

    if (text === '.' && previous?.to === from && isAbbreviation(previous)) {
      previous.to = to;
    } else if (found) {
      tokens.push({ from, to, text, ...found.meaning });
    }
    from = to;
  }

  return tokens;
}

function meaningAt(folded: string, from: number): { meaning: Meaning; to: number } | undefined {
  const endOf = (pattern: RegExp) => {
    pattern.lastIndex = from;
    return pattern.test(folded) ? pattern.lastIndex : undefined;
  };

  if (folded[from] === ' ' && folded[from + 1] !== ' ') return undefined;

  const number = numberAt(folded, from);
  if (number) return number;

  for (const [pattern, meaning] of signs) {
    const to = endOf(pattern);
    if (to) return { meaning, to };
  }

  const to = endOf(unknownWord);
  if (!to) return undefined;

  const clock = endOf(ordinalNumber) ? undefined : clockAt(folded, from);
  return termAt(folded, from) ?? clock ?? { meaning: { kind: 'word' }, to };
}

/** Whether a full stop after this token belongs to it, as in "Sat.", "St." and "p.m.". */
function isAbbreviation(token: Token): boolean {
  if (token.kind === 'clock') return /\. ?m$/i.test(token.text);
  if (token.kind === 'category') return /^conf$/i.test(token.text);
  if (token.kind === 'day') return token.text.length <= 5;

  return token.text.length <= (token.kind === 'word' || token.kind === 'filler' ? 3 : 4);
}
