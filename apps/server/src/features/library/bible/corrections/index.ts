import type { PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Correction } from './correction';
import { englishCorrections } from './english';
import { errorsInSpanish } from './errors-in-spanish';
import { slangInDaniel } from './slang-in-daniel';
import { slangInTobitAndMaccabees } from './slang-in-tobit-and-maccabees';
import { slangInWisdomAndBaruch } from './slang-in-wisdom-and-baruch';
import { spanishCorrections } from './spanish';

export const corrections: Record<Language, Correction[]> = {
  en: englishCorrections,
  es: [
    ...spanishCorrections,
    ...errorsInSpanish,
    slangInDaniel,
    slangInTobitAndMaccabees,
    slangInWisdomAndBaruch,
  ],
};

export function correctVerse(verse: PassageVerse, language: Language): PassageVerse {
  const chapter = verse.place.replace(/:.*/, '');
  const book = verse.place.replace(/ .*/, '');
  let { text } = verse;

  for (const { changes } of corrections[language]) {
    const words = { ...changes[verse.place], ...changes[chapter], ...changes[book] };

    for (const [printed, read] of Object.entries(words)) text = text.replaceAll(printed, read);
  }

  return { ...verse, text };
}
