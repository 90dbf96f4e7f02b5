import type { Piece } from '../pieces/pieces';

/** In points, from the top left corner of the page as it is shown. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Text in one font on one baseline: anything from a letter to a line. */
export interface Run extends Box {
  text: string;
  /** In points. */
  size: number;
  isBold: boolean;
  isItalic: boolean;
  /** In degrees, clockwise. The run's box is measured with the page turned until the run is level. */
  angle: number;
}

export interface Picture extends Box {
  /** Comes back as the `part` of the picture's piece. */
  part: string;
  description?: string;
}

export interface PageContent {
  width: number;
  height: number;
  /** In the file's own order. */
  runs: Run[];
  pictures: Picture[];
}

/** Why a page is better shown as its picture. */
export type PageFault = 'noText' | 'garbled' | 'advertisements' | 'grid';

export interface PageReading {
  /** In reading order. A page with a fault has them too, since staff may choose its text. */
  pieces: Piece[];
  fault: PageFault | undefined;
}

export interface Reading {
  pages: PageReading[];
  /** Headers and footers, which may tell the title and the date. Those that repeat are on no page. */
  runningHeads: string[];
}
