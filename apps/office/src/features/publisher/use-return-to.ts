import { useNavigate } from 'react-router';
import { queryClient } from '../../data/query-client';
import { toast } from '../../ui/toast';
import { afterSaving } from '../../ui/unsaved-work';

/** How an editor ends: it says what was done, and returns to its list. */
export function useReturnTo(list: string) {
  const navigate = useNavigate();

  return async (done: string) => {
    toast(done);
    await navigate(list, afterSaving);

    // Dropped rather than refreshed, so that no editor opens on what was there before.
    await queryClient.resetQueries({ queryKey: ['publisher'] });
  };
}
