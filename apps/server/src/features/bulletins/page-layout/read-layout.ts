import { type Piece, plainLine } from '../pieces/pieces';
import type { PageContent, Reading } from './page';

export function readLayout(contents: PageContent[]): Reading {
  return {
    runningHeads: [],
    pages: contents.map(({ runs, pictures }) => ({
      fault: runs.length === 0 ? 'noText' : undefined,
      pieces: [
        ...runs.filter(({ text }) => text.trim()).map(({ text }) => plainLine(text)),
        ...pictures.map(({ part }): Piece => ({ kind: 'drawing', description: '', part })),
      ],
    })),
  };
}
