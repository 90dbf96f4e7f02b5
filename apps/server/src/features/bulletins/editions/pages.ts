import { type Block, type Bulletin, type Edition, NewBlock } from '@parish/contract';

/** An edit that says nothing of pages keeps them. A changed block is on the page of the one above. */
export function keepPages(edit: Edition, saved: Bulletin): Edition {
  if (edit.pages) return edit;

  const savedBlocks = Map.groupBy(saved.blocks, contentOf);
  const blocks: Block[] = [];

  for (const block of edit.blocks) {
    const nearest = savedBlocks.get(contentOf(block))?.shift() ?? blocks.at(-1) ?? saved.blocks[0];

    blocks.push({ ...block, page: block.page ?? nearest?.page });
  }

  return { ...edit, blocks, pages: saved.pages };
}

function contentOf(block: Block): string {
  return JSON.stringify(NewBlock.parse({ ...block, page: undefined }));
}
