import { Button, Group, List, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { saveFile } from '../../ui/save-file';
import { Section } from '../../ui/section';

export function ExportPage() {
  const { api } = useServices();
  const { parish } = useGrant();
  const download = useMutation({
    mutationFn: () => api.exportParish(parish.id),
    onSuccess: (zip) => saveFile(zip, `${parish.name}.zip`),
  });

  return (
    <Page
      title="Export"
      description="What the parish puts in stays the parish’s. Take a copy at any time."
    >
      <Section title="In the ZIP file">
        <List spacing="xs">
          <List.Item>Contacts, reach, events, groups and sent messages, as spreadsheets</List.Item>
          <List.Item>The parish’s details and every bulletin, drafts too, as JSON files</List.Item>
          <List.Item>The pictures that staff uploaded, and the bulletins’ covers</List.Item>
        </List>
      </Section>

      <Section title="Not in it">
        <Text>
          The names, addresses and phone numbers that parishioners gave the app themselves.
        </Text>
      </Section>

      <Group>
        <Button loading={download.isPending} onClick={() => download.mutate()}>
          Download the export
        </Button>
        <ErrorText error={download.error} />
      </Group>
    </Page>
  );
}
