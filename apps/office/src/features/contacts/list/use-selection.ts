import type { Contacts, ContactSearch, ContactSelection } from '@parish/contract/office';
import { useState } from 'react';

/** One page of contacts, with the search that found them. */
export type FoundContacts = Contacts & { search: ContactSearch };

export type Selection = ReturnType<ReturnType<typeof useSelection>>;

/** Ticks last from one page or search to the next. "All" lasts only while its search is shown. */
export function useSelection() {
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [wholeSearch, setWholeSearch] = useState<ContactSearch>();

  function tickOnly(ids: string[]) {
    setTickedIds(ids);
    setWholeSearch(undefined);
  }

  return function selectionIn({ contacts, total, search }: FoundContacts) {
    const isAll =
      wholeSearch?.q === search.q &&
      wholeSearch.groupId === search.groupId &&
      wholeSearch.only === search.only;
    const ids = isAll ? contacts.map(({ id }) => id) : tickedIds;
    const request: ContactSelection = isAll ? { search } : { contactIds: ids };

    return {
      request,
      isAll,
      count: isAll ? total : ids.length,
      has: (id: string) => ids.includes(id),
      clear: () => tickOnly([]),

      tick: (changed: string[], isTicked: boolean) => {
        const others = ids.filter((id) => !changed.includes(id));
        tickOnly(isTicked ? [...others, ...changed] : others);
      },

      selectAll: () => {
        setTickedIds([]);
        setWholeSearch(search);
      },
    };
  };
}
