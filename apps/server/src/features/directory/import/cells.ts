import { Email, limits, ParishDetails } from '@parish/contract';
import { type CalendarRegion, calendarRegions } from '@parish/liturgy/vocabulary';
import { shorten } from '@parish/presentation';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import { Refusal } from '../../../refusal';
import { stateCodeOf } from '../../../text/states';
import { readTimeZone } from '../../parishes/details/create-parish';

/** What could be read of a cell, and what was wrong with the rest. */
export interface Reading<Value> {
  value?: Value;
  fault?: string;
}

const mostWordsSearched = 10;

/** On one line, and without the invisible marks that come along when text is copied from a page. */
export function tidy(text: string): string {
  return text
    .replace(/[\p{Format}\p{Surrogate}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isPlaceholder(text: string): boolean {
  return /^(#?n\/?a|nan|none|null|unknown|-*)$/i.test(text);
}

export function readName(text: string): Reading<string> {
  if (text.length <= limits.titleLength) return { value: text };

  return {
    value: shorten(text, limits.titleLength),
    fault: `Cut to ${limits.titleLength} characters`,
  };
}

export function readLine(text: string): Reading<string> {
  if (text.length <= limits.titleLength) return { value: text };

  return { fault: `Over ${limits.titleLength} characters long` };
}

/** A spreadsheet may write the ID 7 as 7.0. */
export function readId(text: string): Reading<string> {
  return readLine(text.replace(/^(\d+)\.0+$/, '$1'));
}

export function readState(text: string): Reading<string> {
  const code = stateCodeOf(text.replace(/^US-|[\s\d,;-]+$/gi, ''));

  return code ? { value: code } : unreadable(text, 'a state');
}

/** A spreadsheet takes 01103 for a number and drops its zero. A ZIP+4 is cut to five digits. */
export function readZip(text: string): Reading<string> {
  const asNumber = /^'?(\d{3,5})(?:[- ]?\d{4}|\.0+)?$/.exec(text.replaceAll(',', ''))?.[1];
  const amongWords = /(?<!\d)\d{5}(?!\d)/.exec(text)?.[0];
  const digits = asNumber ?? amongWords;

  return digits ? { value: digits.padStart(5, '0') } : unreadable(text, 'a ZIP code');
}

/** Up to 180 in either column, since the two may be swapped. */
export function readDegrees(text: string): Reading<number> {
  const plain = text.normalize('NFKC').replace(',', '.').replace(/[−–]/, '-');
  const [, number, hemisphere = ''] =
    /^'?([-+]?[\d.]+(?:e[-+]?\d+)?) ?°? ?([NSEW])?$/i.exec(plain) ?? [];
  const degrees = /[SW]/i.test(hemisphere) ? -Math.abs(Number(number)) : Number(number);

  return Math.abs(degrees) <= 180 ? { value: degrees } : unreadable(text, 'a number of degrees');
}

export function readLatitude(text: string): Reading<number> {
  const { value = NaN } = readDegrees(text);

  return Math.abs(value) <= 90 ? { value } : unreadable(text, 'a latitude');
}

export function readZone(text: string): Reading<string> {
  // The position gives the zone more exactly than "Central" or "CST" does.
  if (!text.includes('/')) return {};

  try {
    return { value: readTimeZone(text) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    return unreadable(text, 'a time zone');
  }
}

export function readCalendarRegion(text: string): Reading<CalendarRegion> {
  const region = calendarRegions.find((known) => known === text.toLowerCase());

  return region ? { value: region } : unreadable(text, `one of ${calendarRegions.join(', ')}`);
}

/** The first number, as it is written, with its extension. */
export function readPhone(text: string): Reading<string> {
  // The library would take the start of a second number, after a comma, for an extension.
  const list = text.replace(/[,;](?= ?\d)/g, ' or ').replace(/^(\d+)\.0+$/, '$1');
  const [first] = findPhoneNumbersInText(list, { defaultCountry: 'US', extended: true });
  const value = first && list.slice(first.startsAt, first.endsAt);

  if (!value || !fitsPhoneField(value)) return unreadable(text, 'a phone number');

  return /[\p{Letter}\d]/u.test(list.replace(value, '')) ? partOf(text, value) : { value };
}

/** Without its country, a number abroad cannot be told from other text. */
export function readForeignPhone(text: string): Reading<string> {
  return fitsPhoneField(text) ? { value: text } : unreadable(text, 'a phone number');
}

/** The first address. */
export function readEmail(text: string): Reading<string> {
  const words = text
    .replace(/mailto:/gi, '')
    .split(/[ ,;|<>()]+/, mostWordsSearched)
    .filter(Boolean);

  for (const word of words) {
    const value = Email.safeParse(word).data;

    if (value) return words.length > 1 ? partOf(text, value) : { value };
  }
  return unreadable(text, 'an email address');
}

/** The first address, with a doubled or mistyped "http://" put right. */
export function readWebAddress(text: string): Reading<string> {
  const words = text.split(/[,;]? |[,;|](?=http|www)/i, mostWordsSearched);

  for (const word of words) {
    const address = word
      .replace(/^[<("]+|[>",;.]+$/g, '')
      .replace(/^(?:(https?)(?::\/*|;?\/+))+/i, '$1://');
    const value = ParishDetails.shape.website.safeParse(address).data;

    if (value) return words.length > 1 ? partOf(text, value) : { value };
  }
  return unreadable(text, 'a web address');
}

function fitsPhoneField(text: string): boolean {
  return ParishDetails.shape.phone.safeParse(text).success;
}

function partOf(text: string, value: string): Reading<string> {
  return { value, fault: `Only ${value} is kept of ${quoted(text)}` };
}

function unreadable(text: string, expected: string): Reading<never> {
  return { fault: `${quoted(text)} is not ${expected}` };
}

function quoted(text: string): string {
  return `"${text.slice(0, 100)}"`;
}
