import { nextEditionWithItsWeek } from '@parish/editing';
import { sundayOnOrAfter } from '@parish/liturgy/dates';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { useParishToday } from '../../data/use-parish-today';
import { showAsSaved } from './queries';

/** Makes a draft on the server, blank or from an earlier edition, and opens it in the editor. */
export function useNewEdition(parishId: string, earlierId?: string) {
  const { api, queryClient } = useServices();
  const navigate = useNavigate();
  const today = useParishToday();

  // The same for each try, so that a lost reply makes no second draft.
  const [id] = useState(() => crypto.randomUUID());

  return useMutation({
    async mutationFn() {
      const edition = earlierId
        ? await nextEditionWithItsWeek(api, await api.getBulletin(earlierId), today)
        : { editionDate: sundayOnOrAfter(today) };

      return api.createBulletin(parishId, { ...edition, id });
    },
    onSuccess(draft) {
      showAsSaved(queryClient, draft);
      void navigate(draft.id);
    },
  });
}
