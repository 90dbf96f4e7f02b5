import { has, is, significant, unbracketed, type Kind, type Phrase } from '../phrases/phrase';
import { boundaryAfter, boundaryIn, type Style } from './boundary';
import { areListed, isAnchor, isNamedDays, isSeparator, standsAlone, type Clause } from './clause';

/** Parts a line into a clause for each time. `rest` is what follows them and is about none. */
export function toClauses(phrases: Phrase[]): { clauses: Clause[]; rest: Phrase[] } {
  const anchors = anchorsOf(phrases);
  const style: Style = { lead: [], leadingDays: [], trailing: trailingKinds(phrases) };
  const clauses: Clause[] = [];

  let lead = phrases.slice(0, anchors[0]?.index);
  for (const [place, { anchor, index }] of anchors.entries()) {
    const next = anchors[place + 1];
    const after = phrases.slice(index + 1, next?.index);

    if (significant(lead).length > 0) style.lead = lead;
    if (has(lead, 'days', 'stop', 'subject')) style.leadingDays = lead.filter(isNamedDays);
    const boundary = next ? boundaryIn(after, style) : boundaryAfter(after, style);

    clauses.push({ lead, anchor, trail: after.slice(0, boundary), shared: [] });
    lead = after.slice(boundary);
  }

  shareTrails(clauses, phrases);
  return { clauses, rest: lead };
}

/** A remark with nothing between it and a time, as in "4pm before Mass", only describes that time. */
function anchorsOf(phrases: Phrase[]) {
  const anchors: { anchor: Phrase; index: number }[] = [];

  for (const [index, anchor] of phrases.entries()) {
    if (!isAnchor(anchor)) continue;

    const previous = anchors.at(-1);
    const between = phrases.slice(Math.max(previous?.index ?? 0, index - 20) + 1, index);
    const isApart = between.some(
      (phrase) =>
        isSeparator(phrase) ||
        is(phrase, 'days', 'with') ||
        (is(phrase, 'subject') && is(previous?.anchor, 'time')),
    );

    if (!previous || isApart || (is(anchor, 'time') && is(previous.anchor, 'time')))
      anchors.push({ anchor, index });
    else if (is(anchor, 'time')) anchors.splice(-1, 1, { anchor, index });
  }

  return anchors;
}

function trailingKinds(phrases: Phrase[]): Kind[] {
  const before = phrases
    .slice(0, phrases.findIndex(isAnchor))
    .filter((phrase) => !is(phrase, 'days') || isNamedDays(phrase));
  const rest = phrases.slice(phrases.findLastIndex((phrase) => is(phrase, 'time')) + 1);
  const end = rest.findIndex(
    (phrase) => isAnchor(phrase) || is(phrase, 'stop', 'then', 'with', 'except'),
  );
  const after =
    end < 0 ? rest : rest.slice(0, Math.min(end, Math.max(0, rest.findIndex(isSeparator))));

  const kinds: Kind[] = ['days', 'subject', 'language', 'place', 'doubt'];
  return kinds.filter((kind) => has(after, kind) && !has(before, kind));
}

/** In "8 and 10 on Sundays" the day is of both times. In "8, 10 (Spanish)" the language is not. */
function shareTrails(clauses: Clause[], phrases: Phrase[]) {
  // A line that marks its English Masses leaves none of its times without a language.
  const marksEnglish = unbracketed(phrases).some(
    (phrase) => phrase.kind === 'language' && phrase.code === 'en',
  );

  for (let index = clauses.length - 2; index >= 0; index--) {
    const [clause, next] = [clauses[index], clauses[index + 1]];
    if (!clause || !next) continue;

    const words = [...next.trail, ...next.shared].filter((word) => !standsAlone(word));
    const end = words.findIndex((word) => is(word, 'then', 'with'));
    const offered = end < 0 ? words : words.slice(0, end);
    const isListed = areListed(clause, next);
    const lacksDays =
      !has([...clause.lead, ...clause.trail], 'days') &&
      significant(next.lead).length === 0 &&
      !has(next.lead, 'stop');

    clause.shared = offered.filter((word) => {
      const inner = unbracketed([word]);
      if (word.kind === 'days' || is(word, 'except'))
        return (isListed || lacksDays) && is(next.anchor, 'time') && !has(offered, 'vigil');
      if (is(word, 'subject')) return isListed && hasEnd(clause) === hasEnd(next);
      if (has(inner, 'doubt')) return isListed;
      if (has(inner, 'language')) return isListed && marksEnglish && !has(inner, 'days');
      return isListed && is(word, 'place');
    });
  }
}

function hasEnd({ anchor }: Clause): boolean {
  return anchor.kind === 'time' && anchor.end !== undefined;
}
