import { namedDays } from './meaning/days';
import { is, significant, unbracketed, type Day } from './phrases/phrase';
import { toPhrases } from './phrases/to-phrases';
import { reasons } from './reasons';
import { tidy } from './words/tokens';

const phrasesOf = (text: string) => unbracketed(toPhrases(tidy(text)));

/** Reads "Sun", "Mon-Fri" or "1st & 3rd Sunday". Undefined unless the whole text is understood. */
export function readDays(text: string): Day[] | undefined {
  const phrases = phrasesOf(text);
  const days = namedDays(phrases);
  const isMonthly = days.every((day) => day.week !== null);
  const isSaturday = days.every((day) => day.weekday === 'SA');

  const isUnderstood = significant(phrases).every(
    (phrase) =>
      is(phrase, 'days', 'ordinal', 'except') ||
      (isMonthly && is(phrase, 'monthly')) ||
      (isSaturday && is(phrase, 'vigil')),
  );
  return isUnderstood && days.length > 0 ? days : undefined;
}

/** The ISO 639 code of the one language that the text names, in English or in Spanish. */
export function readLanguage(text: string): string | undefined {
  const words = significant(phrasesOf(text));
  const codes = new Set(words.map((word) => (word.kind === 'language' ? word.code : null)));

  return codes.size === 1 ? ([...codes][0] ?? undefined) : undefined;
}

/** In a schedule these name churches. In a note on one time they name the feast. */
const holyDayName = /^(immaculate conception|assumption|ascension|all saints|all souls)$/i;

/** Why a time with these words beside it is not a plain weekly one, if they show that. */
export function doubtAbout(text: string): string | undefined {
  for (const phrase of phrasesOf(text)) {
    if (phrase.kind === 'doubt') return reasons[phrase.doubt];
    if (holyDayName.test(phrase.text)) return reasons.holyDay;
    if (phrase.kind === 'absence' && phrase.category) return reasons.notHeld;
  }

  return undefined;
}
