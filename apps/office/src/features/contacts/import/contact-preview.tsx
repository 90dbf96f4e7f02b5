import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { ErrorText } from '../../../ui/error-text';
import { ImportSummary } from '../../../ui/import-summary';
import { StickyBar } from '../../../ui/sticky-bar';
import { ColumnList } from './column-list';
import { ListedGroups } from './listed-groups';
import type { ContactImport, Preview } from './use-contact-import';

interface ContactPreviewProps {
  preview: Preview;
  contactImport: ContactImport;
}

/** Import is offered only while the page shows the preview of the latest corrections. */
export function ContactPreview({ preview, contactImport }: ContactPreviewProps) {
  const { corrections, setCorrections, read, run, startOver } = contactImport;
  const { columns, questions, groups, ...counts } = preview.report;

  const isOutdated = corrections !== preview.corrections;
  const hasQuestions = questions.length > 0;
  const editing = { corrections, onChange: setCorrections };

  return (
    <ImportSummary
      title={`Preview of ${preview.file.name}`}
      report={counts}
      headline={hasQuestions ? 'This file needs your answer first' : undefined}
      rowLabel="Row"
      isPreview
    >
      {questions.map((question, index) => (
        <Alert key={index} color="yellow">
          <Text>{question}</Text>
        </Alert>
      ))}

      <Stack gap="xl" mt="sm">
        <ListedGroups groups={groups} />
        <ColumnList
          title="Columns read"
          columns={columns.filter(({ readAs }) => readAs)}
          {...editing}
        />
        <ColumnList
          title="Columns not read"
          columns={columns.filter(({ readAs }) => !readAs)}
          {...editing}
        />
      </Stack>

      <StickyBar>
        <ErrorText error={read.error ?? run.error} />
        <Group gap="sm">
          {isOutdated || hasQuestions ? (
            <Button
              disabled={!isOutdated}
              loading={read.isPending}
              onClick={() => read.mutate(preview.file)}
            >
              Update the preview
            </Button>
          ) : (
            <Button onClick={() => run.mutate(preview)}>Import</Button>
          )}
          <Button variant="default" disabled={read.isPending} onClick={startOver}>
            Choose another file
          </Button>
        </Group>
      </StickyBar>
    </ImportSummary>
  );
}
