import { NativeSelect } from '@mantine/core';
import { eventLanguages, type EventDraft } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { TextAreaField, TextField } from '../../../ui/fields';
import { Section } from '../../../ui/section';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function DetailFields({ control }: { control: Control<EventDraft> }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { field: churchId } = useController({ control, name: 'churchId' });
  const { field: language } = useController({ control, name: 'language' });

  const { data: churches = [] } = useQuery({
    queryKey: ['events', parish.id, 'churches'],
    queryFn: async () => (await api.getParish(parish.id)).churches,
  });
  const languages = [...new Set([...eventLanguages, language.value ?? 'en'])];

  return (
    <Section title="Details">
      {churches.length > 0 && (
        <NativeSelect
          label="Church"
          data={[
            { value: '', label: parish.name },
            ...churches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={churchId.value ?? ''}
          onChange={({ target }) => churchId.onChange(target.value || null)}
        />
      )}
      <TextField control={control} name="location" label="Room or place" />
      <NativeSelect
        label="Language"
        data={[
          { value: '', label: 'Not stated' },
          ...languages.map((value) => ({ value, label: languageNames.of(value) ?? value })),
        ]}
        value={language.value ?? ''}
        onChange={({ target }) => language.onChange(target.value || null)}
      />
      <TextAreaField control={control} name="notes" label="Notes" />
    </Section>
  );
}
