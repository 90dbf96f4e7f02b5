import { List } from '@mantine/core';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { ContactFileImport } from './import/contact-file-import';

export function ImportContactsPage() {
  return (
    <Page
      title="Import contacts"
      back={{ to: '..', label: 'People' }}
      description="Use an export from ParishSOFT, Planning Center or Mailchimp just as it is, or any spreadsheet of email addresses. You can check how each column is read before anything changes."
    >
      <ContactFileImport />

      <Section title="What happens">
        <List spacing="xs">
          <List.Item>
            Only names, email addresses, mobile numbers and groups are kept. Importing sends
            nothing.
          </List.Item>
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
