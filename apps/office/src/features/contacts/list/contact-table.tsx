import { Checkbox, Table, VisuallyHidden } from '@mantine/core';
import type { Contact } from '@parish/contract/office';
import { ContactRow } from './contact-row';
import classes from './contact-table.module.css';
import type { Selection } from './use-selection';

interface ContactTableProps {
  contacts: Contact[];
  selection: Selection;
  onEdit: (contact: Contact) => void;
}

export function ContactTable({ contacts, selection, onEdit }: ContactTableProps) {
  const ids = contacts.map(({ id }) => id);
  const isPageTicked = ids.every(selection.has);

  return (
    <Table className={classes.table}>
      <Table.Thead>
        <Table.Tr>
          <Table.Td w="2.75rem">
            <Checkbox
              size="md"
              aria-label="Select this page"
              checked={isPageTicked}
              indeterminate={!isPageTicked && ids.some(selection.has)}
              onChange={() => selection.tick(ids, !isPageTicked)}
            />
          </Table.Td>
          <Table.Th scope="col">Name</Table.Th>
          <Table.Th scope="col" visibleFrom="md">
            Gets
          </Table.Th>
          <Table.Th scope="col" visibleFrom="md">
            Groups
          </Table.Th>
          <Table.Th scope="col" visibleFrom="md">
            <VisuallyHidden>Actions</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            isTicked={selection.has(contact.id)}
            onTick={(isTicked) => selection.tick([contact.id], isTicked)}
            onEdit={() => onEdit(contact)}
          />
        ))}
      </Table.Tbody>
    </Table>
  );
}
