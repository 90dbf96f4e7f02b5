import { List } from '@mantine/core';
import { limits } from '@parish/contract';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { FileImport } from '../../ui/file-import';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';

export function ImportContactsPage() {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();

  return (
    <Page
      title="Import contacts"
      back={{ to: '..', label: 'Contacts' }}
      description="Use an export from ParishSOFT, Planning Center or Mailchimp just as it is, or any spreadsheet with a column headed Email."
    >
      <FileImport
        kind="a CSV or Excel file"
        extensions={['.csv', '.xlsx']}
        megabytes={limits.spreadsheetMegabytes}
        send={(file, options) => api.importContacts(parish.id, file, options)}
        onImported={() => queryClient.invalidateQueries({ queryKey: ['contacts', parish.id] })}
      />

      <Section title="What happens">
        <List spacing="xs">
          <List.Item>Only names and email addresses are kept. Importing sends nothing.</List.Item>
          <List.Item>
            Anyone marked as under 18, deceased, inactive, unregistered or unsubscribed is skipped.
          </List.Item>
          <List.Item>
            Nobody is signed up for texts, and nobody who unsubscribed is put back.
          </List.Item>
          <List.Item>
            You can import a newer list at any time. Nobody is added twice, and leaving someone out
            does not remove them. Marking them as deceased, inactive or unregistered does.
          </List.Item>
        </List>
      </Section>
    </Page>
  );
}
