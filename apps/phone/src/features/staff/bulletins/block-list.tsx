import { blockTypes, limits, type BlockType } from '@parish/contract';
import { blockEditsOf, type EditionStore, type ParishWeek } from '@parish/editing';
import { Fragment, useState } from 'react';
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

/** The edition in outline. One block at a time is open for editing. */
export function BlockList({ store, week }: { store: EditionStore; week: ParishWeek }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const blocks = useStore(store, (draft) => draft.blocks);
  const edits = blockEditsOf(store);
  const [openKey, setOpenKey] = useState<string>();
  const hasRoom = blocks.length < limits.bulletinBlocks;

  function add(type: BlockType, index: number) {
    const key = device.newId();

    edits.add({ key, type }, index);
    setOpenKey(key);
  }

  return (
    <Section title={t('staffBulletins.content')}>
      {blocks.map((block, index) => {
        const isOpen = block.key === openKey;
        const isLast = index === blocks.length - 1;

        return (
          <Fragment key={block.key}>
            <BlockCard
              block={block}
              index={index}
              isLast={isLast}
              isOpen={isOpen}
              onToggle={() => setOpenKey(isOpen ? undefined : block.key)}
              onMove={(to) => edits.move(index, to)}
              onRemove={() => edits.remove(block.key)}
            >
              <BlockFields
                block={block}
                week={week}
                onChange={(changes) => edits.change(block.key, changes)}
              />
            </BlockCard>
            {isOpen && !isLast && hasRoom && (
              <AddBlock
                label={t('staffBulletins.addHere')}
                onAdd={(type) => add(type, index + 1)}
              />
            )}
          </Fragment>
        );
      })}
      {hasRoom ? (
        <AddBlock label={t('staffBulletins.add')} onAdd={(type) => add(type, blocks.length)} />
      ) : (
        <Text tone="danger">{t('staffBulletins.full', { limit: limits.bulletinBlocks })}</Text>
      )}
    </Section>
  );
}

function AddBlock({ label, onAdd }: { label: string; onAdd: (type: BlockType) => void }) {
  const { t } = useTranslation();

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
            onPress={() => onAdd(type)}
          />
        ))}
      </Chips>
    </View>
  );
}
