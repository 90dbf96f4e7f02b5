import type { passageUses } from '@parish/contract/office';
import { latinResponses, type AppointedSet } from '@parish/liturgy/lectionary';
import { citationKey, parseCitation } from '@parish/liturgy/scripture';
import type { ReadingKind } from '@parish/liturgy/vocabulary';
import type { BiblePassage } from '../bible/passage-text';

export interface CitedPassage {
  citation: string;
  use: (typeof passageUses)[number];
}

/** Licensed text is filed by `use`, which counts a psalm as a reading. Ours is cut by `form`. */
export type PassageAtMass = CitedPassage & BiblePassage;

export function isCitation(text: string): boolean {
  return parseCitation(text) !== null || latinResponses.has(text);
}

export function passageKey({ citation, use }: CitedPassage): string {
  return `${use} ${citationKey(citation)}`;
}

export function passageAtMass(citation: string, kind: ReadingKind | 'response'): PassageAtMass {
  if (kind === 'response' || kind === 'acclamation') return { citation, use: kind, form: kind };

  return { citation, use: 'reading', form: kind === 'psalm' ? 'psalm' : 'reading' };
}

/** Every passage that needs a text, alternatives and refrains included. */
export function citedPassages(sets: AppointedSet[]): PassageAtMass[] {
  const passages: PassageAtMass[] = [];

  for (const reading of sets.flatMap((set) => set.readings)) {
    for (const { citation, response } of [reading, ...reading.alternatives]) {
      if (citation) passages.push(passageAtMass(citation, reading.kind));
      if (response) passages.push(passageAtMass(response, 'response'));
    }
  }

  return passages;
}
