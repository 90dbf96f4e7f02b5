import type { XmlElement } from '@rgrove/parse-xml';
import { child, findAll, isOn } from './xml';

export interface PageSetup {
  document: XmlElement;
  settings: XmlElement | undefined;
  /** What the program that saved the file counted in it. */
  statistics: XmlElement | undefined;
}

/**
 * The relationship ids of the headers, or the footers, that some page shows. A file also keeps
 * those that were switched off, which may be months old.
 */
export function shownMargins(kind: 'header' | 'footer', setup: PageSetup): string[] {
  const idsByType = new Map<string | undefined, string | undefined>();
  const shown: string[] = [];

  const evenDiffers = isOn(child(setup.settings, 'w:evenAndOddHeaders'));
  const laterTypes = hasSecondPage(setup) ? ['default', ...(evenDiffers ? ['even'] : [])] : [];

  for (const section of findAll(setup.document, 'w:sectPr')) {
    // A section inherits each type that it does not name.
    for (const { attributes } of findAll(section, `w:${kind}Reference`)) {
      idsByType.set(attributes['w:type'] ?? 'default', attributes['r:id']);
    }

    const firstType = isOn(child(section, 'w:titlePg')) ? 'first' : 'default';
    shown.push(...[firstType, ...laterTypes].flatMap((type) => idsByType.get(type) ?? []));
  }
  return [...new Set(shown)];
}

function hasSecondPage({ document, statistics }: PageSetup): boolean {
  return (
    Number(child(statistics, 'Pages')?.text) > 1 ||
    findAll(document, 'w:lastRenderedPageBreak').length > 0 ||
    findAll(document, 'w:br').some(({ attributes }) => attributes['w:type'] === 'page')
  );
}
