import type { XmlElement } from '@rgrove/parse-xml';
import { plainLine, tidy, type Piece } from '../pieces/pieces';
import { piecesOfTable } from '../pieces/tables';
import { joinLeadIns, type LeadIn } from './lead-ins';
import { readGrid } from './read-grid';
import { readParagraph, shownChildren, type Surroundings } from './read-paragraph';
import { withTypedTables } from './typed-tables';
import { findAll } from './xml';

type Item = Piece | LeadIn;

/** Everything within an element. One that we do not know is looked into, so its text is kept. */
export function readPieces(
  parent: XmlElement | undefined,
  around: Surroundings,
  altText = '',
): Piece[] {
  return withTypedTables(joinLeadIns(readItems(parent, around, altText)));
}

function readItems(parent: XmlElement | undefined, around: Surroundings, altText = ''): Item[] {
  return shownChildren(parent).flatMap((element) => readElement(element, around, altText));
}

function readElement(element: XmlElement, around: Surroundings, altText: string): Item[] {
  const { name, attributes } = element;

  switch (name) {
    case 'w:p': {
      const { lines, anchored } = readParagraph(element, around);
      return [
        ...lines,
        ...anchored.flatMap((shape) => readPieces(shape, around, altTextOf(shape))),
      ];
    }
    case 'w:tbl':
      return piecesOfTable(readCells(element, around));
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
      return readItems(element, around, altText);
  }
}

function readCells(table: XmlElement, around: Surroundings): Piece[][][] {
  const piecesByCell = new Map<XmlElement | undefined, Piece[]>();
  const rows: Piece[][][] = [];
  let struckDay: string | undefined;

  for (const row of readGrid(table)) {
    for (const cell of new Set(row.filter((cell) => !piecesByCell.has(cell)))) {
      const items = readItems(cell, around);
      piecesByCell.set(cell, withTypedTables(joinLeadIns(items)));

      const [first] = items;
      if (cell === row[0] && first) struckDay = first.kind === 'struckDay' ? first.text : undefined;
    }

    // A struck-out day still labels the first of its rows that stands.
    const cells = row.map((cell) => piecesByCell.get(cell) ?? []);
    if (struckDay && cells[0]?.length === 0 && cells.flat().length > 0) {
      cells[0] = [plainLine(struckDay)];
      struckDay = undefined;
    }
    rows.push(cells);
  }
  return rows;
}

function altTextOf(shape: XmlElement): string {
  const [labelled] = [...findAll(shape, 'wp:docPr'), ...findAll(shape, 'v:shape')];
  const { descr, alt, title } = labelled?.attributes ?? {};

  return tidy(descr ?? alt ?? title ?? '');
}
