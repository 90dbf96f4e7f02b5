import type { XmlElement } from '@rgrove/parse-xml';
import { tidy, type Line, type Look } from '../pieces/pieces';
import { leadingDay } from '../pieces/schedule-lines';
import { isSymbolFont, signFor, signsFor } from '../pieces/symbol-fonts';
import type { LeadIn } from './lead-ins';
import type { NextMarker } from './list-markers';
import type { Styles } from './styles';
import { child, childrenOf } from './xml';

/** What is needed to make sense of one part of a document. */
export interface Surroundings {
  styles: Styles;
  nextMarker: NextMarker;
  /** Gives a footnote or an endnote its number, the same each time. */
  noteMark: (kind: string, id: string | undefined) => string;
  reportStruckOut: (passage: string) => void;
  targetOf: (relationshipId: string | undefined) => string | undefined;
  readPart: (path: string | undefined) => XmlElement | undefined;
}

interface WrittenLine {
  text: string;
  looks: Look[];
  struckText: string;
}

/** An element's children as they stand with every tracked change accepted. */
export function shownChildren(parent: XmlElement | undefined): XmlElement[] {
  const children = childrenOf(parent);

  // Word writes a text box or an emoji twice: for itself, and for its older versions. An emoji's
  // older form is plain text.
  if (parent?.name === 'mc:AlternateContent') {
    return child(children[0], 'w16se:symEx') ? children.slice(1) : children.slice(0, 1);
  }

  return children.filter(({ name }) => !['w:del', 'w:moveFrom', 'w:pPr', 'w:rPr'].includes(name));
}

/** A paragraph's lines, and the pictures and text boxes that are anchored in it. */
export function readParagraph(paragraph: XmlElement, around: Surroundings) {
  const marker = around.nextMarker(around.styles.listOf(paragraph));
  const anchored: XmlElement[] = [];
  const openFields: string[] = [];

  let line: WrittenLine = { text: '', looks: [], struckText: '' };
  let endsStruckOut = false;
  const written = [line];

  function addText(text: string, run: XmlElement) {
    const wasStruckOut = endsStruckOut;
    endsStruckOut = around.styles.isStruckOut(run, paragraph);

    if (endsStruckOut) {
      line.struckText += wasStruckOut ? text : ` ${text}`;
      line.text += gapFor(text, line.text);
    } else {
      // Two spaces would be read as a column gap.
      line.text += wasStruckOut && line.text.endsWith(' ') ? text.replace(/^ /, '') : text;
      if (/[\p{L}\d]/u.test(text)) line.looks.push(around.styles.lookOf(run, paragraph));
    }
  }

  function addAddress(target = '') {
    const address = target.replace(/^(?:mailto|tel):([^?]*).*/i, '$1');
    const bare = address.replace(/^https?:\/\/(www\.)?|\/$/gi, '').toLowerCase();
    const isForReaders = /^(https?|mailto|tel):/i.test(target);
    if (!isForReaders || endsStruckOut) return;

    if (!line.text.toLowerCase().includes(bare)) line.text += ` (${address})`;
  }

  function read(element: XmlElement, parent: XmlElement) {
    const { name, attributes } = element;

    switch (name) {
      case 'w:r':
        if (!around.styles.isHidden(element, paragraph)) readWithin(element);
        break;
      case 'w:t':
      case 'm:t':
        addText(shownText(element.text, around.styles.fontOf(parent, paragraph)), parent);
        break;
      case 'w:tab':
      case 'w:ptab':
        addText('\t', parent);
        break;
      case 'w:noBreakHyphen':
        addText('-', parent);
        break;
      case 'w:sym':
        addText(
          signFor(attributes['w:font'] ?? '', parseInt(attributes['w:char'] ?? '', 16)),
          parent,
        );
        break;
      case 'w:br':
      case 'w:cr':
        line = { text: '', looks: [], struckText: '' };
        written.push(line);
        break;
      case 'w:footnoteReference':
      case 'w:endnoteReference':
        if (around.styles.isStruckOut(parent, paragraph)) break;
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

  for (const { struckText } of written) around.reportStruckOut(tidy(struckText));

  const role = around.styles.roleOf(paragraph);
  const first = written.find(({ text }) => text.trim() !== '');
  const lines: (Line | LeadIn)[] = [];

  for (const each of written) {
    const struckDay = leadingDay(each.struckText);
    if (struckDay) lines.push({ kind: 'struckDay', text: struckDay });
    if (each.text.trim() === '') continue;

    lines.push({
      kind: isDropCapital(paragraph) ? 'dropCapital' : 'line',
      text: each === first ? marker + each.text : each.text,
      role: marker && role === 'body' ? 'listItem' : role,
      followsLineBreak: each !== first,
      ...sharedLook(each.looks),
    });
  }
  return { lines, anchored };
}

function isDropCapital(paragraph: XmlElement): boolean {
  const frame = child(child(paragraph, 'w:pPr'), 'w:framePr');

  return ['drop', 'margin'].includes(frame?.attributes['w:dropCap'] ?? '');
}

function shownText(text: string, font: string): string {
  // Text pasted from a PDF can have its accents as separate characters.
  return isSymbolFont(font) ? signsFor(font, text) : text.normalize();
}

/** What must stand in for struck-out text, so that its neighbours stay apart and in their columns. */
function gapFor(struckText: string, before: string): string {
  if (struckText === '\t') return '\t';

  return /^ | $/.test(struckText) && !before.endsWith(' ') ? ' ' : '';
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
