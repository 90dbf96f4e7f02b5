import { tellsTime } from '../pieces/schedule-lines';
import { isBeneath, isLevel } from './geometry';
import { isSameSize, type TextLine } from './items';
import { chunkWhile, shareOf } from './lists';
import { startsMidSentence, startsWithDay, startsWithTime, startsWithValue } from './wording';

interface Pair {
  label: TextLine;
  value: TextLine;
}

const widestRowGap = 2;
const furthestValue = 20;
const longestLabel = 32;
const fewestOffices = 3;

/**
 * A schedule may be made of one text box of labels and another of values. This moves each value to
 * just after its label, where a table would have it.
 */
export function pairLists(lines: TextLine[]): TextLine[] {
  const lists = chunkWhile(lines, areOneList);
  const labelByValue = new Map<TextLine, TextLine>();

  for (const values of lists) {
    const pairs = values.flatMap((value) => pairOf(value, lines));
    const [first] = pairs;
    if (!first || first.value !== values[0]) continue;

    const labels = lists.find((list) => list.includes(first.label)) ?? [];
    if (!arePaired(pairs, labels, values) && !areOfficesAndNames(pairs, labels, values)) continue;

    // A value's second line has no label beside it, and stays with the first.
    let { label } = first;
    for (const value of values) {
      label = pairs.find((pair) => pair.value === value)?.label ?? label;
      labelByValue.set(value, label);
    }
  }

  const byLabel = Map.groupBy(lines, (line) => labelByValue.get(line));
  const after = (label: TextLine | undefined): TextLine[] =>
    (byLabel.get(label) ?? []).flatMap((line) => [line, ...after(line)]);

  return after(undefined);
}

function areOneList(above: TextLine, below: TextLine): boolean {
  return isSameSize(above, below) && isBeneath(below, above, widestRowGap * above.size);
}

function pairOf(value: TextLine, lines: TextLine[]): Pair[] {
  const reach = value.left - furthestValue * value.size;
  const [label] = lines
    .filter((line) => line.right < value.left && line.right > reach && isLevel(line, value))
    .sort((a, b) => b.right - a.right);

  return label ? [{ label, value }] : [];
}

function arePaired(pairs: Pair[], labels: TextLine[], values: TextLine[]): boolean {
  const areBrief = pairs.every(
    ({ label, value }) =>
      label.text.length <= longestLabel &&
      !startsMidSentence(label.text) &&
      !startsMidSentence(value.text),
  );
  if (!areBrief || values.some(awaitsValue)) return false;

  const areValues = shareOf(values, ({ text }) => startsWithValue(text)) > 2 / 3;
  if (pairs.length === 1) return areValues && labels.length === 1 && labels.every(isBareLabel);

  const areTimes = labels.every(({ text }) => startsWithTime(text));
  if (areTimes) return !areValues && labels.length === pairs.length;

  return pairs.every(({ label }) => !tellsTime(label.text) && (areValues || awaitsValue(label)));
}

/** Offices, such as "Pastor", are mostly one word, and names are never. */
function areOfficesAndNames(pairs: Pair[], offices: TextLine[], names: TextLine[]): boolean {
  const isTitle = ({ text }: TextLine) => text.length <= longestLabel && /^\p{Lu}\D*$/u.test(text);
  const isOneWord = ({ text }: TextLine) => !text.includes(' ');

  return (
    pairs.length >= fewestOffices &&
    [offices, names].every((list) => list.length === pairs.length && list.every(isTitle)) &&
    shareOf(offices, isOneWord) >= 1 / 2 &&
    !names.some(isOneWord)
  );
}

function isBareLabel(line: TextLine): boolean {
  return awaitsValue(line) && !tellsTime(line.text);
}

function awaitsValue({ text }: TextLine): boolean {
  return startsWithDay(text) || text.endsWith(':');
}
