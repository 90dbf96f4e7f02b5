import { Checkbox, Grid, Stack } from '@mantine/core';
import { DevotionalEdit, type Devotional, type DevotionalWording } from '@parish/contract';
import { monthOf } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { useMutation, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useParams } from 'react-router';
import { z } from 'zod';
import { useServices, type OfficeClient } from '../../../data/services';
import { dayName } from '../../../ui/dates';
import { TextAreaField, TextField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { RestoredDraftNotice } from '../../../ui/restored-draft-notice';
import { Section } from '../../../ui/section';
import { useUnsavedWork } from '../../../ui/unsaved-work';
import { useVersionedForm } from '../../../ui/use-versioned-form';
import { ArtPicker } from '../art/art-picker';
import { EditorActions } from '../editor-actions';
import { useKeptEdit } from '../use-kept-edit';
import { useReturnTo } from '../use-return-to';
import { DayReadings, dayReadingsQuery } from './day-readings';

const WordingDraft = z.object({
  theme: z.string(),
  scripture: z.string(),
  citation: z.string(),
  reflection: z.string(),
});
const DevotionalDraft = DevotionalEdit.extend({ en: WordingDraft, es: WordingDraft.nullable() });

async function loadDay(api: OfficeClient, date: string) {
  const [{ devotionals }, en, es] = await Promise.all([
    api.listDevotionals({ from: date, to: date }),
    api.getDevotionalStartingPoint(date, { language: 'en' }),
    api.getDevotionalStartingPoint(date, { language: 'es' }),
  ]);

  return { date, saved: devotionals[0], start: { en, es } };
}

export function DevotionalPage() {
  const { api } = useServices();
  const { date = '' } = useParams();
  const day = useQuery({
    queryKey: ['publisher', 'devotional', date],
    queryFn: () => loadDay(api, date),
    gcTime: 0,
  });
  usePrefetchQuery(dayReadingsQuery(api, date));

  return (
    <QueryState query={day}>{(loaded) => <DevotionalEditor key={date} {...loaded} />}</QueryState>
  );
}

function DevotionalEditor({ date, saved, start }: Awaited<ReturnType<typeof loadDay>>) {
  const { api } = useServices();
  const list = `/publisher/devotionals?month=${monthOf(date)}`;
  const finish = useReturnTo(list);

  const initial = saved ?? { en: wordingOf(start.en), es: null, photoId: null, version: 0 };
  const form = useVersionedForm(DevotionalEdit, {
    initial,
    save: (edit) => api.saveDevotional(date, edit),
    loadLatest: async () => (await loadDay(api, date)).saved,
    onSaved: () => finish(`Saved ${dayName(date)}`),
  });
  const { control, setValue, hasWork, isSaving, error, onSubmit } = form;
  useUnsavedWork(hasWork);
  const restored = useKeptEdit(form, DevotionalDraft, initial);

  const removal = useMutation({
    mutationFn: () => api.deleteDevotional(date),
    onSuccess: () => finish('Removed the devotional'),
  });

  const spanish = useWatch({ control, name: 'es' });
  const hasSpanish = spanish !== null;
  const [putAside, setPutAside] = useState<DevotionalWording | null>(null);

  function toggleSpanish() {
    setPutAside(spanish);
    setValue('es', hasSpanish ? null : (putAside ?? wordingOf(start.es)), { shouldDirty: true });
  }

  return (
    <Page
      title={dayName(date)}
      description={start.en.celebration}
      back={{ to: list, label: 'Devotionals' }}
      wide
    >
      <RestoredDraftNotice restored={restored} describe={describeDevotional} />
      <Form onSubmit={onSubmit}>
        <Grid gap="xl">
          <Grid.Col span={{ base: 12, md: 7 }}>
            <Stack>
              <WordingFields control={control} language="en" />
              <Checkbox
                size="md"
                label="Also in Spanish"
                description="Without it, Spanish readers get the English."
                checked={hasSpanish}
                onChange={toggleSpanish}
              />
              {hasSpanish && <WordingFields control={control} language="es" />}
              <EditorActions
                noun="devotional"
                saving={{ isPending: isSaving, error }}
                removal={saved && removal}
                consequence="Readers will get only the day’s celebration and a line of scripture."
              />
            </Stack>
          </Grid.Col>

          <Grid.Col span={{ base: 12, md: 5 }}>
            <Stack gap="xl">
              <Section title="The day’s readings">
                <DayReadings date={date} />
              </Section>
              <Section title="Photo">
                <Controller
                  control={control}
                  name="photoId"
                  render={({ field }) => (
                    <ArtPicker
                      kind="photo"
                      value={field.value}
                      onChange={field.onChange}
                      fallback={start.en.photo}
                    />
                  )}
                />
              </Section>
            </Stack>
          </Grid.Col>
        </Grid>
      </Form>
    </Page>
  );
}

function wordingOf({ theme, scripture, citation, reflection }: Devotional): DevotionalWording {
  return { theme, scripture, citation, reflection };
}

function WordingFields({
  control,
  language,
}: {
  control: Control<DevotionalEdit>;
  language: Language;
}) {
  const field = { control, lang: language };
  const suffix = language === 'es' ? ' in Spanish' : '';

  return (
    <>
      <TextField {...field} name={`${language}.theme`} label={`Theme${suffix}`} />
      <TextAreaField
        {...field}
        name={`${language}.scripture`}
        label={`Scripture${suffix}`}
        minRows={2}
      />
      <TextField {...field} name={`${language}.citation`} label={`Citation${suffix}`} />
      <TextAreaField
        {...field}
        name={`${language}.reflection`}
        label={`Reflection${suffix}`}
        minRows={8}
      />
    </>
  );
}

function describeDevotional({ en, es, photoId }: z.infer<typeof DevotionalDraft>) {
  return {
    Theme: en.theme,
    Scripture: en.scripture,
    Citation: en.citation,
    Reflection: en.reflection,
    'In Spanish': es ? [es.theme, es.scripture, es.citation, es.reflection].join('\n') : '',
    Photo: photoId ? `a picture\n${photoId}` : '',
  };
}
