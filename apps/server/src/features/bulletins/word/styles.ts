import type { XmlElement } from '@rgrove/parse-xml';
import type { Line, Look } from '../pieces/pieces';
import { child, findAll, isOn, setting } from './xml';

// What Word uses when a document names no size: 10 points.
const unstatedSize = 20;
const deepestInheritance = 10;

export type Styles = ReturnType<typeof readStyles>;

export function readStyles(root: XmlElement | undefined) {
  const styles = new Map(
    findAll(root, 'w:style').map((style) => [style.attributes['w:styleId'], style]),
  );
  const defaults = findAll(root, 'w:rPrDefault');

  /** A style, then those that it is based on. */
  function lineage(id: string | undefined): XmlElement[] {
    const found: XmlElement[] = [];

    let style = styles.get(id);
    while (style && found.length < deepestInheritance) {
      found.push(style);
      style = styles.get(setting(style, 'w:basedOn'));
    }
    return found;
  }

  /** All that can set a run's properties, the nearest first. */
  function ownersOf(run: XmlElement, paragraph: XmlElement): XmlElement[] {
    const runStyles = lineage(setting(child(run, 'w:rPr'), 'w:rStyle'));

    return [run, ...runStyles, ...lineage(styleIdOf(paragraph)), ...defaults];
  }

  function isHidden(run: XmlElement, paragraph: XmlElement): boolean {
    return isOn(nearest(ownersOf(run, paragraph), 'w:rPr', 'w:vanish'));
  }

  function isStruckOut(run: XmlElement, paragraph: XmlElement): boolean {
    const owners = ownersOf(run, paragraph);

    return ['w:strike', 'w:dstrike'].some((name) => isOn(nearest(owners, 'w:rPr', name)));
  }

  function fontOf(run: XmlElement, paragraph: XmlElement): string {
    return nearest(ownersOf(run, paragraph), 'w:rPr', 'w:rFonts')?.attributes['w:ascii'] ?? '';
  }

  function lookOf(run: XmlElement, paragraph: XmlElement): Look {
    const owners = ownersOf(run, paragraph);
    const size = nearest(owners, 'w:rPr', 'w:sz')?.attributes['w:val'];

    return {
      isBold: isOn(nearest(owners, 'w:rPr', 'w:b')),
      isCapitals:
        isOn(nearest(owners, 'w:rPr', 'w:caps')) || isOn(nearest(owners, 'w:rPr', 'w:smallCaps')),
      size: Number(size) || unstatedSize,
    };
  }

  function roleOf(paragraph: XmlElement): Line['role'] {
    // A built-in style's id is in the writer's language, but its name is always English.
    const id = styleIdOf(paragraph);
    const names = [id, ...lineage(id).map((style) => setting(style, 'w:name') ?? '')];

    if (names.some((name) => /^title$/i.test(name))) return 'title';
    return names.some((name) => /^heading ?\d$/i.test(name)) ? 'heading' : 'body';
  }

  function listOf(paragraph: XmlElement) {
    return nearest([paragraph, ...lineage(styleIdOf(paragraph))], 'w:pPr', 'w:numPr');
  }

  return { isHidden, isStruckOut, fontOf, lookOf, roleOf, listOf };
}

function styleIdOf(paragraph: XmlElement): string {
  return setting(child(paragraph, 'w:pPr'), 'w:pStyle') ?? 'Normal';
}

function nearest(owners: XmlElement[], group: string, property: string) {
  return owners.map((owner) => child(child(owner, group), property)).find(Boolean);
}
