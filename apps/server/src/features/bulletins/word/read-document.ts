import { plainLine, type Piece } from '../pieces/pieces';
import { createListMarkers } from './list-markers';
import type { Surroundings } from './read-paragraph';
import { readPieces } from './read-pieces';
import { readStyles } from './styles';
import { notWord, readPart, relationshipsOf, type WordFile } from './word-file';
import { childrenOf } from './xml';

const pageNumber = /^(page |página |[-–] ?)?\d{1,2}( (of|de) \d{1,2}| ?[-–])?$/i;

/** The headers, the body, the notes and the footers, in that order. */
export function readDocument(file: WordFile): Piece[] {
  const mainPath = relationshipsOf(file, '').find(({ type }) => type === 'officeDocument')?.target;
  const document = readPart(file, mainPath);
  if (!mainPath || document?.name !== 'w:document') throw notWord();

  const related = relationshipsOf(file, mainPath);
  const styles = readStyles(readPart(file, pathsOf('styles')[0]));
  const nextMarker = createListMarkers(readPart(file, pathsOf('numbering')[0]));
  const noteMarks = new Map<string, string>();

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
      targetOf: (id = '') => targets.get(id),
      readPart: (other) => readPart(file, other),
    };
  }

  /** First, odd and even pages often repeat one header. */
  function readMargins(type: 'header' | 'footer') {
    const margins = pathsOf(type).map((path) =>
      readPieces(readPart(file, path), surroundingsOf(path)).flatMap(withoutPageNumber),
    );

    return [...new Map(margins.map((pieces) => [JSON.stringify(pieces), pieces])).values()].flat();
  }

  function readNotes(path: string) {
    const around = surroundingsOf(path);

    return childrenOf(readPart(file, path)).flatMap((note) => {
      const pieces = readPieces(note, around);
      const [first, ...rest] = pieces;
      if (first?.kind !== 'line') return pieces;

      const mark = noteMark(note.name, note.attributes['w:id']);
      return [plainLine(`${mark} ${first.text.trim()}`), ...rest];
    });
  }

  return [
    ...readMargins('header'),
    ...readPieces(document, surroundingsOf(mainPath)),
    ...[...pathsOf('footnotes'), ...pathsOf('endnotes')].flatMap(readNotes),
    ...readMargins('footer'),
  ];
}

function withoutPageNumber(piece: Piece): Piece[] {
  if (piece.kind !== 'line') return [piece];

  const columns = piece.text.split('\t').filter((column) => !pageNumber.test(column.trim()));
  const text = columns.join('\t');

  return text.trim() === '' ? [] : [{ ...piece, text }];
}
