import { limits, type Block } from '@parish/contract';
import { Refusal } from '../../../refusal';
import type { Piece } from './pieces';

// An editor must be able to send the draft back within the API's limit of 1 MiB.
const mostBytes = 900_000;

export function tooLong(): Refusal {
  return new Refusal('too_large', 'The document is too long for one edition. Split it in two.');
}

/** Refuses early any text that would be over the limit even if half of it were whitespace. */
export function checkMayFit(pieces: Piece[]): void {
  let length = 0;
  for (const piece of pieces) {
    if (piece.kind === 'line') length += piece.text.length;
  }

  if (length > 2 * mostBytes) throw tooLong();
}

/** Brings blocks within an edition's limits. It gives up structure where it must, but never text. */
export function fitBlocks(blocks: Block[], most: number = limits.bulletinBlocks): Block[] {
  if (Buffer.byteLength(JSON.stringify(blocks)) > mostBytes) throw tooLong();

  let fitted = blocks.flatMap(splitBlock);
  if (fitted.length > most) fitted = joinParagraphs(fitted);
  if (fitted.length > most) fitted = joinParagraphs(fitted.map(headingAsParagraph));
  if (fitted.length > most) throw tooLong();

  return fitted;
}

function splitBlock(block: Block): Block[] {
  if (block.text) {
    return splitText(block.text, limits.blockTextLength).map((text) => ({ ...block, text }));
  }
  if (block.description) {
    const [description, ...rest] = splitText(block.description, limits.descriptionLength);
    return [{ ...block, description }, ...rest.map((text): Block => ({ type: 'paragraph', text }))];
  }
  return [block];
}

/** Splits between words, or between characters where one word is over the limit. */
function splitText(text: string, limit: number): string[] {
  if (text.length <= limit) return [text];

  const lastSpace = Math.max(text.lastIndexOf(' ', limit), text.lastIndexOf('\n', limit));
  const first = text.slice(0, lastSpace > 0 ? lastSpace : limit).replace(/\p{Surrogate}$/u, '');

  return [first, ...splitText(text.slice(first.length).trimStart(), limit)];
}

function joinParagraphs(blocks: Block[]): Block[] {
  const joined: Block[] = [];

  for (const block of blocks) {
    const last = joined.at(-1);
    const text = [last?.text, block.text].join('\n\n');
    const areParagraphs = last?.type === 'paragraph' && block.type === 'paragraph';
    const fits = text.length <= limits.blockTextLength;

    if (areParagraphs && last.page === block.page && fits) last.text = text;
    else joined.push({ ...block });
  }
  return joined;
}

function headingAsParagraph(block: Block): Block {
  return block.type === 'heading' ? { ...block, type: 'paragraph' } : block;
}
