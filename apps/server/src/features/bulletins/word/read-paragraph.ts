import type { XmlElement } from '@rgrove/parse-xml';
import type { Line, Look } from '../pieces/pieces';
import type { NextMarker } from './list-markers';
import type { Styles } from './styles';
import { childrenOf } from './xml';

/** What is needed to make sense of one part of a document. */
export interface Surroundings {
  styles: Styles;
  nextMarker: NextMarker;
  /** Gives a footnote or an endnote its number, the same each time. */
  noteMark: (kind: string, id: string | undefined) => string;
  targetOf: (relationshipId: string | undefined) => string | undefined;
  readPart: (path: string | undefined) => XmlElement | undefined;
}

/** An element's children as they stand with every tracked change accepted. */
export function shownChildren(parent: XmlElement | undefined): XmlElement[] {
  const children = childrenOf(parent);

  // Word writes a text box twice: for itself, and for its older versions.
  if (parent?.name === 'mc:AlternateContent') return children.slice(0, 1);

  return children.filter(({ name }) => !['w:del', 'w:moveFrom', 'w:pPr', 'w:rPr'].includes(name));
}

/** A paragraph's lines, and the pictures and text boxes that are anchored in it. */
export function readParagraph(paragraph: XmlElement, around: Surroundings) {
  const marker = around.nextMarker(around.styles.listOf(paragraph));
  const anchored: XmlElement[] = [];
  const openFields: string[] = [];

  let line: { text: string; looks: Look[] } = { text: '', looks: [] };
  const written = [line];

  function addText(text: string, run: XmlElement) {
    if (around.styles.fontOf(run, paragraph) === 'Wingdings') {
      line.text += text.replaceAll(/\S/g, (sign) => symbolFor('Wingdings', sign.charCodeAt(0)));
      return;
    }

    // Text pasted from a PDF can have its accents as separate characters.
    line.text += text.normalize();
    if (/[\p{L}\d]/u.test(text)) line.looks.push(around.styles.lookOf(run, paragraph));
  }

  function addAddress(target = '') {
    const address = target.replace(/^(?:mailto|tel):([^?]*).*/i, '$1');
    const bare = address.replace(/^https?:\/\/(www\.)?|\/$/gi, '').toLowerCase();
    const isForReaders = /^(https?|mailto|tel):/i.test(target);

    if (isForReaders && !line.text.toLowerCase().includes(bare)) line.text += ` (${address})`;
  }

  function read(element: XmlElement, parent: XmlElement) {
    const { name, attributes } = element;

    switch (name) {
      case 'w:r':
        if (!around.styles.isHidden(element, paragraph)) readWithin(element);
        break;
      case 'w:t':
      case 'm:t':
        addText(element.text, parent);
        break;
      case 'w:tab':
      case 'w:ptab':
        line.text += '\t';
        break;
      case 'w:noBreakHyphen':
        line.text += '-';
        break;
      case 'w:sym':
        line.text += symbolFor(attributes['w:font'], parseInt(attributes['w:char'] ?? '', 16));
        break;
      case 'w:br':
      case 'w:cr':
        line = { text: '', looks: [] };
        written.push(line);
        break;
      case 'w:footnoteReference':
      case 'w:endnoteReference':
        line.text += around.noteMark(name.replace('Reference', ''), attributes['w:id']);
        break;
      case 'w:drawing':
      case 'w:pict':
      case 'w:object':
        anchored.push(element);
        break;
      case 'w:hyperlink':
        readWithin(element);
        addAddress(linkTarget(element, around));
        break;
      case 'w:fldSimple':
        readWithin(element);
        addAddress(fieldTarget(attributes['w:instr']));
        break;
      case 'w:instrText':
        openFields.push((openFields.pop() ?? '') + element.text);
        break;
      case 'w:fldChar':
        if (attributes['w:fldCharType'] === 'begin') openFields.push('');
        if (attributes['w:fldCharType'] === 'end') addAddress(fieldTarget(openFields.pop()));
        break;
      default:
        readWithin(element);
    }
  }

  function readWithin(parent: XmlElement) {
    for (const element of shownChildren(parent)) read(element, parent);
  }

  readWithin(paragraph);

  const role = around.styles.roleOf(paragraph);
  const lines = written
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, looks }, index): Line => ({
      kind: 'line',
      text: index === 0 ? marker + text : text,
      role: marker && role === 'body' ? 'listItem' : role,
      followsLineBreak: index > 0,
      ...sharedLook(looks),
    }));

  return { lines, anchored };
}

function sharedLook(looks: Look[]): Look {
  return {
    isBold: looks.every(({ isBold }) => isBold),
    isCapitals: looks.every(({ isCapitals }) => isCapitals),
    size: looks.reduce((least, { size }) => Math.min(least, size), looks[0]?.size ?? 0),
  };
}

function linkTarget({ attributes }: XmlElement, around: Surroundings) {
  return [around.targetOf(attributes['r:id']), attributes['w:anchor']].filter(Boolean).join('#');
}

function fieldTarget(instruction = '') {
  return /HYPERLINK\s+"?([^"\s]+)/.exec(instruction)?.[1];
}

/** A phone has no symbol fonts. Their crosses matter, since one marks the name of someone who has died. */
function symbolFor(font: string | undefined, code: number): string {
  // A sign is written as the key that types it, or as that key's code plus 0xF000.
  const key = String.fromCharCode(code % 0xf000);
  const isCross = font === 'Wingdings' && 'UVWX'.includes(key);

  return isCross ? '†' : '•';
}
