import { Center, Group, Text } from '@mantine/core';
import { eventCategories, type EventCategory } from '@parish/contract';
import { light } from '@parish/presentation/palettes';
import { categoryNames } from './words';

export const categoryColours = light.category;

/** The category's initial on its colour, so that the colour is never the only sign. */
export function CategoryMark({ category }: { category: EventCategory }) {
  return (
    <Center
      component="span"
      aria-hidden
      flex="none"
      w="0.875rem"
      h="0.875rem"
      bdrs={3}
      bg={categoryColours[category]}
      c="white"
      fz="0.625rem"
      fw={700}
    >
      {categoryNames[category][0]}
    </Center>
  );
}

export function CategoryKey() {
  return (
    <Group gap="sm" aria-hidden>
      {eventCategories.map((category) => (
        <Group key={category} gap={4}>
          <CategoryMark category={category} />
          <Text size="sm">{categoryNames[category]}</Text>
        </Group>
      ))}
    </Group>
  );
}
