import { useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { toast } from '../../ui/toast';
import { afterSaving } from '../../ui/unsaved-work';

/** How an editor ends: it says what was done, and returns to its list. */
export function useReturnTo(list: string) {
  const { queryClient } = useServices();
  const navigate = useNavigate();

  return async (done: string) => {
    toast(done);
    await navigate(list, afterSaving);

    // Dropped rather than refreshed, so that no editor opens on what was there before.
    await queryClient.resetQueries({ queryKey: ['publisher'] });
  };
}
