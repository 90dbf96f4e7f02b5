import type { EventDraft } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { useGrant } from '../../../data/use-grant';
import { TextAreaField, TextField } from '../../../ui/fields';
import { Section } from '../../../ui/section';
import { useParishWithChurches } from '../event-queries';
import { ChurchSelect, LanguageSelect } from './detail-selects';

export function DetailFields({ control }: { control: Control<EventDraft> }) {
  const { parish } = useGrant();
  const { field: churchId } = useController({ control, name: 'churchId' });
  const { field: language } = useController({ control, name: 'language' });
  const churches = useParishWithChurches().data?.churches ?? [];

  return (
    <Section title="Details">
      <ChurchSelect
        parish={{ name: parish.name, churches }}
        value={churchId.value}
        onChange={churchId.onChange}
      />
      <TextField control={control} name="location" label="Room or place" />
      <LanguageSelect value={language.value} onChange={language.onChange} />
      <TextAreaField control={control} name="notes" label="Notes" />
    </Section>
  );
}
