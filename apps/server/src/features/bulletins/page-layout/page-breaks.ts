import type { Line } from '../pieces/pieces';
import { joinLines, type Vocabulary } from './hyphens';
import { pairsOf } from './lists';
import type { PageReading } from './page';
import { firstWord, startsMidSentence } from './wording';

/**
 * Completes a word that is broken between two pages. The rest of its paragraph stays on the second,
 * since staff may show either page as a picture or leave it out.
 */
export function mendPageBreaks(pages: PageReading[], vocabulary: Vocabulary): void {
  for (const [page, next] of pairsOf(pages)) {
    const broken = linesOf(page).findLast(({ text }) => /\p{Ll}-$/u.test(text));
    const rest = linesOf(next)
      .slice(0, 2)
      .find(({ text }) => startsMidSentence(text));
    if (!broken || !rest?.text.includes(' ')) continue;

    const ending = firstWord(rest.text);
    broken.text = joinLines([broken.text, ending], vocabulary);
    rest.text = rest.text.slice(ending.length + 1);
  }
}

function linesOf({ pieces, fault }: PageReading): Line[] {
  return fault ? [] : pieces.filter((piece) => piece.kind === 'line');
}
