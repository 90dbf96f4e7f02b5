import type { ScheduleRow } from '@parish/contract';

export interface Look {
  isBold: boolean;
  isCapitals: boolean;
  /** In half points, as Word counts. */
  size: number;
}

/** A paragraph, or the part of one between line breaks. Its look is what all its words share. */
export interface Line extends Look {
  kind: 'line';
  text: string;
  role: 'title' | 'heading' | 'listItem' | 'body';
  followsLineBreak: boolean;
  /** Its neighbours on a printed page show that it is none, whatever its look. */
  isNoHeading?: boolean;
}

export interface Drawing {
  kind: 'drawing';
  description: string;
  /** Its path within the file. A chart or a linked picture has none. */
  part: string | undefined;
}

/** A document is read into a flat list of these, in reading order. */
export type Piece = Line | Drawing | ({ kind: 'row' } & ScheduleRow);

export function plainLine(text: string, role: Line['role'] = 'body'): Line {
  return {
    kind: 'line',
    text,
    role,
    followsLineBreak: false,
    isBold: false,
    isCapitals: false,
    size: 0,
  };
}

/** A phone has no tab stops, so a tab between words becomes a dot. */
export function tidy(text: string): string {
  return text
    .replaceAll(/(?<=\p{L}{2})\t+(?=\S)/gu, ' · ')
    .replaceAll(/\s+/g, ' ')
    .trim();
}
