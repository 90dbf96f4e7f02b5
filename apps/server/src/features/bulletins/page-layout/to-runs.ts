import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { Run } from './page';

interface Viewport {
  /** From the file's coordinates to the shown page's, at a scale of 1. */
  transform: number[];
}

type Item = Pick<TextItem, 'str' | 'width' | 'fontName'> & { transform: number[] };

/** The share of a font's size that lies above the baseline. */
const ascent = 0.8;

/** `nameOfFont` gives the name in the file, such as "ABCDEF+Arial-BoldMT", for PDF.js's own. */
export function toRuns(
  items: Item[],
  viewport: Viewport,
  nameOfFont: (fontName: string) => string,
): Run[] {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = viewport.transform;

  return items.map(({ str, width, transform, fontName }) => {
    const [, , , size = 0, x = 0, y = 0] = transform;
    const left = a * x + c * y + e;
    const top = b * x + d * y + f - ascent * size;
    const isBold = /bold/i.test(nameOfFont(fontName));

    return {
      text: str,
      size,
      isBold,
      angle: 0,
      left,
      top,
      right: left + width,
      bottom: top + size,
    };
  });
}
