import { tellsTime } from '../pieces/schedule-lines';
import { isBeneath, isLevel } from './geometry';
import { isSameSize, type TextLine } from './items';
import { chunkWhile, shareOf } from './lists';
import { startsMidSentence, startsWithDay, startsWithValue } from './wording';

const widestRowGap = 2;
const longestLabel = 32;
const furthestValue = 20;

/**
 * A schedule may be made of one text box of labels and another of values. This moves each value to
 * just after its label, where a table would have it.
 */
export function pairLists(lines: TextLine[]): TextLine[] {
  const lists = chunkWhile(
    lines,
    (above, below) =>
      isSameSize(above, below) && isBeneath(below, above, widestRowGap * above.size),
  );
  const orders = new Map<TextLine, number>();

  for (const values of lists) {
    const labels = values.map((value) => nearestOnLeft(value, lines));
    if (!arePaired(labels, values)) continue;

    let order = 0;
    for (const [index, value] of values.entries()) {
      const label = labels[index];

      if (label) order = orders.get(label) ?? label.order;
      orders.set(value, order);
    }
  }

  const orderOf = (line: TextLine) => orders.get(line) ?? line.order;
  return lines.toSorted(
    (a, b) => orderOf(a) - orderOf(b) || Number(orders.has(a)) - Number(orders.has(b)),
  );
}

function nearestOnLeft(value: TextLine, lines: TextLine[]): TextLine | undefined {
  const reach = value.left - furthestValue * value.size;

  return lines
    .filter((line) => line.right < value.left && line.right > reach && isLevel(line, value))
    .sort((a, b) => b.right - a.right)[0];
}

function arePaired(beside: (TextLine | undefined)[], values: TextLine[]): boolean {
  const labels = beside.filter((label) => label !== undefined).map(({ text }) => text);
  const areLabels = labels.every(
    (text) => text.length <= longestLabel && !tellsTime(text) && !startsMidSentence(text),
  );
  if (!beside[0] || labels.length < 2 || !areLabels) return false;

  const texts = values.map(({ text }) => text);
  const awaitsValue = (text: string) => startsWithDay(text) || text.endsWith(':');

  return (
    shareOf(texts, startsWithValue) > 2 / 3 ||
    (labels.every(awaitsValue) && !texts.some(awaitsValue))
  );
}
