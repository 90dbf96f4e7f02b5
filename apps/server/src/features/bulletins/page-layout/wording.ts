import { tellsTime, tellsWhen } from '../pieces/schedule-lines';

/** No sentence, heading or entry ends with one of these, in English or in Spanish. */
const connectingWords = new Set(
  `a an and are as at by for from his in is its my of on or our that the their to was will with your &
   al con de del el en la las los para por que su sus un una y
   Dr. Fr. Mr. Mrs. Msgr. Rev.`.split(/\s+/),
);

const month =
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d|^\d{1,2}(\/\d| de | [-–] )/i;
const label = /^\p{Lu}[^:.!?]{1,30}:( |$)/u;

export const contactDetail = /\d{3}[-. ]\d{4}\b|\w@\w|www\.|\w\.(com|org|net)\b/i;

/** A lone shape, arrow or tick. A cross is none, since it marks the name of someone who has died. */
export function isBullet(text: string): boolean {
  return /^[•·∙‣⁃■-◿☐-☒♦✓✔❑-❖➔-➿⬛-⬯⮚-⮟→]$/u.test(text);
}

export function isListNumber(text: string): boolean {
  return /^(\d{1,2}[.)]|[a-z][.)]|[-–*o])$/.test(text);
}

export function startsListItem(text: string): boolean {
  const marker = firstWord(text);

  return isBullet(marker) || /^(\d{1,2}[.)]|[a-z]\)|\*)$/.test(marker);
}

/** Whether it begins as an entry in a schedule or a directory does. */
export function startsEntry(text: string): boolean {
  return startsWithValue(text) || startsWithDay(text) || label.test(text) || /^[-–†+]/.test(text);
}

export function startsWithDay(text: string): boolean {
  return month.test(text) || (tellsWhen(firstWord(text)) && !tellsTime(firstWord(text)));
}

/** A time, a sum of money or a phone number. */
export function startsWithValue(text: string): boolean {
  return startsWithTime(text) || /^([-(]?\$ ?\d|\(?\d{3}\)?[-. ]\d{3})/.test(text);
}

export function startsWithTime(text: string): boolean {
  return /^\d{1,2}(:\d\d| ?[ap]\.? ?m\b)/i.test(text);
}

export function startsMidSentence(text: string): boolean {
  return /^\p{Ll}/u.test(text) && !contactDetail.test(firstWord(text));
}

export function endsMidSentence(text: string): boolean {
  return connectingWords.has(lastWord(text)) || /\S-$/.test(text);
}

export function endsSentence(text: string): boolean {
  return /[.!?:…][”’")]*$/.test(text) && !endsMidSentence(text) && lastWord(text) !== 'St.';
}

export function isInCapitals(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function firstWord(text: string): string {
  return text.split(' ', 1)[0] ?? '';
}

export function lastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}
