import {
  has,
  is,
  longestPhrase,
  significant,
  unbracketed,
  type Kind,
  type Phrase,
} from '../phrases/phrase';
import { mayBeEvening } from '../words/clock';
import { boundaryAfter, boundaryIn, type Style } from './boundary';
import { isAnchor, isNamedDays, isSeparator, namesOtherSubject, type Clause } from './clause';
import { shareTrails } from './lists';

/** Parts a line into a clause for each time. `rest` is what follows them and is about none. */
export function toClauses(line: Phrase[]): { clauses: Clause[]; rest: Phrase[] } {
  const phrases = withLeadingBracketsOpened(line);
  const anchors = anchorsOf(phrases);
  const style: Style = {
    lead: [],
    leadingDays: [],
    mayBeVigil: false,
    trailing: trailingKinds(phrases),
  };
  const clauses: Clause[] = [];

  let lead = phrases.slice(0, anchors[0]?.index);
  for (const [place, { anchor, index }] of anchors.entries()) {
    const next = anchors[place + 1];
    const after = phrases.slice(index + 1, next?.index);

    style.mayBeVigil = anchor.kind === 'time' && mayBeEvening(anchor.start);
    if (significant(lead).length > 0) style.lead = lead;
    if (has(lead, 'days', 'stop', 'subject') || is(anchor, 'absence')) {
      style.leadingDays =
        style.mayBeVigil && isSaturdayUnderSunday(lead, after) ? [] : lead.filter(isNamedDays);
    }
    const boundary = next ? boundaryIn(after, style) : boundaryAfter(after, style);

    clauses.push({ lead, anchor, trail: after.slice(0, boundary), shared: [] });
    lead = after.slice(boundary);
  }

  shareTrails(clauses, phrases);
  return { clauses, rest: lead };
}

/** Brackets are about the time before them, but not in a line like "(Mon-Fri) 7am (Sat) 8am". */
function withLeadingBracketsOpened(phrases: Phrase[]): Phrase[] {
  const kindInBrackets = (phrase?: Phrase) =>
    phrase?.kind === 'aside' ? phrase.phrases[0]?.kind : undefined;
  const first = phrases.findIndex((phrase) => is(phrase, 'time'));
  const last = phrases.findLastIndex((phrase) => is(phrase, 'time'));

  const kind = kindInBrackets(significant(phrases.slice(0, first)).at(-1));
  if (first === last || (kind !== 'days' && kind !== 'language' && kind !== 'place'))
    return phrases;
  if (phrases.slice(last).some((phrase) => kindInBrackets(phrase) === kind)) return phrases;

  return phrases.flatMap((phrase) =>
    kindInBrackets(phrase) === kind ? unbracketed([phrase]) : [phrase],
  );
}

/** A remark with nothing between it and a time, as in "4pm before Mass", only describes that time. */
function anchorsOf(phrases: Phrase[]) {
  const anchors: { anchor: Phrase; index: number }[] = [];

  for (const [index, anchor] of phrases.entries()) {
    if (!isAnchor(anchor)) continue;

    const previous = anchors.at(-1);
    const between = phrases.slice(Math.max(previous?.index ?? 0, index - longestPhrase) + 1, index);

    if (!previous || areApart(previous.anchor, between, anchor)) anchors.push({ anchor, index });
    else if (is(anchor, 'time')) anchors.splice(-1, 1, { anchor, index });
  }

  return anchors;
}

function areApart(first: Phrase, between: Phrase[], second: Phrase): boolean {
  if (between.some(isSeparator) || has(between, 'days', 'with')) return true;
  if (is(second, 'time')) return is(first, 'time');
  if (second.kind === 'remark' && second.until) return false;

  return has(between, 'colon') || (is(first, 'time') && namesOtherSubject(between));
}

/** In "Sunday Masses: 5pm Saturday", the day before the time is only a heading. */
function isSaturdayUnderSunday(lead: Phrase[], after: Phrase[]): boolean {
  const day = significant(after).find((phrase) => !is(phrase, 'vigil', 'aside'));
  const isSaturday = day?.kind === 'days' && day.days[0]?.weekday === 'SA';
  const isUnderSunday =
    lead.findLast((phrase) => phrase.kind === 'days')?.days[0]?.weekday === 'SU';

  return isSaturday && isUnderSunday;
}

/** The kinds that follow a line's last time and do not come before its first. */
function trailingKinds(phrases: Phrase[]): Kind[] {
  const lead = phrases.slice(0, phrases.findIndex(isAnchor));
  const before = lead.filter((phrase) => !is(phrase, 'days') || isNamedDays(phrase));

  const rest = phrases.slice(phrases.findLastIndex((phrase) => is(phrase, 'time')) + 1);
  const end = rest.findIndex(
    (phrase) => isAnchor(phrase) || is(phrase, 'stop', 'then', 'with', 'except'),
  );
  const separator = Math.max(0, rest.findIndex(isSeparator));
  const after = end < 0 ? rest : rest.slice(0, Math.min(end, separator));

  const kinds: Kind[] = ['days', 'subject', 'language', 'place', 'doubt'];
  return kinds.filter((kind) => has(after, kind) && !has(before, kind));
}
