import { limits, type Block, type ScheduleRow } from '@parish/contract';
import { isHeading } from './headings';
import { tidy, type Line, type Look, type Piece } from './pieces';
import { fitsRow, withTypedRows } from './schedule-lines';

/** An image block's `imageUrl` is, for now, the picture's path within the file. */
export function toBlocks(document: Piece[], usual: Look): Block[] {
  const pieces = withTypedRows(document);
  const blocks: Block[] = [];

  for (const [index, piece] of pieces.entries()) {
    if (piece.kind === 'drawing') {
      blocks.push({ type: 'image', imageUrl: piece.part, description: piece.description });
    } else if (piece.kind === 'row') {
      addRow(blocks, { label: piece.label, value: piece.value });
    } else if (isHeading(piece, usual)) {
      blocks.push({ type: 'heading', text: tidy(piece.text) });
    } else {
      addLine(blocks, piece, pieces[index - 1]);
    }
  }
  return blocks;
}

function addLine(blocks: Block[], line: Line, above: Piece | undefined): void {
  const last = blocks.at(-1);
  const continuesList =
    line.role === 'listItem' && above?.kind === 'line' && above.role === 'listItem';

  if (last?.type === 'paragraph' && (line.followsLineBreak || continuesList)) {
    last.text = [last.text, tidy(line.text)].join('\n');
  } else {
    blocks.push({ type: 'paragraph', text: tidy(line.text) });
  }
}

function addRow(blocks: Block[], row: ScheduleRow): void {
  const rows = blocks.at(-1)?.rows;
  const above = rows?.at(-1);

  if (!rows || !above || rows.length === limits.scheduleRows) {
    blocks.push({ type: 'schedule', rows: [row] });
    return;
  }

  const value = `${above.value}\n${row.value}`;
  if (row.label === '' && fitsRow({ ...above, value })) above.value = value.trim();
  else rows.push(row);
}
