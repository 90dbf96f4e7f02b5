import {
  type Block,
  type Bulletin,
  type BulletinPage,
  type Edition,
  NewBlock,
} from '@parish/contract';

/** Nothing that staff left out or set aside reaches readers. */
export function pagesForReaders({ pages, blocks }: Bulletin): BulletinPage[] {
  function isShown(page: BulletinPage) {
    if (page.shownAs === 'picture')
      return blocks.some(({ imageUrl }) => imageUrl === page.imageUrl);

    return page.shownAs === 'text';
  }

  return pages.filter(isShown).map((page) => ({ ...page, setAside: [] }));
}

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
