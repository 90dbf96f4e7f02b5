import { Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { hasContent } from '@parish/contract';
import {
  blockEditsOf,
  isEditionFull,
  splitBlock,
  wordBlockTypes,
  type DraftBlock,
  type EditionStore,
  type WordBlockType,
} from '@parish/editing';
import { memo, useState, type KeyboardEvent } from 'react';
import {
  IoAdd,
  IoArrowDown,
  IoArrowUp,
  IoChevronDown,
  IoCutOutline,
  IoGitMergeOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { useStore } from 'zustand';
import { confirm } from '../../ui/confirm';
import { AddButtons, TypeButtons, typeNames } from './block-buttons';
import { BlockFields } from './block-fields';
import classes from './editor.module.css';
import { IconButton } from './icon-button';
import type { Caret } from './limited-text';

const removeQuestion = {
  title: 'Remove this block?',
  message: 'What is in it is removed too.',
  confirmLabel: 'Remove',
};

/** With no caret, the block is new and its first field takes the focus. */
export interface BlockFocus {
  key: string;
  caret?: Caret;
}

interface BlockEditorProps {
  store: EditionStore;
  block: DraftBlock;
  index: number;
  isLast: boolean;
  canJoin: boolean;
  focus: BlockFocus | undefined;
  firstDay: string;
  onEnter: (index: number) => void;
  moveFocus: (focus: BlockFocus) => void;
}

// A keystroke redraws one block, however long the edition.
export const BlockEditor = memo(function BlockEditor(props: BlockEditorProps) {
  const { store, block, index, isLast, canJoin, focus, firstDay, onEnter, moveFocus } = props;
  const [panel, setPanel] = useState<'add' | 'type'>();
  const [cursor, setCursor] = useState(0);
  const isFull = useStore(store, isEditionFull);

  const { key, type } = block;
  const name = `${typeNames[type]} ${index + 1}`;
  const edits = blockEditsOf(store);
  const canSplit = !isFull && splitBlock(block, cursor) !== undefined;
  const toggle = (wanted: typeof panel) => setPanel(panel === wanted ? undefined : wanted);

  function closePanelAndFocus(next: BlockFocus) {
    setPanel(undefined);
    moveFocus(next);
  }

  function changeType(next: WordBlockType) {
    edits.changeType(key, next);
    setCursor(0);
    closePanelAndFocus({ key, caret: { offset: 0 } });
  }

  function join() {
    const above = edits.joinToAbove(key);
    if (above) moveFocus({ key: above.key, caret: { offset: above.text?.trim().length ?? 0 } });
  }

  function split() {
    if (!canSplit) return;

    const lowerKey = crypto.randomUUID();
    edits.split(key, cursor, lowerKey);
    moveFocus({ key: lowerKey, caret: { offset: 0 } });
  }

  async function remove() {
    const isWritten = hasContent(block) || Boolean(block.text) || Boolean(block.description);
    if (isWritten && !(await confirm(removeQuestion))) return;

    edits.remove(key);
  }

  function onKeyDown(event: KeyboardEvent) {
    const hasOneField = type === 'heading' || type === 'paragraph';

    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      split();
    } else if (hasOneField && isBackspaceAtStart(event)) {
      event.preventDefault();
      join();
    }
  }

  const typeName = (
    <Text span ff="heading" fw={600}>
      {typeNames[type]}
    </Text>
  );

  return (
    <Stack
      role="group"
      aria-label={name}
      gap="xs"
      className={classes.block}
      onFocus={() => onEnter(index)}
      onKeyDown={onKeyDown}
    >
      <Group gap={0} justify="space-between">
        {type === 'image' ? (
          typeName
        ) : (
          <UnstyledButton
            h={40}
            aria-label={`Change the type of ${name}`}
            aria-expanded={panel === 'type'}
            onClick={() => toggle('type')}
          >
            {typeName} <IoChevronDown size={12} aria-hidden />
          </UnstyledButton>
        )}
        <Group gap={0}>
          {canJoin && (
            <IconButton
              icon={IoGitMergeOutline}
              label={`Join ${name} to the one above`}
              onClick={join}
            />
          )}
          {type !== 'image' && (
            <IconButton
              icon={IoCutOutline}
              label={`Split ${name} at the cursor (Ctrl+Enter)`}
              isIdle={!canSplit}
              onClick={split}
            />
          )}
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
          <IconButton icon={IoAdd} label={`Add below ${name}`} onClick={() => toggle('add')} />
          <IconButton
            icon={IoTrashOutline}
            label={`Remove ${name}`}
            onClick={() => void remove()}
          />
        </Group>
      </Group>
      {panel === 'type' && (
        <TypeButtons
          label="Change to"
          types={wordBlockTypes.filter((other) => other !== type)}
          onPick={changeType}
        />
      )}
      <BlockFields
        block={block}
        isNew={focus !== undefined && !focus.caret}
        caret={focus?.caret}
        firstDay={firstDay}
        onChange={(written) => edits.change(key, written)}
        onCursor={setCursor}
      />
      {panel === 'add' && (
        <AddButtons
          label="Add here"
          store={store}
          index={index + 1}
          onAdded={(addedKey) => closePanelAndFocus({ key: addedKey })}
        />
      )}
    </Stack>
  );
});

/** A key that is held down must not go on to erase the block above. */
function isBackspaceAtStart({ key, repeat, target }: KeyboardEvent) {
  return key === 'Backspace' && !repeat && 'selectionEnd' in target && target.selectionEnd === 0;
}
