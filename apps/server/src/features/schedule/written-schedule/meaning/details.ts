import { limits, type RegularTime } from '@parish/contract';
import { clip } from '@parish/presentation';
import { standsAlone, type Clause } from '../clauses/clause';
import { has, is, unbracketed, wording, type Phrase } from '../phrases/phrase';
import { aboutTheTime, isSideNote } from './days';
import { languageIn } from './labels';
import { inForce, type Outline } from './outline';

const mainChurch =
  /^((main|parish) )?(church|sanctuary|parish|iglesia|templo|parroquia)( principal)?$/i;

/** The language, the place and the notes of a clause's time. */
export function detailsOf(
  clause: Clause,
  outline: Outline,
  line: string,
): Pick<RegularTime, 'language' | 'location' | 'notes'> {
  const { language, place, subject } = inForce(outline);
  const words = [...aboutTheTime(clause.trail), ...unbracketed(clause.shared)];

  const ownLanguages = words.filter((word) => is(word, 'language'));
  const code = ownLanguages.length > 0 ? languageIn(words) : language?.code;
  const severalLanguages =
    code === null ? wording(line, ownLanguages) || language?.text : undefined;

  // In "8am Mass followed by the Rosary (chapel)", the place is of both.
  const bracketed = clause.trail.filter(
    (word) => word.kind === 'aside' && word.phrases.length === 1,
  );
  const ownPlace = [...words, ...unbracketed(bracketed)].find((word) => is(word, 'place'));
  const location = (ownPlace ?? place)?.text.replace(/\.$/, '');
  const unknownName = subject?.reason ? subject.text : '';
  const notes = [unknownName, kindOfMass(clause.lead, line), ...notesIn(clause.trail, line)];
  if (severalLanguages && !notes.join().includes(severalLanguages)) notes.unshift(severalLanguages);

  return {
    language: code ?? null,
    location:
      location && !mainChurch.test(location)
        ? clip(capitalized(location).trim(), limits.titleLength)
        : null,
    notes:
      clip(capitalized(notes.filter(Boolean).join('; ')).trim(), limits.descriptionLength) || null,
  };
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The "School Mass" of "Friday School Mass at 9:00". */
function kindOfMass(lead: Phrase[], line: string): string {
  const subject = lead.findLastIndex((phrase) => is(phrase, 'subject'));
  const isNamed = is(lead[subject - 1], 'word') && !is(lead[subject - 2], 'word');

  return isNamed ? wording(line, lead.slice(subject - 1, subject + 1)) : '';
}

/** The words after a time that say more than its day, subject, language and place. */
function notesIn(trail: Phrase[], line: string): string[] {
  const notes: Phrase[][] = [];
  let stretch: Phrase[] = [];

  for (const phrase of trail) {
    if (phrase.kind === 'aside') {
      notes.push(noteworthy(stretch), noteInBrackets(phrase));
      stretch = [];
    } else {
      stretch.push(phrase);
    }
  }

  return [...notes, noteworthy(stretch)].map((phrases) => wording(line, phrases));
}

function noteInBrackets(aside: Phrase): Phrase[] {
  const phrases = unbracketed([aside]);

  // "(9am on holidays)" is a standing note, and also a warning beside the time that it alters.
  if (standsAlone(aside)) return has(phrases, 'doubt') ? phrases : [];
  return isSideNote(aside) ? phrases : noteworthy(phrases);
}

function noteworthy(phrases: Phrase[]): Phrase[] {
  const first = phrases.findIndex((phrase) =>
    is(phrase, 'word', 'remark', 'stream', 'then', 'with', 'doubt', 'absence'),
  );

  if (first < 0) return [];

  const before = phrases
    .slice(0, first)
    .findLastIndex((phrase) => !is(phrase, 'filler', 'at', 'except', 'subject'));
  const last = phrases.findLastIndex(
    (phrase) => !is(phrase, 'and', 'to', 'colon', 'stop', 'gap', 'at', 'place'),
  );
  return phrases.slice(before + 1, last + 1);
}
