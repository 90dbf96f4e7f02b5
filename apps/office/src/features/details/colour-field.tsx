import { CheckIcon, ColorSwatch, Group, Radio } from '@mantine/core';
import { ParishColour } from '@parish/contract';
import type { ParishEdit } from '@parish/contract/office';
import { parishPalette } from '@parish/presentation/palettes';
import { useController, type Control } from 'react-hook-form';

const colourNames: Record<ParishColour, string> = {
  burgundy: 'Burgundy',
  blue: 'Blue',
  teal: 'Teal',
  green: 'Green',
  violet: 'Violet',
  bronze: 'Bronze',
};

export function ColourField<Output>({
  control,
}: {
  control: Control<ParishEdit, unknown, Output>;
}) {
  const { field } = useController({ control, name: 'colour' });

  return (
    <Radio.Group
      size="md"
      label="Color of your emails"
      value={field.value}
      onChange={field.onChange}
    >
      <Group mt="xs" gap="xs">
        {ParishColour.options.map((colour) => (
          <Radio.Card key={colour} value={colour} w="auto" p="xs" bg="var(--raised)">
            <Group gap="xs" wrap="nowrap">
              <ColorSwatch color={parishPalette[colour].cloth} c="white" withShadow={false}>
                {colour === field.value && <CheckIcon size={12} />}
              </ColorSwatch>
              {colourNames[colour]}
            </Group>
          </Radio.Card>
        ))}
      </Group>
    </Radio.Group>
  );
}
