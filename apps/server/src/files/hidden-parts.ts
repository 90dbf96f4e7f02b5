// The library that reads a workbook's cells does not say what Excel hides.
import { posix } from 'node:path';
import { parseXml, XmlElement } from '@rgrove/parse-xml';

export interface Visibility {
  isHidden: boolean;
  /** Hidden by hand or by a filter. The first row is 1. */
  hiddenRows: Set<number>;
}

/** For each sheet, in the workbook's order. */
export function visibilityOfSheets(parts: Map<string, Uint8Array>): Visibility[] {
  const textOf = (path = '') => new TextDecoder().decode(parts.get(path));
  const paths = pathsById(textOf('xl/_rels/workbook.xml.rels'));

  return attributesOfEach('sheet', textOf('xl/workbook.xml')).map(({ id, state }) => ({
    isHidden: state === 'hidden' || state === 'veryHidden',
    hiddenRows: hiddenRowsIn(textOf(paths.get(id))),
  }));
}

function pathsById(xml: string) {
  const relationships = attributesOfEach('Relationship', xml);

  return new Map(
    relationships.map(({ Id, Target = '' }) => [Id, posix.resolve('/xl', Target).slice(1)]),
  );
}

/** A sheet can be too large to parse into a tree. */
function hiddenRowsIn(xml: string): Set<number> {
  const hiddenRows = new Set<number>();
  let row = 0;

  for (const [tag] of xml.matchAll(/<(?:\w+:)?row\b[^<>]*>/g)) {
    row = Number(/\sr=["'](\d+)/.exec(tag)?.[1] ?? row + 1);
    if (/\shidden=["'](1|true)["']/.test(tag)) hiddenRows.add(row);
  }
  return hiddenRows;
}

function attributesOfEach(name: string, xml: string): Partial<Record<string, string>>[] {
  return elementsUnder(parseXml(xml))
    .filter((element) => withoutPrefix(element.name) === name)
    .map(({ attributes }) => Object.entries(attributes))
    .map((pairs) => Object.fromEntries(pairs.map(([key, value]) => [withoutPrefix(key), value])));
}

function elementsUnder({ children }: { children: unknown[] }): XmlElement[] {
  return children
    .filter((child) => child instanceof XmlElement)
    .flatMap((element) => [element, ...elementsUnder(element)]);
}

function withoutPrefix(name: string): string {
  return name.replace(/^.*:/, '');
}
