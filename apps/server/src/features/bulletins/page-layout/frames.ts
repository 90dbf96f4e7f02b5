import { boundsOf, isBeneath, overlaps, sharedHeight, sharedWidth, widthOf } from './geometry';
import { type Figure, type Frame, isNextLine, isSameSize, isText, type Item } from './items';
import { chunkWhile } from './lists';
import { endsSentence, startsMidSentence } from './wording';

/** In points. */
const widestParagraphGap = 26;

/** As a share of its frame's width. */
const shortestFullLine = 0.85;

export function toFrame(items: Item[]): Frame {
  return { ...boundsOf(items), items };
}

/** Gathers the items that follow each other both in the list and down the page. */
export function toFrames(items: Item[], insets: Figure[]): Frame[] {
  const paragraphs = chunkWhile(items, areOneParagraph).map(toFrame);
  const obstacles = [...paragraphs, ...insets];
  const frames: Frame[] = [];

  for (const paragraph of paragraphs) {
    const frame = frames.at(-1);
    if (!frame || !isBeneath(paragraph, frame, widestParagraphGap)) {
      frames.push(paragraph);
      continue;
    }

    // A heading across two columns must not join the first, since their frame would cover the second.
    const joined = boundsOf([frame, paragraph]);
    const coversAnother = obstacles.some(
      (other) => overlaps(other, joined) && !overlaps(other, frame) && !overlaps(other, paragraph),
    );

    if (coversAnother || breaksOff(frame)) frames.push(paragraph);
    else frames.splice(-1, 1, { ...joined, items: [...frame.items, ...paragraph.items] });
  }
  return frames;
}

/** Whether a frame ends with a full line of prose, in the middle of a sentence. */
export function breaksOff({ items }: Frame): boolean {
  const [above, last] = items.slice(-2);
  if (!above || !last || !isText(above) || !isText(last) || endsSentence(last.text)) return false;

  const isProse = [above, last].some(({ text }) => startsMidSentence(text));
  return isProse && widthOf(last) > shortestFullLine * widthOf(boundsOf(items));
}

function areOneParagraph(above: Item, below: Item): boolean {
  return isText(above) && isText(below) && isSameSize(above, below) && isNextLine(above, below);
}

/** An inset that lies among or behind text joins that text's frame. Any other gets its own. */
export function withInsets(frames: Frame[], insets: Figure[]): Frame[] {
  const byHost = Map.groupBy(insets, (inset) => hostOf(inset, frames));

  const hosts = frames.map((frame) => {
    const items = [...frame.items];

    for (const inset of byHost.get(frame) ?? []) {
      const beside = items.findIndex((item) => item.kind !== 'inset' && item.bottom > inset.top);
      items.splice(beside, 0, inset);
    }
    return { ...frame, items };
  });
  return [...hosts, ...(byHost.get(undefined) ?? []).map((inset) => toFrame([inset]))];
}

function hostOf(inset: Figure, frames: Frame[]): Frame | undefined {
  const touched = frames.filter((frame) => overlaps(frame, inset));
  const sharedArea = (frame: Frame) => sharedWidth(frame, inset) * sharedHeight(frame, inset);
  const isCovered = (frame: Frame) =>
    sharedWidth(frame, inset) === widthOf(frame) && frame.top >= inset.top;

  const [highestCovered] = touched
    .filter(isCovered)
    .sort((a, b) => a.top - b.top || a.left - b.left);
  return highestCovered ?? touched.sort((a, b) => sharedArea(b) - sharedArea(a))[0];
}
