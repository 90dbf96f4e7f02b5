import { blockTypes, limits, type BlockType } from '@parish/contract';
import {
  blockEditsOf,
  canJoinBlocks,
  isEditionFull,
  type DraftBlock,
  type EditionStore,
  type ParishWeek,
} from '@parish/editing';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../data/use-services';
import { Chip, Chips } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { BlockCard } from './block-card';
import { BlockFields } from './block-fields';
import { TidyButtons } from './tidy-buttons';

/** The edition in outline. One block at a time is open for editing. */
export function BlockList({ store, ...week }: ParishWeek & { store: EditionStore }) {
  const { t } = useTranslation();
  const blocks = useStore(store, (draft) => draft.blocks);
  const isFull = useStore(store, isEditionFull);
  const [openKey, setOpenKey] = useState<string>();

  return (
    <Section title={t('staffBulletins.content')}>
      {blocks.map((block, index) => (
        <BlockEditor
          key={block.key}
          {...week}
          store={store}
          block={block}
          index={index}
          isLast={index === blocks.length - 1}
          isOpen={block.key === openKey}
          isFull={isFull}
          canJoin={canJoinBlocks(blocks[index - 1], block)}
          onOpen={setOpenKey}
        />
      ))}
      {isFull ? (
        <Text tone="danger">{t('staffBulletins.full', { limit: limits.bulletinBlocks })}</Text>
      ) : (
        <AddBlock
          label={t('staffBulletins.add')}
          store={store}
          index={blocks.length}
          onOpen={setOpenKey}
        />
      )}
    </Section>
  );
}

interface Place {
  store: EditionStore;
  index: number;
  onOpen: (key: string | undefined) => void;
}

interface BlockEditorProps extends Place, ParishWeek {
  block: DraftBlock;
  isLast: boolean;
  isOpen: boolean;
  isFull: boolean;
  canJoin: boolean;
}

// A keystroke redraws one block, however long the edition.
const BlockEditor = memo(function BlockEditor(props: BlockEditorProps) {
  const { store, block, index, isLast, isOpen, isFull, canJoin, parishId, firstDay, onOpen } =
    props;
  const { t } = useTranslation();
  const [cursor, setCursor] = useState(0);
  const edits = blockEditsOf(store);

  function open(key: string | undefined) {
    setCursor(0);
    onOpen(key);
  }

  return (
    <>
      <BlockCard
        block={block}
        index={index}
        isLast={isLast}
        isOpen={isOpen}
        onToggle={() => open(isOpen ? undefined : block.key)}
        onMove={(to) => edits.move(index, to)}
        onRemove={() => edits.remove(block.key)}
      >
        <BlockFields
          block={block}
          week={{ parishId, firstDay }}
          onChange={(changes) => edits.change(block.key, changes)}
          onCursor={setCursor}
        />
        {block.type !== 'image' && (
          <TidyButtons
            store={store}
            block={block}
            cursor={cursor}
            canJoin={canJoin}
            isFull={isFull}
            onOpen={open}
          />
        )}
      </BlockCard>
      {isOpen && !isLast && !isFull && (
        <AddBlock
          label={t('staffBulletins.addHere')}
          store={store}
          index={index + 1}
          onOpen={open}
        />
      )}
    </>
  );
});

const AddBlock = memo(function AddBlock({
  label,
  store,
  index,
  onOpen,
}: Place & { label: string }) {
  const { t } = useTranslation();
  const { device } = useServices();

  function add(type: BlockType) {
    const key = device.newId();

    blockEditsOf(store).add({ key, type }, index);
    onOpen(key);
  }

  return (
    <View style={{ paddingTop: space.m }}>
      <Text variant="label" tone="faded">
        {label}
      </Text>
      <Chips>
        {blockTypes.map((type) => (
          <Chip
            key={type}
            leading={<Icon name="add" size={16} />}
            label={t(`staffBulletins.types.${type}`)}
            spokenLabel={`${label}: ${t(`staffBulletins.types.${type}`)}`}
            onPress={() => add(type)}
          />
        ))}
      </Chips>
    </View>
  );
});
