import type { Reading } from '@parish/contract';
import { parseCitation } from '@parish/liturgy/scripture';

const longestLine = 220;

/**
 * The lectionary has already picked the day's lines: the psalm's refrain and the verse before the
 * Gospel. Where neither stands alone, the psalm's first sentence does.
 */
export function scriptureLine(readings: Reading[]): { scripture: string; citation: string } {
  const psalm = readings.findLast(({ kind }) => kind === 'psalm');
  const acclamation = readings.findLast(({ kind }) => kind === 'acclamation');
  const gospel = readings.findLast(({ kind }) => kind === 'gospel');

  const lines = [psalm?.response, acclamation, psalm && openingOf(psalm)].flatMap((line) =>
    line?.text && line.citation && parseCitation(line.citation)
      ? { scripture: line.text.replace(/\s+/g, ' '), citation: line.citation }
      : [],
  );

  const best = lines.find(({ scripture }) => standsAlone(scripture)) ?? lines[0];
  if (!best) return { scripture: '', citation: gospel?.citation ?? '' };

  return { ...best, scripture: best.scripture.replace(/[,;:]$/, '…') };
}

/** The first sentence, cited by the first run of verses. */
function openingOf({ text, citation }: Reading) {
  return { text: text?.match(/^[^.!?]+[.!?][”»"]?/)?.[0], citation: citation.split(/[,;]/)[0] };
}

function standsAlone(line: string) {
  const isWholeSentence = /^[“«"¡¿]*\p{Lu}.*[.!?][”»"]?$/u.test(line);
  const quoteMarks = line.match(/[“”«»"]/g) ?? [];

  return isWholeSentence && quoteMarks.length % 2 === 0 && line.length <= longestLine;
}
