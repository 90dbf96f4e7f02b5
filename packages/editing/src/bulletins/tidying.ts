// No word is lost here, and nothing is cut to fit: the editors mark what has become too long.
import { isWrittenRow, limits, type Block, type ScheduleRow } from '@parish/contract';
import { withoutIntentionLines } from '@parish/presentation';

/** The types that hold only words, and so can be changed, joined and split. */
export const wordBlockTypes = ['heading', 'paragraph', 'announcement', 'schedule'] as const;
export type WordBlockType = (typeof wordBlockTypes)[number];

export function changeBlockType(block: Block, type: WordBlockType): Block {
  if (block.type === type) return block;

  const { page } = block;
  const text = asText(block);

  switch (type) {
    case 'heading':
      return { type, page, text: text.replace(/\s+/g, ' ') };
    case 'paragraph':
      return { type, page, text };
    case 'announcement':
      return { type, page, ...asAnnouncement(block) };
    case 'schedule':
      return { type, page, ...asSchedule(block) };
  }
}

export function canJoinBlocks(above: Block | undefined, below: Block): boolean {
  return above !== undefined && above.type !== 'image' && below.type !== 'image';
}

/** The upper block's type is kept, unless it is a heading, which takes the lower one's. */
export function joinBlocks(above: Block, below: Block): Block {
  if (above.type === 'schedule') return joinSchedules(above, changeBlockType(below, 'schedule'));
  if (above.type !== 'heading') return { ...above, text: runOn(above.text ?? '', asText(below)) };

  const field = below.type === 'announcement' || below.type === 'schedule' ? 'title' : 'text';
  return { ...below, page: above.page, [field]: joined(' ', above.text, below[field]) };
}

/**
 * `cursor` counts characters of the text, or rows of a schedule. Undefined if there is nothing to one
 * side of it.
 */
export function splitBlock(block: Block, cursor: number): [Block, Block] | undefined {
  if (block.type === 'image') return undefined;
  if (block.type === 'schedule') return splitSchedule(block, cursor);

  const { text = '', page } = block;
  const before = text.slice(0, cursor).trimEnd();
  const after = text.slice(cursor).trimStart();
  if (before === '' || after === '') return undefined;

  return [
    { ...block, text: before },
    { type: 'paragraph', page, text: after },
  ];
}

function splitSchedule(block: Block, cursor: number): [Block, Block] | undefined {
  const { rows = [] } = block;
  if (cursor <= 0 || cursor >= rows.length) return undefined;

  return [
    { ...block, rows: rows.slice(0, cursor), text: undefined },
    { ...block, rows: rows.slice(cursor), title: undefined },
  ];
}

function joinSchedules(above: Block, below: Block): Block {
  const titleRows = below.title ? [{ label: below.title, value: '' }] : [];

  return {
    ...above,
    week: above.week ?? below.week,
    rows: [...(above.rows ?? []), ...titleRows, ...(below.rows ?? [])],
    text: joined('\n', above.text, below.text),
  };
}

function asText(block: Block): string {
  return joined('\n', block.title, bodyOf(block));
}

function bodyOf({ rows = [], text }: Block): string {
  const lines = rows.filter(isWrittenRow).map(({ label, value }) => joined(': ', label, value));

  return joined('\n\n', lines.join('\n'), text);
}

function asAnnouncement(block: Block) {
  const body = bodyOf(block);
  if (block.title) return { title: block.title, text: body };

  const [first = '', ...rest] = body.split('\n');
  const isHeadline = rest.length > 0 && first.length <= limits.titleLength && !rowOf(first);

  return isHeadline || block.type === 'heading'
    ? { title: first, text: rest.join('\n').trim() }
    : { text: body };
}

/** A line with no label goes on the row above it. What follows the rows after a gap is the note. */
function asSchedule(block: Block) {
  const { title, text } = asAnnouncement(block);
  const passages = text.split(/\n\s*\n/);
  const tableLength = passages.findLastIndex((passage) => passage.split('\n').some(rowOf)) + 1;
  const rows: ScheduleRow[] = [];

  for (const line of passages.slice(0, tableLength).flatMap((passage) => passage.split('\n'))) {
    const row = rowOf(line);
    const last = rows.at(-1);

    if (row) rows.push(row);
    else if (last) last.value = joined('\n', last.value, line);
    else rows.push({ label: '', value: line.trim() });
  }

  return { title, rows, text: passages.slice(tableLength).join('\n\n') };
}

const time = /\d{1,2}(?::\d\d|\s?[ap]\.?\s?m\b)/.source;
const startsWithTime = new RegExp(`^${time}`, 'i');
// A short label ends at a colon, at a tab, or before a time.
const labelledLine = new RegExp(`^(.{1,40}?)(?::\\s|:$|\\t|\\s(?=${time}))(.*)$`, 'i');

function rowOf(line: string): ScheduleRow | undefined {
  // An intention belongs to the Mass above it.
  const [, label, value = ''] = labelledLine.exec(withoutIntentionLines(line).trim()) ?? [];
  if (label === undefined || startsWithTime.test(line.trim())) return undefined;

  return { label: label.trim(), value: value.trim() };
}

/** Lists keep a line for each item, unless the join is in the middle of a sentence. */
function runOn(above: string, below: string): string {
  const isList = `${above}${below}`.includes('\n') && !/^\p{Ll}/u.test(below);

  return joined(isList ? '\n' : ' ', above, below);
}

function joined(separator: string, ...parts: (string | undefined)[]): string {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
}
