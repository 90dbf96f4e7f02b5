import { plainLine } from '../pieces/pieces';
import { hasCoverOnRight } from './booklet';
import { faultOf } from './faults';
import { withoutUnreadable } from './garbled';
import { boundsOf, turn } from './geometry';
import { vocabularyOf } from './hyphens';
import { type Figure, type TextLine, usualSize } from './items';
import { withLostLigatures } from './lost-ligatures';
import type { Box, PageContent, PageReading, Picture, Reading } from './page';
import { mendPageBreaks } from './page-breaks';
import { readLines } from './read-lines';
import { findRunningHeads, headerOf } from './running-heads';
import { toLines } from './to-lines';
import type { Usage } from './to-pieces';

interface TurnedText {
  angle: number;
  lines: TextLine[];
}

interface Page extends PageContent {
  /** The level ones, in the file's order. */
  lines: TextLine[];
  turned: TurnedText[];
}

/** Later steps compare lines with each other. A full page of a bulletin has about 200. */
const mostLines = 1_000;

/** Reads all pages at once, since running heads and whole words are known from the other pages. */
export function readLayout(contents: PageContent[]): Reading {
  const pages = contents.map(withLines);
  const lines = pages.flatMap(allLines);
  const heads = findRunningHeads(pages);
  const usage = {
    vocabulary: vocabularyOf(lines.map(({ text }) => text)),
    bodySize: usualSize(lines),
  };

  const readings = pages.map((page, index) => {
    const body = page.lines.filter((line) => !heads.has(line));

    return readPage({ ...page, lines: body }, index === 0, usage);
  });
  mendPageBreaks(readings, usage.vocabulary);

  const inMargins = readable([...pages.flatMap(headerOf), ...heads]);
  return { pages: readings, runningHeads: [...new Set(inMargins.map(({ text }) => text))] };
}

function withLines(content: PageContent): Page {
  const groups = [...Map.groupBy(content.runs, ({ angle }) => angle)].map(([angle, runs]) => ({
    angle,
    lines: toLines(runs),
  }));

  return {
    ...content,
    lines: withLostLigatures(groups.find(({ angle }) => angle === 0)?.lines ?? []),
    turned: groups.filter(({ angle }) => angle !== 0),
  };
}

function allLines(page: Page): TextLine[] {
  return [page, ...page.turned].flatMap(({ lines }) => lines);
}

function readPage(page: Page, isFirst: boolean, usage: Usage): PageReading {
  const lines = allLines(page);

  if (lines.length > mostLines) {
    const texts = readable(lines).map(({ text }) => text);
    return { fault: 'grid', pieces: [plainLine(texts.join(' '))] };
  }

  const insets = [
    ...page.pictures.map(pictureInset),
    ...page.turned.map((text) => turnedInset(text, usage)),
  ];
  const fold = isFirst && hasCoverOnRight(page, page.lines) ? page.width / 2 : -Infinity;
  const sides = [({ left }: Box) => left >= fold, ({ left }: Box) => left < fold];
  const pieces = sides.flatMap((isOnSide) =>
    readLines(readable(page.lines).filter(isOnSide), insets.filter(isOnSide), usage),
  );

  return { fault: faultOf(page, lines, isFirst), pieces };
}

function readable(lines: TextLine[]): TextLine[] {
  return lines
    .map((line) => ({ ...line, text: withoutUnreadable(line.text) }))
    .filter(({ text }) => /[^\s•_=*~-]/.test(text));
}

function pictureInset({ part, description = '', ...box }: Picture): Figure {
  return { ...box, kind: 'inset', pieces: [{ kind: 'drawing', description, part }] };
}

/** Turned text is read by itself, and placed where it begins. */
function turnedInset({ angle, lines }: TurnedText, usage: Usage): Figure {
  const { left, top } = boundsOf(lines);
  const { x, y } = turn(left, top, angle);
  const pieces = readLines(readable(lines), [], usage);

  return { kind: 'inset', left: x, top: y, right: x + 1, bottom: y + 1, pieces };
}
