import type { XmlElement } from '@rgrove/parse-xml';
import { findAll, setting } from './xml';

export type NextMarker = ReturnType<typeof createListMarkers>;

/** Word stores no item's number, so the result counts the items as it is asked for each marker. */
export function createListMarkers(numbering: XmlElement | undefined) {
  const lists = byAttribute(findAll(numbering, 'w:num'), 'w:numId');
  const designs = byAttribute(findAll(numbering, 'w:abstractNum'), 'w:abstractNumId');
  const countsByList = new Map<string, number[]>();

  return function nextMarker(item: XmlElement | undefined): string {
    const listId = setting(item, 'w:numId') ?? '0';
    if (listId === '0') return '';

    const depth = Number(setting(item, 'w:ilvl') ?? 0);
    const design = designs.get(setting(lists.get(listId), 'w:abstractNumId'));
    const level = findAll(design, 'w:lvl')[depth];
    const format = setting(level, 'w:numFmt');
    if (!level || format === 'bullet') return '• ';

    // LibreOffice puts every heading in a list that shows no numbers.
    if (format === 'none') return '';

    // An item starts the lists beneath it afresh.
    const counts = (countsByList.get(listId) ?? []).slice(0, depth + 1);
    const earlierItems = counts[depth] ?? 0;
    counts[depth] = earlierItems + 1;
    countsByList.set(listId, counts);

    return `${Number(setting(level, 'w:start') ?? 1) + earlierItems}. `;
  };
}

function byAttribute(elements: XmlElement[], name: string) {
  return new Map(elements.map((element) => [element.attributes[name], element]));
}
