import { canJoinBlocks, type EditionStore } from '@parish/editing';
import { useState } from 'react';
import { useStore } from 'zustand';
import { AddButtons } from './block-buttons';
import { BlockEditor, type BlockFocus } from './block-editor';

interface BlockListProps {
  store: EditionStore;
  firstDay: string;
  /** Called when a block takes the focus. */
  onEnter: (index: number) => void;
}

export function BlockList({ store, firstDay, onEnter }: BlockListProps) {
  const blocks = useStore(store, (draft) => draft.blocks);
  const [focus, setFocus] = useState<BlockFocus>();

  return (
    <>
      {blocks.map((block, index) => (
        <BlockEditor
          key={block.key}
          store={store}
          block={block}
          index={index}
          isLast={index === blocks.length - 1}
          canJoin={canJoinBlocks(blocks[index - 1], block)}
          focus={block.key === focus?.key ? focus : undefined}
          firstDay={firstDay}
          onEnter={onEnter}
          moveFocus={setFocus}
        />
      ))}
      <AddButtons
        label="Add to the end"
        store={store}
        index={blocks.length}
        onAdded={(key) => setFocus({ key })}
      />
    </>
  );
}
