import type { Recurrence } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { inEnglish } from './recurrence-words-en';
import { inSpanish } from './recurrence-words-es';

const describers = { en: inEnglish, es: inSpanish };

/** As a secretary would say it: "First Friday of every month, until August 31, 2027". */
export function describeRecurrence(recurrence: Recurrence, start: string, language: Language) {
  const words = describers[language](recurrence, start.slice(0, 10));

  return words.charAt(0).toUpperCase() + words.slice(1);
}
