import type { XmlElement } from '@rgrove/parse-xml';
import { plainLine, tidy, type Piece } from '../pieces/pieces';
import { piecesOfTable } from '../pieces/tables';
import { readParagraph, shownChildren, type Surroundings } from './read-paragraph';
import { findAll } from './xml';

/** Everything within an element. One that we do not know is looked into, so its text is kept. */
export function readPieces(
  parent: XmlElement | undefined,
  around: Surroundings,
  altText = '',
): Piece[] {
  return shownChildren(parent).flatMap((element) => readElement(element, around, altText));
}

function readElement(element: XmlElement, around: Surroundings, altText: string): Piece[] {
  const { name, attributes } = element;

  switch (name) {
    case 'w:p': {
      const { lines, anchored } = readParagraph(element, around);
      return [
        ...lines,
        ...anchored.flatMap((shape) => readPieces(shape, around, altTextOf(shape))),
      ];
    }
    case 'w:tbl': {
      const rows = findAll(element, 'w:tr').map((row) => findAll(row, 'w:tc'));
      return piecesOfTable(rows.map((cells) => cells.map((cell) => readPieces(cell, around))));
    }
    case 'a:blip':
      return [
        { kind: 'drawing', description: altText, part: around.targetOf(attributes['r:embed']) },
      ];
    case 'v:imagedata':
      return attributes['r:id']
        ? [{ kind: 'drawing', description: altText, part: around.targetOf(attributes['r:id']) }]
        : [];
    case 'c:chart':
    case 'cx:chart':
    case 'w:altChunk':
      return [{ kind: 'drawing', description: altText, part: undefined }];
    // WordArt
    case 'v:textpath':
      return attributes.string ? [plainLine(attributes.string, 'heading')] : [];
    // SmartArt
    case 'dgm:relIds': {
      const labels = findAll(around.readPart(around.targetOf(attributes['r:dm'])), 'a:p');
      return labels.filter(({ text }) => text.trim() !== '').map(({ text }) => plainLine(text));
    }
    default:
      return readPieces(element, around, altText);
  }
}

function altTextOf(shape: XmlElement): string {
  const [labelled] = [...findAll(shape, 'wp:docPr'), ...findAll(shape, 'v:shape')];
  const { descr, alt, title } = labelled?.attributes ?? {};

  return tidy(descr ?? alt ?? title ?? '');
}
