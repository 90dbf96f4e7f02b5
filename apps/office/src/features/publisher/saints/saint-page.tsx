import { Button, Grid, Stack, Text } from '@mantine/core';
import { SaintEdit, type EditableSaint } from '@parish/contract/office';
import { languages } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { z } from 'zod';
import { useServices } from '../../../data/services';
import { ErrorText } from '../../../ui/error-text';
import { TextAreaField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { RestoredDraftNotice } from '../../../ui/restored-draft-notice';
import { Section } from '../../../ui/section';
import { useUnsavedWork } from '../../../ui/unsaved-work';
import { useVersionedForm } from '../../../ui/use-versioned-form';
import { languageNames } from '../language-names';
import { useKeptEdit } from '../use-kept-edit';
import { useReturnTo } from '../use-return-to';

const SaintDraft = SaintEdit.extend({ en: z.string(), es: z.string() });

export function SaintPage() {
  const { api } = useServices();
  const { saintId = '' } = useParams();
  const saint = useQuery({
    queryKey: ['publisher', 'saint', saintId],
    queryFn: () => api.getSaint(saintId),
    gcTime: 0,
  });

  return (
    <QueryState query={saint}>{(saved) => <SaintEditor key={saintId} {...saved} />}</QueryState>
  );
}

function SaintEditor({ id, title, original, ...initial }: EditableSaint) {
  const { api } = useServices();
  const finish = useReturnTo('/publisher/saints');

  const form = useVersionedForm(SaintEdit, {
    initial,
    save: (edit) => api.correctSaint(id, edit),
    loadLatest: () => api.getSaint(id),
    onSaved: () => finish('Saved the text'),
  });
  const { control, setValue, hasWork, isSaving, error, onSubmit } = form;
  useUnsavedWork(hasWork);
  const restored = useKeptEdit(form, SaintDraft, initial);
  const typed = useWatch({ control });

  return (
    <Page
      title={title}
      description="Readers get a correction within a minute."
      back={{ to: '/publisher/saints', label: 'Saints and feasts' }}
    >
      <RestoredDraftNotice
        restored={restored}
        describe={({ en, es }) => ({ English: en, Spanish: es })}
      />
      <Form onSubmit={onSubmit}>
        <Stack gap="xl">
          {languages.map((language) => (
            <Grid key={language} gap="xl">
              <Grid.Col span={{ base: 12, md: 7 }}>
                <TextAreaField
                  control={control}
                  name={language}
                  label={`Text in ${languageNames[language]}`}
                  minRows={8}
                  lang={language}
                />
              </Grid.Col>
              {typed[language] !== original[language] && (
                <Grid.Col span={{ base: 12, md: 5 }}>
                  <Section title={`Original ${languageNames[language]}`}>
                    <Text ff="heading" size="sm" lang={language}>
                      {original[language]}
                    </Text>
                    <Button
                      variant="default"
                      mr="auto"
                      onClick={() =>
                        setValue(language, original[language], {
                          shouldDirty: true,
                          shouldValidate: true,
                        })
                      }
                    >
                      Restore the {languageNames[language]}
                    </Button>
                  </Section>
                </Grid.Col>
              )}
            </Grid>
          ))}
          <ErrorText error={error} />
          <Button type="submit" mr="auto" loading={isSaving}>
            Save text
          </Button>
        </Stack>
      </Form>
    </Page>
  );
}
