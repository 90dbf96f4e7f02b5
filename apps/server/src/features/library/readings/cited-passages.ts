import type { passageUses } from '@parish/contract/office';
import type { AppointedSet } from '@parish/liturgy/lectionary';
import { citationKey } from '@parish/liturgy/scripture';
import type { ReadingKind } from '@parish/liturgy/vocabulary';

export interface CitedPassage {
  citation: string;
  use: (typeof passageUses)[number];
}

export function passageKey({ citation, use }: CitedPassage): string {
  return `${use} ${citationKey(citation)}`;
}

export function passageUseOf(kind: ReadingKind): CitedPassage['use'] {
  return kind === 'acclamation' ? 'acclamation' : 'reading';
}

/** Every passage that needs a text, alternatives and refrains included. */
export function citedPassages(sets: AppointedSet[]): CitedPassage[] {
  const passages: CitedPassage[] = [];

  for (const reading of sets.flatMap((set) => set.readings)) {
    for (const { citation, response } of [reading, ...reading.alternatives]) {
      if (citation) passages.push({ citation, use: passageUseOf(reading.kind) });
      if (response) passages.push({ citation: response, use: 'response' });
    }
  }

  return passages;
}
