import { Checkbox, Group, NativeSelect } from '@mantine/core';

interface Props<Option, Chosen> {
  label: string;
  options: readonly Option[];
  nameOf: (option: Option) => string;
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
}

export function ChooseOne<Option extends string>({
  label,
  options,
  nameOf,
  chosen,
  onChange,
}: Props<Option, NoInfer<Option>>) {
  return (
    <NativeSelect
      label={label}
      data={options.map((value) => ({ value, label: nameOf(value) }))}
      value={chosen}
      onChange={({ target }) => onChange(options[target.selectedIndex] ?? chosen)}
    />
  );
}

/** What is chosen stays in the order of the options. */
export function ChooseMany<Option extends string | number>({
  label,
  options,
  nameOf,
  chosen,
  onChange,
}: Props<Option, Option[]>) {
  return (
    <Checkbox.Group
      size="md"
      label={label}
      value={chosen.map(String)}
      onChange={(values) => onChange(options.filter((option) => values.includes(String(option))))}
    >
      <Group mt={4}>
        {options.map((option) => (
          <Checkbox key={option} value={String(option)} label={nameOf(option)} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}
