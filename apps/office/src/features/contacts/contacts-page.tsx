import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Link } from 'react-router';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { ContactDialog } from './contact-dialog';
import { ContactList } from './list/contact-list';
import { ReachSection } from './reach/reach-section';

export function ContactsPage() {
  const [isAdding, dialog] = useDisclosure();

  const actions = (
    <>
      <Button variant="default" component={Link} to="import">
        Import contacts
      </Button>
      <Button onClick={dialog.open}>Add a contact</Button>
    </>
  );

  return (
    <Page title="People" actions={actions}>
      <ReachSection />
      <Section title="Contacts">
        <ContactList />
      </Section>
      {isAdding && <ContactDialog onClose={dialog.close} />}
    </Page>
  );
}
