import { Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { SheetQuery } from '@parish/contract/office';
import { languages, type Language } from '@parish/liturgy/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { ErrorText } from '../../ui/error-text';
import { Form } from '../../ui/form';
import { saveFile } from '../../ui/save-file';
import { Section } from '../../ui/section';
import { useSchemaForm } from '../../ui/use-schema-form';
import { languageNames } from './language-names';
import { useToday } from './use-today';

interface SheetDownloadProps {
  title: string;
  description: string;
  /** The language and the first day are added to it. */
  fileName: string;
  language?: Language;
  download: (query: SheetQuery) => Promise<Blob>;
}

const languageChoices = languages.map((value) => ({ value, label: languageNames[value] }));

/** Offers an Excel sheet to fill in and import. */
export function SheetDownload({
  title,
  description,
  fileName,
  language = 'en',
  download,
}: SheetDownloadProps) {
  const { register, handleSubmit, formState } = useSchemaForm(SheetQuery, {
    from: useToday(),
    language,
  });
  const downloading = useMutation({
    mutationFn: download,
    onSuccess: (sheet, query) =>
      saveFile(sheet, `${fileName}, ${languageNames[query.language]}, from ${query.from}.xlsx`),
  });

  return (
    <Section title={title}>
      <Text maw="42rem">{description}</Text>
      <Form onSubmit={handleSubmit((query) => downloading.mutate(query))}>
        <Group align="flex-end">
          <TextInput type="date" label="From" {...register('from')} />
          <NativeSelect label="Language" data={languageChoices} {...register('language')} />
          <Button type="submit" variant="default" loading={downloading.isPending}>
            Download the sheet
          </Button>
        </Group>
        <ErrorText error={formState.errors.from ? 'Choose the first day.' : downloading.error} />
      </Form>
    </Section>
  );
}
