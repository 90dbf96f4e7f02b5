import type { PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { calquesInSpanish } from './calques-in-spanish';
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
    calquesInSpanish,
    slangInDaniel,
    slangInTobitAndMaccabees,
    slangInWisdomAndBaruch,
  ],
};

const changesByPlace = { en: byPlace(corrections.en), es: byPlace(corrections.es) };

export function correctVerse(verse: PassageVerse, language: Language): PassageVerse {
  const chapter = verse.place.replace(/:.*/, '');
  const book = verse.place.replace(/ .*/, '');
  let { text } = verse;

  for (const place of [verse.place, chapter, book]) {
    const changes = changesByPlace[language].get(place) ?? [];

    for (const [printed, read] of changes) text = text.replaceAll(printed, read);
  }

  return { ...verse, text };
}

function byPlace(tables: Correction[]) {
  const places = new Map<string, [printed: string, read: string][]>();

  for (const [place, words] of tables.flatMap(({ changes }) => Object.entries(changes))) {
    places.set(place, [...(places.get(place) ?? []), ...Object.entries(words)]);
  }

  return places;
}
