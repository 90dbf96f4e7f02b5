import { XmlElement } from '@rgrove/parse-xml';

export function childrenOf(parent: XmlElement | undefined): XmlElement[] {
  return parent?.children.filter((node) => node instanceof XmlElement) ?? [];
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(
    (node): node is XmlElement => node instanceof XmlElement && node.name === name,
  );
}

/** Word writes a setting as `<w:sz w:val="24"/>`. */
export function setting(parent: XmlElement | undefined, name: string): string | undefined {
  return child(parent, name)?.attributes['w:val'];
}

/** The outermost elements of this name, however deep they lie. */
export function findAll(parent: XmlElement | undefined, name: string): XmlElement[] {
  return childrenOf(parent).flatMap((element) =>
    element.name === name ? [element] : findAll(element, name),
  );
}

export function isOn(toggle: XmlElement | undefined): boolean {
  return toggle !== undefined && !['0', 'false', 'off'].includes(toggle.attributes['w:val'] ?? '');
}
