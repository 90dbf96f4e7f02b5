import type { Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { sundayOnOrAfter } from '@parish/liturgy/dates';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { recoverLostReply } from './find-edition';
import { nextEditionWithItsWeek } from './next-edition';

export interface NewEditionOptions {
  api: Client;
  newId: () => string;
  parishId: string;
  /** By the parish's clock. */
  today: string;
  /** Puts the new draft in the app's cache. */
  showAsSaved: (draft: Bulletin) => void;
  /** Called if the user is still where they asked for the draft. */
  open: (draft: Bulletin) => void;
}

/** Makes a draft on the server, blank or from an earlier edition, and opens it in the editor. */
export function useNewEdition(
  { api, newId, parishId, today, showAsSaved, open }: NewEditionOptions,
  earlierId?: string,
) {
  // The same for each try, so that a lost reply makes no second draft.
  const [id, setId] = useState(newId);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const edition = earlierId
        ? await nextEditionWithItsWeek(api, await api.getStaffBulletin(parishId, earlierId), today)
        : { editionDate: sundayOnOrAfter(today) };

      return api
        .createBulletin(parishId, { ...edition, id })
        .catch((failure: unknown) => recoverLostReply(api, { id, parishId }, failure, () => true));
    },
    onSuccess(draft) {
      showAsSaved(draft);
      setId(newId());
    },
  });

  return { isPending, error, start: () => mutate(undefined, { onSuccess: open }) };
}
