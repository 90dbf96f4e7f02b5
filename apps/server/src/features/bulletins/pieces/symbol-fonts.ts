import { codePoint } from 'dingbat-to-unicode';

// A cross marks the name of someone who has died, so every kind becomes the usual one.
const familiarSigns = Object.entries({
  '†': '🕆🕇🕈✝✞✠',
  '☎': '🕻🕼🕽🕾🕿',
  '✉': '🖂🖃🖄🖅🖆',
  '→': '🡪🡺🡒🡢🡲⭢',
  '←': '🡨🡸🡐🡠🡰⭠',
  '✓': '🗸🗹',
  '✗': '🗴🗵🗶🗷',
  '□': '🞎🞏🞐',
});

// Unicode added these blocks for the sake of symbol fonts. Few fonts have more than their emoji.
const rareSign = /(?!\p{Emoji})[\u2b60-\u2bff\u{1f100}-\u{1f8ff}]/u;

/** Symbol, Webdings and the three Wingdings, in which a letter's key types a sign. */
export function isSymbolFont(font: string): boolean {
  return codePoint(font, 'A'.charCodeAt(0)) !== undefined;
}

/** `code` is that of the key that types the sign, with or without 0xF000 added. */
export function signFor(font: string, code: number): string {
  const sign = codePoint(font, code % 0xf000)?.string;
  if (!sign) return '•';

  const [familiar] = familiarSigns.find(([, kinds]) => kinds.includes(sign)) ?? [];
  return familiar ?? (rareSign.test(sign) ? '•' : sign);
}

/** What a text shows when it is set in a symbol font. */
export function signsFor(font: string, text: string): string {
  return text.replaceAll(/[!-~\u00a1-\u00ff\uf020-\uf0ff]/g, (key) =>
    signFor(font, key.charCodeAt(0)),
  );
}
