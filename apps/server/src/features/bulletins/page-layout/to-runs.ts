import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { plainCharacters } from './characters';
import { turn } from './geometry';
import { createRespacer } from './letter-spacing';
import type { Run } from './page';

interface Viewport {
  /** From the file's coordinates to the shown page's, at a scale of 1. */
  transform: number[];
}

type Item = Pick<TextItem, 'str' | 'width' | 'fontName'> & { transform: number[] };

/** The share of a font's size that lies above the baseline. */
const ascent = 0.8;

/** In points. Smaller text cannot be seen. */
const smallestSize = 2;

/**
 * `nameOfFont` gives the name in the file, such as "ABCDEF+Arial-BoldMT", for PDF.js's own.
 * `drawnText` is the page's glyphs in the order in which they are drawn.
 */
export function toRuns(
  items: Item[],
  viewport: Viewport,
  nameOfFont: (fontName: string) => string,
  drawnText = '',
): Run[] {
  const respace = createRespacer(drawnText);

  const runs = items.map((item) => {
    const font = nameOfFont(item.fontName);

    return {
      ...placeOf(item, viewport),
      text: plainCharacters(respace(item.str), font),
      isBold: /bold|black|heavy|demi|-bd/i.test(font),
      isItalic: /italic|oblique/i.test(font),
    };
  });
  return runs.filter(({ text, size }) => text !== '' && size >= smallestSize);
}

function placeOf({ transform, width }: Item, viewport: Viewport) {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = viewport.transform;
  const [alongX = 1, alongY = 0, upX = 0, upY = 1, x = 0, y = 0] = transform;

  const radians = Math.atan2(b * alongX + d * alongY, a * alongX + c * alongY);
  const angle = (Math.round((radians * 180) / Math.PI) + 360) % 360;
  const start = turn(a * x + c * y + e, b * x + d * y + f, -angle);

  // Measured square to the baseline, so that slanting a font does not enlarge it.
  const height = Math.abs(alongX * upY - alongY * upX) / Math.hypot(alongX, alongY);
  const scale = Math.hypot(a, b);
  const size = Math.round(height * scale * 10) / 10;
  const top = start.y - ascent * size;

  return { angle, size, left: start.x, right: start.x + width * scale, top, bottom: top + size };
}
