import { Button, Group, Stack, Text } from '@mantine/core';
import { blockTypes, hasContent, limits, type BlockType } from '@parish/contract';
import { blockEditsOf, type DraftBlock, type EditionStore } from '@parish/editing';
import { memo, useState } from 'react';
import { IoAdd, IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { useStore } from 'zustand';
import { confirm } from '../../ui/confirm';
import { BlockFields } from './block-fields';
import classes from './editor.module.css';
import { IconButton } from './icon-button';

const typeNames: Record<BlockType, string> = {
  heading: 'Heading',
  paragraph: 'Paragraph',
  image: 'Photo',
  schedule: 'Schedule',
  announcement: 'Announcement',
};
const removeQuestion = {
  title: 'Remove this block?',
  message: 'What is in it is removed too.',
  confirmLabel: 'Remove',
};

interface Place {
  store: EditionStore;
  index: number;
  onAdded: (key: string) => void;
}

interface BlockListProps {
  store: EditionStore;
  firstDay: string;
  /** Called when a block takes the focus. */
  onEnter: (index: number) => void;
}

export function BlockList({ store, firstDay, onEnter }: BlockListProps) {
  const blocks = useStore(store, (draft) => draft.blocks);
  const [addedKey, setAddedKey] = useState<string>();

  return (
    <>
      {blocks.map((block, index) => (
        <BlockEditor
          key={block.key}
          store={store}
          block={block}
          index={index}
          isLast={index === blocks.length - 1}
          isNew={block.key === addedKey}
          firstDay={firstDay}
          onEnter={onEnter}
          onAdded={setAddedKey}
        />
      ))}
      <AddButtons
        label="Add to the end"
        store={store}
        index={blocks.length}
        onAdded={setAddedKey}
      />
    </>
  );
}

interface BlockEditorProps extends Place, BlockListProps {
  block: DraftBlock;
  isLast: boolean;
  isNew: boolean;
}

// A keystroke redraws one block, however long the edition.
const BlockEditor = memo(function BlockEditor({
  store,
  index,
  isLast,
  onAdded,
  onEnter,
  ...fields
}: BlockEditorProps) {
  const [isAdding, setIsAdding] = useState(false);
  const { key, type } = fields.block;
  const name = `${typeNames[type]} ${index + 1}`;
  const edits = blockEditsOf(store);

  async function remove() {
    if (hasContent(fields.block) && !(await confirm(removeQuestion))) return;

    edits.remove(key);
  }

  function finishAdding(addedKey: string) {
    setIsAdding(false);
    onAdded(addedKey);
  }

  return (
    <Stack
      role="group"
      aria-label={name}
      gap="xs"
      className={classes.block}
      onFocus={() => onEnter(index)}
    >
      <Group gap={0}>
        <Text ff="heading" fw={600} mr="auto">
          {typeNames[type]}
        </Text>
        <IconButton
          icon={IoArrowUp}
          label={`Move ${name} up`}
          isIdle={index === 0}
          onClick={() => edits.move(index, index - 1)}
        />
        <IconButton
          icon={IoArrowDown}
          label={`Move ${name} down`}
          isIdle={isLast}
          onClick={() => edits.move(index, index + 1)}
        />
        <IconButton
          icon={IoAdd}
          label={`Add below ${name}`}
          onClick={() => setIsAdding(!isAdding)}
        />
        <IconButton icon={IoTrashOutline} label={`Remove ${name}`} onClick={() => void remove()} />
      </Group>
      <BlockFields {...fields} onChange={(written) => edits.change(key, written)} />
      {isAdding && (
        <AddButtons label="Add here" store={store} index={index + 1} onAdded={finishAdding} />
      )}
    </Stack>
  );
});

function AddButtons({ label, store, index, onAdded }: Place & { label: string }) {
  const isFull = useStore(store, ({ blocks }) => blocks.length >= limits.bulletinBlocks);

  function add(type: BlockType) {
    const key = crypto.randomUUID();

    onAdded(key);
    blockEditsOf(store).add({ type, key }, index);
  }

  if (isFull) return <Text c="dimmed">An edition holds up to {limits.bulletinBlocks} blocks.</Text>;

  return (
    <Group role="group" aria-label={label} gap="xs">
      <Text w="100%" c="dimmed">
        {label}
      </Text>
      {blockTypes.map((type) => (
        <Button key={type} size="sm" px="sm" variant="default" onClick={() => add(type)}>
          {typeNames[type]}
        </Button>
      ))}
    </Group>
  );
}
