import { TextInput } from '@mantine/core';
import { useState } from 'react';

interface Props {
  type: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
}

const dateRange = { min: '1980-01-01', max: '2199-12-31' };

/** Reports only whole values. On the way to 2027, a browser passes through the year 2. */
export function ClockInput({ type, label, value, onChange }: Props) {
  const [unfinished, setUnfinished] = useState<string>();

  return (
    <TextInput
      type={type}
      label={label}
      required
      withAsterisk={false}
      {...(type === 'date' && dateRange)}
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
