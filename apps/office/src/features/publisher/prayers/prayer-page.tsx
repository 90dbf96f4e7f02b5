import { Button, Checkbox, Grid, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { Id, PrayerEdit, type EditablePrayer } from '@parish/contract';
import { occasionDetails, occasions } from '@parish/liturgy/occasions';
import type { Language } from '@parish/liturgy/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { Controller } from 'react-hook-form';
import { useParams } from 'react-router';
import { z } from 'zod';
import { useServices } from '../../../data/services';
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
import { languageNames } from '../language-names';
import { useKeptEdit } from '../use-kept-edit';
import { useReturnTo } from '../use-return-to';
import { usePrayers } from './use-prayers';

interface PrayerEditorProps {
  language: Language;
  saved: EditablePrayer | undefined;
  /** The same prayer in the other language. */
  counterpart: EditablePrayer | undefined;
}

// The id is kept with the draft, so that saving a new prayer twice makes one.
const PrayerForm = PrayerEdit.extend({ id: Id });
const PrayerDraft = PrayerForm.extend({ title: z.string(), text: z.string() });

const otherLanguage = { en: 'es', es: 'en' } as const;

export function PrayerPage({ language }: { language: Language }) {
  const { prayerId } = useParams();
  const isThisOne = ({ id }: EditablePrayer) => id === prayerId;

  return (
    <QueryState query={usePrayers()}>
      {(library) => (
        <PrayerEditor
          key={[prayerId, language].join()}
          language={language}
          saved={library[language].find(isThisOne)}
          counterpart={library[otherLanguage[language]].find(isThisOne)}
        />
      )}
    </QueryState>
  );
}

function PrayerEditor({ language, saved, counterpart }: PrayerEditorProps) {
  const { api } = useServices();
  const finish = useReturnTo('/publisher/prayers');

  const initial = saved ?? {
    id: counterpart?.id ?? crypto.randomUUID(),
    title: '',
    text: '',
    artworkId: counterpart?.artwork?.id ?? null,
    occasions: counterpart?.occasions ?? [],
    version: 0,
  };
  const form = useVersionedForm(PrayerForm, {
    initial,
    save,
    loadLatest,
    onSaved: () => finish('Saved the prayer'),
  });
  const { control, setValue, hasWork, isSaving, error, onSubmit } = form;
  useUnsavedWork(hasWork);
  const restored = useKeptEdit(form, PrayerDraft, initial);

  const removal = useMutation({
    mutationFn: remove,
    onSuccess: () => finish('Removed the prayer'),
  });

  function save({ id, version, ...fields }: z.infer<typeof PrayerForm>) {
    return saved
      ? api.editPrayer({ id, language }, { ...fields, version })
      : api.addPrayer({ ...fields, id, language });
  }

  async function remove() {
    if (saved) await api.removePrayer({ id: saved.id, language });
  }

  function fillInOriginal() {
    if (!saved?.original) return;

    setValue('title', saved.original.title, { shouldDirty: true, shouldValidate: true });
    setValue('text', saved.original.text, { shouldDirty: true, shouldValidate: true });
  }

  async function loadLatest() {
    const { prayers } = await api.listEditablePrayers({ language });

    return prayers.find(({ id }) => id === saved?.id);
  }

  return (
    <Page
      title={(saved ?? counterpart)?.title ?? 'Add a prayer'}
      description={`In ${languageNames[language]}`}
      back={{ to: '/publisher/prayers', label: 'Prayers' }}
    >
      <RestoredDraftNotice restored={restored} describe={describePrayer} />
      <Form onSubmit={onSubmit}>
        <Grid gap="xl">
          <Grid.Col span={{ base: 12, md: 8 }}>
            <Stack>
              <TextField control={control} name="title" label="Title" lang={language} />
              <TextAreaField
                control={control}
                name="text"
                label="Text"
                description="Lines break where you break them. A blank line starts a new stanza. V. starts a versicle and R. a response, as in “Holy Mary, R. pray for us.”"
                minRows={10}
                lang={language}
              />
              {saved?.original && (
                <Group gap="sm">
                  <Button variant="default" onClick={fillInOriginal}>
                    Use the traditional wording
                  </Button>
                  <Text c="dimmed" size="sm">
                    It replaces the title and text above, for you to save.
                  </Text>
                </Group>
              )}
              <Controller
                control={control}
                name="occasions"
                render={({ field }) => (
                  <Checkbox.Group
                    label="Occasions"
                    description="The app lists it under each, as well as from A to Z."
                    value={field.value ?? []}
                    onChange={(ticked) =>
                      field.onChange(occasions.filter((each) => ticked.includes(each)))
                    }
                  >
                    <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xs" mt="xs">
                      {occasions.map((each) => (
                        <Checkbox
                          key={each}
                          size="md"
                          value={each}
                          label={occasionDetails[each].name.en}
                        />
                      ))}
                    </SimpleGrid>
                  </Checkbox.Group>
                )}
              />
              <EditorActions
                noun="prayer"
                saving={{ isPending: isSaving, error }}
                removal={saved && removal}
                consequence={`It will leave the app’s ${languageNames[language]} library.`}
              />
            </Stack>
          </Grid.Col>

          <Grid.Col span={{ base: 12, md: 4 }}>
            <Stack gap="xl">
              <Section title="Painting">
                <Controller
                  control={control}
                  name="artworkId"
                  render={({ field }) => (
                    <ArtPicker kind="art" value={field.value} onChange={field.onChange} />
                  )}
                />
              </Section>
              {counterpart && (
                <Section title={`In ${languageNames[otherLanguage[language]]}`}>
                  <Text
                    ff="heading"
                    lang={otherLanguage[language]}
                    style={{ whiteSpace: 'pre-line' }}
                  >
                    {counterpart.text}
                  </Text>
                </Section>
              )}
            </Stack>
          </Grid.Col>
        </Grid>
      </Form>
    </Page>
  );
}

function describePrayer(draft: z.infer<typeof PrayerDraft>) {
  return {
    Title: draft.title,
    Text: draft.text,
    Occasions: draft.occasions?.map((each) => occasionDetails[each].name.en).join('; ') ?? '',
    Painting: draft.artworkId ? `a picture\n${draft.artworkId}` : '',
  };
}
