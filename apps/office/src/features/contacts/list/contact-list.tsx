import { NativeSelect } from '@mantine/core';
import type { StaffGroup } from '@parish/contract';
import type { Contact, ContactSearch, PageQuery } from '@parish/contract/office';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { EmptyState } from '../../../ui/empty-state';
import { PagedList } from '../../../ui/paged-list';
import { useGroups } from '../../groups/use-groups';
import { ContactDialog } from '../contact-dialog';
import { ContactTable } from './contact-table';
import { SelectionBar } from './selection-bar';
import { type FoundContacts, useSelection } from './use-selection';

/** With a target group, those who are ticked can be put only in that one. */
export function ContactList({ targetGroup }: { targetGroup?: StaffGroup }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const groups = useGroups().data?.filter(({ archived }) => !archived) ?? [];
  const [shown, setShown] = useState('');
  const [edited, setEdited] = useState<Contact>();
  const selectionIn = useSelection();

  async function load({ q, page }: PageQuery): Promise<FoundContacts> {
    const search: ContactSearch =
      shown === 'dead-email' ? { q, only: shown } : { q, groupId: shown || undefined };

    return { ...(await api.listContacts(parish.id, { ...search, page })), search };
  }

  const filter = (
    <NativeSelect
      label="Show"
      w="14rem"
      data={[
        { value: '', label: 'Everyone' },
        { value: 'dead-email', label: 'Email stopped' },
        ...groups.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={shown}
      onChange={(event) => setShown(event.currentTarget.value)}
    />
  );

  const empty = shown === '' && (
    <EmptyState title="No contacts yet">
      Import the list that you already keep, and your first message reaches everyone on it, with or
      without the app.
    </EmptyState>
  );

  return (
    <>
      <PagedList
        queryKey={['contacts', parish.id, shown]}
        load={load}
        searchLabel="Search by name, email or number"
        noun={{ one: 'contact', many: 'contacts' }}
        filter={filter}
        empty={empty}
      >
        {(found) => {
          const selection = selectionIn(found);

          return (
            <div>
              <ContactTable contacts={found.contacts} selection={selection} onEdit={setEdited} />
              {selection.count > 0 && (
                <SelectionBar
                  selection={selection}
                  found={found}
                  groups={targetGroup ? [targetGroup] : groups}
                />
              )}
            </div>
          );
        }}
      </PagedList>
      {edited && <ContactDialog contact={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
