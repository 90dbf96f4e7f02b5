import type { Language } from '@parish/liturgy/vocabulary';
import { shorten } from './shorten';

/** A draft that an editor opened with, in place of what is saved. */
export interface RestoredDraft<Values> {
  saved: Values;
  draft: Values;
  discard: () => void;
}

/** What a form says, in words, by each field's label. */
export type FieldWords = Record<string, string>;

const wording = {
  en: { was: 'was', changed: 'changed', removed: 'removed' },
  es: { was: 'antes:', changed: 'se cambió', removed: 'se quitó' },
};

const longestShown = 80;

/** A line for each field in which the draft differs. */
export function draftDifferences(saved: FieldWords, draft: FieldWords, language: Language) {
  return Object.keys({ ...draft, ...saved })
    .map((label) => ({ label, before: saved[label] ?? '', after: draft[label] ?? '' }))
    .filter(({ before, after }) => before !== after)
    .map(({ label, before, after }) => `${label}: ${differenceOf(before, after, language)}`);
}

function differenceOf(before: string, after: string, language: Language): string {
  const words = wording[language];

  if (after === '') return words.removed;
  if (before === '') return firstLine(after);
  if (firstLine(before) === firstLine(after)) return words.changed;

  return `${firstLine(after)} (${words.was} ${firstLine(before)})`;
}

/** Only the first line shows, so a later one may hold what is compared but not read, such as an id. */
function firstLine(text: string): string {
  const [line = ''] = text.trim().split('\n');

  return shorten(line, longestShown);
}
