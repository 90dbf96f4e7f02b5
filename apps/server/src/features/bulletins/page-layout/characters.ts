import { signsFor } from '../pieces/symbol-fonts';

/** Office reports Calibri's ligatures as these unrelated letters. */
const calibriLigatures: Record<string, string> = { Ɵ: 'ti', Ʃ: 'tt', Ō: 'ft', ƞ: 'tf', ƫ: 'tti' };

/** Spells out ligatures and symbol fonts, and drops characters that have no shape. */
export function plainCharacters(text: string, font: string): string {
  return withoutLigatures(withoutSymbols(text, font))
    .replaceAll(/[ƟƩƞƫ]|(?<=\p{Ll}|^)Ō/gu, (letter) => calibriLigatures[letter] ?? letter)
    .replaceAll(/[\u200b\u2060\ufeff]|\u00ad(?!$)/g, '')
    .replaceAll(/[\u00ad\u2010\u2011]/g, '-')
    .replaceAll(/[\t\p{Zs}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

export function withoutLigatures(text: string): string {
  return text.replaceAll(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'));
}

function withoutSymbols(text: string, font: string): string {
  const [, family, number = ''] = /(Wingdings|Webdings)[- ]?([23])?/.exec(font) ?? [];
  if (family) return signsFor(`${family} ${number}`.trim(), text);
  if (/\bSymbol/.test(font)) return text.replaceAll(/\p{Co}/gu, (key) => signsFor('Symbol', key));

  return /symbol|dingbat|awesome|icon/i.test(font) ? text.replaceAll(/\p{Co}/gu, '•') : text;
}
