import { has, is, isCapitalised, longestPhrase, skip, type Phrase, type Rule } from './phrase';

const linkInName = /^(of|the|de|del|la|los|las|and|&|y|\/)$/i;
const street =
  /^(st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|hwy|highway|pkwy|pike|place|pl|court|ct)$/i;

/** "1420 N Larch St", whose number is no time and whose "St" is no saint. */
export const address: Rule = (phrases, index) => {
  if (!/^\d+$/.test(phrases[index]?.text ?? '')) return undefined;

  const rest = phrases.slice(index + 1, index + 6);
  const last = rest.findIndex((phrase, place) => place > 0 && street.test(phrase.text));
  const isName = rest
    .slice(0, last)
    .every((phrase) => is(phrase, 'word', 'ordinal', 'building', 'doubt'));

  return last > 0 && isName ? { meaning: { kind: 'contact' }, count: last + 2 } : undefined;
};

/** "St. Odile Mission", "Lower Church", "capilla de San José", or a name after "at". */
export const place: Rule = (phrases, index) => {
  const start = startOfName(phrases, index);
  if (start === undefined) return undefined;

  let end = start + 1;
  while (end < index + longestPhrase) {
    let next = end;
    while (next < end + 2 && linkInName.test(phrases[next]?.text ?? '')) next++;

    const isSaintsName =
      next === index + 1 && is(phrases[index], 'patron') && is(phrases[next], 'word');
    if (!isSaintsName && !isPartOfName(phrases[next])) break;
    end = next + 1;
  }

  // "Divine Mercy Chaplet" and "St. Jude Novena" are not places, but "at Holy Rosary" is.
  const namesActivity = is(phrases[end], 'activity');
  if (namesActivity && is(phrases[index - 1], 'at'))
    return { meaning: { kind: 'place' }, count: end + 1 - index };

  return { meaning: { kind: namesActivity ? 'word' : 'place' }, count: end - index };
};

/** Where the word stands that shows a name from `index` on to be a place's. */
function startOfName(phrases: Phrase[], index: number): number | undefined {
  const first = phrases[index];
  if (is(first, 'patron', 'building')) return index;

  const followsAt = is(phrases[index - (is(phrases[index - 1], 'filler') ? 2 : 1)], 'at');
  // After a time, "Adoration Chapel" says where. Before one, it says what.
  const followsTime = has(phrases.slice(Math.max(0, index - 2), index), 'clock');
  const isLocated = followsAt || followsTime || is(phrases[index - 1], 'open');
  const isAdoration = first?.kind === 'category' && first.category === 'adoration';
  const isChapelsName = isAdoration || is(first, 'activity', 'dayGroup', 'word');
  if (isLocated && isChapelsName && is(phrases[index + 1], 'building')) return index + 1;

  if (!is(first, 'word') || !isCapitalised(first)) return undefined;

  const building = skip(phrases, index, 'word');
  const isName = phrases.slice(index, building).every(isCapitalised);
  if (is(phrases[building], 'building') && isName) return building;

  return followsAt || isChurchInitials(phrases, index) ? index : undefined;
}

/** A parish of several churches often marks each time with a church's initials. */
function isChurchInitials(phrases: Phrase[], index: number): boolean {
  const text = phrases[index]?.text ?? '';
  if (is(phrases[index - 1], 'open') && is(phrases[index + 1], 'close'))
    return /^(?!ASL|[ECMP][SD]?T$)[A-Z]{2,4}$/.test(text);

  // Clubs have initials too, so these must begin as Our Lady, Saint, Holy or Immaculate do.
  const before = phrases[index - (is(phrases[index - 1], 'to', 'gap') ? 2 : 1)];
  return is(before, 'clock') && /^(OL|S|H|I)[A-Z]{1,2}$/.test(text);
}

function isPartOfName(phrase: Phrase | undefined): boolean {
  return is(phrase, 'building') || (is(phrase, 'word', 'patron') && isCapitalised(phrase));
}
