import { limits, type StandingNote, type TimeCategory } from '@parish/contract';
import { capitalized } from '../../../schedule/written-schedule/meaning/details';

/** What one row says in words, such as "Holy days", and the day and hour that it says it of. */
export interface RowNote {
  category: TimeCategory;
  words: string;
  when?: string;
}

/** Rows with the same words make one note: "Holy days: 8:00 AM, 7:00 PM". */
export function gatherNotes(notes: RowNote[]): StandingNote[] {
  const alike = Map.groupBy(notes, ({ category, words }) => `${category} ${words.toLowerCase()}`);

  return [...alike.values()]
    .flatMap(joinedIfShort)
    .map((note) => ({ category: note.category, text: textOfNote(note) }));
}

function joinedIfShort(alike: RowNote[]): RowNote[] {
  const when = [...new Set(alike.map((note) => note.when))].filter(Boolean).join(', ');
  const joined = alike[0] && { ...alike[0], when };

  return joined && textOfNote(joined).length <= limits.standingNoteLength ? [joined] : alike;
}

export function textOfNote({ words, when }: RowNote): string {
  return capitalized([words, when].filter(Boolean).join(': '));
}
