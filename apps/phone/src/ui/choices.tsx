import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, Chips } from './chip';
import { Text } from './text';

interface Props<Option, Chosen> {
  label?: string;
  options: readonly Option[];
  nameOf: (option: Option) => string;
  chosen: Chosen | undefined;
  onChange: (chosen: Chosen) => void;
}

export function ChooseOne<Option>({
  label,
  options,
  nameOf,
  chosen,
  onChange,
  children,
}: Props<Option, NoInfer<Option>> & { children?: ReactNode }) {
  return (
    <View>
      {label !== undefined && <Text variant="label">{label}</Text>}
      <Chips role="radiogroup">
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={nameOf(option)}
            selected={option === chosen}
            onPress={() => onChange(option)}
          />
        ))}
        {children}
      </Chips>
    </View>
  );
}

/** What is chosen stays in the order of the options. */
export function ChooseMany<Option>({
  label,
  options,
  nameOf,
  chosen = [],
  onChange,
}: Props<Option, Option[]>) {
  function toggle(tapped: Option) {
    if (chosen.includes(tapped)) onChange(chosen.filter((option) => option !== tapped));
    else onChange(options.filter((option) => option === tapped || chosen.includes(option)));
  }

  return (
    <View>
      <Text variant="label">{label}</Text>
      <Chips>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="checkbox"
            label={nameOf(option)}
            selected={chosen.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Chips>
    </View>
  );
}
