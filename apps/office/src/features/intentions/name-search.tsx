import { Combobox, Text, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type Intention, limits } from '@parish/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoSearch } from 'react-icons/io5';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { intentionsMassName } from './words';

export function NameSearch({ onChoose }: { onChoose: (intention: Intention) => void }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const combobox = useCombobox();
  const [typed, setTyped] = useState('');
  const [words] = useDebouncedValue(typed.trim(), 200);

  const { data, error } = useQuery({
    queryKey: ['events', parish.id, 'found-intentions', words],
    queryFn: words ? () => api.findIntentions(parish.id, words) : skipToken,
    enabled: combobox.dropdownOpened,
  });
  const found = data?.intentions ?? [];

  function choose(id: string) {
    const intention = found.find((each) => each.id === id);

    combobox.closeDropdown();
    if (intention) onChoose(intention);
  }

  return (
    <Combobox
      store={combobox}
      width={360}
      position="bottom-end"
      withinPortal={false}
      onOptionSubmit={choose}
    >
      <Combobox.Target>
        <TextInput
          label="Find a name"
          leftSection={<IoSearch />}
          maxLength={limits.searchMaxLength}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value);
            combobox.openDropdown();
          }}
          onFocus={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={!data && !error}>
        <Combobox.Options aria-label="Intentions" mah="24rem" style={{ overflowY: 'auto' }}>
          {found.map((intention) => (
            <Combobox.Option key={intention.id} value={intention.id}>
              <Text fw={600}>{intention.text}</Text>
              <Text size="sm">
                {intention.waiting ? 'Needs another Mass' : intentionsMassName(intention)}
              </Text>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {data && found.length === 0 && (
          <Combobox.Empty>No intention has these words</Combobox.Empty>
        )}
        {found.length === limits.listedIntentions && (
          <Combobox.Footer>
            These are the latest {found.length}. Type more of the name.
          </Combobox.Footer>
        )}
        <ErrorText error={error} />
      </Combobox.Dropdown>
    </Combobox>
  );
}
