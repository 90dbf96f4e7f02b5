import { Button, Group, Text } from '@mantine/core';
import { blockTypes, limits, type BlockType } from '@parish/contract';
import { blockEditsOf, isEditionFull, type EditionStore } from '@parish/editing';
import { useStore } from 'zustand';

export const typeNames: Record<BlockType, string> = {
  heading: 'Heading',
  paragraph: 'Paragraph',
  image: 'Photo',
  schedule: 'Schedule',
  announcement: 'Announcement',
};

interface TypeButtonsProps<Type> {
  label: string;
  types: readonly Type[];
  onPick: (type: Type) => void;
}

export function TypeButtons<Type extends BlockType>({
  label,
  types,
  onPick,
}: TypeButtonsProps<Type>) {
  return (
    <Group role="group" aria-label={label} gap="xs">
      <Text w="100%" c="dimmed">
        {label}
      </Text>
      {types.map((type) => (
        <Button key={type} size="sm" px="sm" variant="default" onClick={() => onPick(type)}>
          {typeNames[type]}
        </Button>
      ))}
    </Group>
  );
}

interface AddButtonsProps {
  label: string;
  store: EditionStore;
  index: number;
  onAdded: (key: string) => void;
}

export function AddButtons({ label, store, index, onAdded }: AddButtonsProps) {
  const isFull = useStore(store, isEditionFull);

  function add(type: BlockType) {
    const key = crypto.randomUUID();

    onAdded(key);
    blockEditsOf(store).add({ type, key }, index);
  }

  if (isFull) return <Text c="dimmed">An edition holds up to {limits.bulletinBlocks} blocks.</Text>;

  return <TypeButtons label={label} types={blockTypes} onPick={add} />;
}
