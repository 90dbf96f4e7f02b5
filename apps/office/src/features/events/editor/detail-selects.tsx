import { NativeSelect } from '@mantine/core';
import { eventLanguages, type Parish } from '@parish/contract';
import { languageName } from '../words';

interface Props {
  value: string | null;
  onChange: (value: string | null) => void;
}

/** It draws nothing for a parish with one church. */
export function ChurchSelect({
  parish: { name, churches },
  value,
  onChange,
}: Props & { parish: Pick<Parish, 'name' | 'churches'> }) {
  if (churches.length === 0) return null;

  return (
    <NativeSelect
      label="Church"
      data={[
        { value: '', label: name },
        ...churches.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}

export function LanguageSelect({ value, onChange }: Props) {
  const languages = [...new Set([...eventLanguages, value ?? 'en'])];

  return (
    <NativeSelect
      label="Language"
      data={[
        { value: '', label: 'Not stated' },
        ...languages.map((code) => ({ value: code, label: languageName(code) })),
      ]}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}
