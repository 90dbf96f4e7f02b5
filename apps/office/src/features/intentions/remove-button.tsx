import { Button } from '@mantine/core';
import type { Intention } from '@parish/contract';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { useEventChange } from '../events/event-queries';

/** For an intention that has no Mass, and so no cell to clear. */
export function RemoveButton({ intention: { id, text } }: { intention: Intention }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const change = useEventChange();

  async function remove() {
    const agreed = await confirm({
      title: 'Remove this intention?',
      message: `No record of “${text}” will be kept.`,
      confirmLabel: 'Remove',
    });
    if (!agreed) return;

    change.mutate({ send: () => api.removeIntention(parish.id, id), done: 'Intention removed' });
  }

  return (
    <>
      <Button size="sm" variant="subtle" onClick={() => void remove()}>
        Remove
      </Button>
      <ErrorText error={change.error} />
    </>
  );
}
