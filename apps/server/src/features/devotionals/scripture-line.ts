import type { Reading } from '@parish/contract';

const longestLine = 220;

/**
 * The lectionary has already picked the day's lines: the psalm's refrain and the verse before the
 * Gospel. Where neither stands alone, the psalm's first sentence does.
 */
export function scriptureLine(readings: Reading[]): { scripture: string; citation: string } {
  const psalm = readings.findLast(({ kind }) => kind === 'psalm');
  const acclamation = readings.findLast(({ kind }) => kind === 'acclamation');
  const gospel = readings.findLast(({ kind }) => kind === 'gospel');

  const opening = psalm && { ...psalm, text: psalm.text?.match(/^[^.!?]+[.!?][”»]?/)?.[0] };
  const lines = [psalm?.response, acclamation, opening].flatMap((line) =>
    line?.text && line.citation
      ? { scripture: line.text.replace(/\s+/g, ' '), citation: line.citation }
      : [],
  );

  const best = lines.find(({ scripture }) => standsAlone(scripture)) ?? lines[0];

  return best ?? { scripture: '', citation: gospel?.citation ?? '' };
}

function standsAlone(line: string) {
  const isWholeSentence = /^[“«¡¿]*\p{Lu}.*[.!?][”»]?$/u.test(line);
  const closesItsQuotes = line.split(/[“«]/).length === line.split(/[”»]/).length;

  return isWholeSentence && closesItsQuotes && line.length <= longestLine;
}
