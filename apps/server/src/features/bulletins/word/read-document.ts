import type { Piece } from '../pieces/pieces';
import { createListMarkers } from './list-markers';
import { shownMargins } from './margins';
import type { Surroundings } from './read-paragraph';
import { readPieces } from './read-pieces';
import { readStyles } from './styles';
import { notWord, readPart, relationshipsOf, type WordFile } from './word-file';
import { childrenOf } from './xml';

const pageNumber = /^(page |página |[-–] ?)?\d{1,2}( (of|de) \d{1,2}| ?[-–])?$/i;

/** The pieces are the headers, the body, the notes and the footers, in that order. */
export function readDocument(file: WordFile): { pieces: Piece[]; struckOut: string[] } {
  const topParts = relationshipsOf(file, '');
  const mainPath = topParts.find(({ type }) => type === 'officeDocument')?.target;
  const document = readPart(file, mainPath);
  if (!mainPath || document?.name !== 'w:document') throw notWord();

  const related = relationshipsOf(file, mainPath);
  const styles = readStyles(readPart(file, pathsOf('styles')[0]));
  const nextMarker = createListMarkers(readPart(file, pathsOf('numbering')[0]));
  const noteMarks = new Map<string, string>();
  const struckOut: string[] = [];

  const aroundBody = surroundingsOf(mainPath);
  const statisticsPath = topParts.find(({ type }) => /^extended-?properties$/i.test(type))?.target;
  const setup = {
    document,
    settings: readPart(file, pathsOf('settings')[0]),
    statistics: readPart(file, statisticsPath),
  };

  function pathsOf(wanted: string) {
    return [...new Set(related.filter(({ type }) => type === wanted).map(({ target }) => target))];
  }

  function noteMark(kind: string, id = '') {
    const mark = noteMarks.get(kind + id) ?? `[${noteMarks.size + 1}]`;
    noteMarks.set(kind + id, mark);

    return mark;
  }

  function surroundingsOf(path: string): Surroundings {
    const targets = new Map(relationshipsOf(file, path).map(({ id, target }) => [id, target]));

    return {
      styles,
      nextMarker,
      noteMark,
      reportStruckOut: (passage) => struckOut.push(passage),
      targetOf: (id = '') => targets.get(id),
      readPart: (other) => readPart(file, other),
    };
  }

  /** First, odd and even pages often repeat one header. */
  function readMargins(type: 'header' | 'footer') {
    const paths = shownMargins(type, setup).flatMap((id) => aroundBody.targetOf(id) ?? []);
    const margins = paths.map((path) =>
      readPieces(readPart(file, path), surroundingsOf(path)).flatMap(withoutPageNumber),
    );

    return [...new Map(margins.map((pieces) => [JSON.stringify(pieces), pieces])).values()].flat();
  }

  function readNotes(path: string) {
    const around = surroundingsOf(path);

    return childrenOf(readPart(file, path)).flatMap((note) => {
      // Its place in the text was deleted or struck out.
      if (!noteMarks.has(`${note.name}${note.attributes['w:id']}`)) return [];

      const pieces = readPieces(note, around);
      const [first, ...rest] = pieces;
      if (first?.kind !== 'line') return pieces;

      const mark = noteMark(note.name, note.attributes['w:id']);
      return [{ ...first, text: `${mark} ${first.text.trim()}` }, ...rest];
    });
  }

  const pieces = [
    ...readMargins('header'),
    ...readPieces(document, aroundBody),
    ...[...pathsOf('footnotes'), ...pathsOf('endnotes')].flatMap(readNotes),
    ...readMargins('footer'),
  ];

  return { pieces, struckOut: struckOut.filter(Boolean) };
}

function withoutPageNumber(piece: Piece): Piece[] {
  if (piece.kind !== 'line') return [piece];

  const columns = piece.text.split('\t').filter((column) => !pageNumber.test(column.trim()));
  const text = columns.join('\t');

  return text.trim() === '' ? [] : [{ ...piece, text }];
}
