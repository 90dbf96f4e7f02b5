import type { PageContent, Picture, Run } from '@parish/server/features/bulletins/page-layout/page';
import { readLayout } from '@parish/server/features/bulletins/page-layout/read-layout';
import type { Piece } from '@parish/server/features/bulletins/pieces/pieces';
import { toBlocks } from '@parish/server/features/bulletins/pieces/to-blocks';

type Style = Partial<Pick<Run, 'size' | 'isBold' | 'isItalic' | 'angle'>>;

export const bold = { isBold: true };
export const heading = { isBold: true, size: 16 };

/** Ten-point text, unless the style says otherwise. Each character is half as wide as it is high. */
export function run(text: string, left: number, top: number, style: Style = {}): Run {
  const { size = 10, isBold = false, isItalic = false, angle = 0 } = style;
  const box = { left, top, right: left + (text.length * size) / 2, bottom: top + size };

  return { ...box, text, size, isBold, isItalic, angle };
}

/** Single-spaced lines, set flush left. */
export function box(left: number, top: number, lines: string[], style: Style = {}): Run[] {
  return lines.map((text, index) => run(text, left, top + index * 1.2 * (style.size ?? 10), style));
}

export function page(runs: Run[], pictures: Picture[] = []): PageContent {
  return { width: 612, height: 792, runs, pictures };
}

function textOf(piece: Piece): string {
  if (piece.kind === 'drawing') return `[${piece.part}]`;

  return piece.kind === 'row' ? `${piece.label} = ${piece.value}` : piece.text;
}

export function readPages(pages: PageContent[]): string[][] {
  return readLayout(pages).pages.map(({ pieces }) => pieces.map(textOf));
}

export function read(runs: Run[], pictures: Picture[] = []): string[] {
  return readPages([page(runs, pictures)]).flat();
}

export function blocksOf(runs: Run[]) {
  const pieces = readLayout([page(runs)]).pages.flatMap((reading) => reading.pieces);

  return toBlocks(pieces, { size: 20, isBold: false, isCapitals: false });
}
