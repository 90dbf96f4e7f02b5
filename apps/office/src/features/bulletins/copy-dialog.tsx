import { Alert, Anchor, Button, Checkbox, Group, Modal, Stack, Text } from '@mantine/core';
import type { ParishSummary } from '@parish/contract';
import type { BulletinCopy } from '@parish/contract/office';
import { hasChanges, useEmailReach, type OpenEdition } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useState, type BaseSyntheticEvent } from 'react';
import { Link } from 'react-router';
import { useStore } from 'zustand';
import { useServices } from '../../data/services';
import { useUser } from '../../data/use-user';
import { dateAndTime } from '../../ui/dates';
import { FormDialog } from '../../ui/form-dialog';
import { StageBadge } from './publication-status';
import { reachWords } from './reach-words';

/** It draws nothing for someone who works for one parish. */
export function CopyButton(edition: OpenEdition) {
  const [isOpen, setIsOpen] = useState(false);
  const parishes = useUser().grants.map(({ parish }) => parish);
  const others = parishes.filter(({ id }) => id !== edition.bulletin.parishId);

  if (others.length === 0) return null;

  return (
    <>
      <Button variant="default" onClick={() => setIsOpen(true)}>
        Copy to other parishes
      </Button>
      {isOpen && <CopyDialog {...edition} others={others} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface Props extends OpenEdition {
  others: ParishSummary[];
  onClose: () => void;
}

function CopyDialog({ bulletin, store, others, onClose }: Props) {
  const { api, queryClient } = useServices();
  const { id, version, schedule, blocks, parishName } = bulletin;
  const isChanged = useStore(store, hasChanges);

  const [parishIds, setParishIds] = useState<string[]>([]);
  const [publishes, setPublishes] = useState(false);
  const [email, setEmail] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const publishing = publishes ? { email, publishAt: schedule?.publishAt } : undefined;

  const copying = useMutation({
    mutationFn: () => api.copyBulletin(id, { parishIds, version, publishing }),
    // The copies may have changed, and a refusal may mean that this edition has.
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function problem() {
    if (isChanged) return 'This edition has changes that are not saved. Save them first.';

    return wasSubmitted && parishIds.length === 0 ? 'Choose a parish.' : copying.error;
  }

  async function submit(event: BaseSyntheticEvent) {
    event.preventDefault();
    setWasSubmitted(true);

    if (!isChanged && parishIds.length > 0) copying.mutate();
  }

  if (copying.data) return <CopiesMade copies={copying.data.copies} onClose={onClose} />;

  return (
    <FormDialog
      title="Copy to other parishes"
      submitLabel={publishes ? 'Copy and publish' : 'Copy as drafts'}
      hasWork={false}
      isSaving={copying.isPending}
      error={problem()}
      onSubmit={submit}
      onClose={onClose}
    >
      <Checkbox.Group label="Copy to" value={parishIds} onChange={setParishIds}>
        <Stack gap="xs" mt="xs">
          {others.map((parish) => (
            <ParishChoice key={parish.id} parish={parish} showsReach={publishes && email} />
          ))}
        </Stack>
      </Checkbox.Group>

      {blocks.some(({ type, week }) => type === 'schedule' && !week) && (
        <Alert role="note" variant="default">
          A schedule that was typed or imported is copied as it is, with the times and Mass
          intentions of {parishName}.
        </Alert>
      )}

      <Checkbox
        size="md"
        label="Publish it there"
        description={schedule ? `On ${dateAndTime(schedule.publishAt)}` : 'At once'}
        checked={publishes}
        onChange={({ target }) => setPublishes(target.checked)}
      />
      {publishes && (
        <Checkbox
          size="md"
          label="Email it to each parish’s list"
          checked={email}
          onChange={({ target }) => setEmail(target.checked)}
        />
      )}
    </FormDialog>
  );
}

function ParishChoice({ parish, showsReach }: { parish: ParishSummary; showsReach: boolean }) {
  const reach = useEmailReach(useServices().api, parish.id);

  return (
    <Checkbox
      size="md"
      value={parish.id}
      label={`${parish.name}, ${parish.city}`}
      description={showsReach && reachWords(reach)}
    />
  );
}

function CopiesMade({ copies, onClose }: { copies: BulletinCopy[]; onClose: () => void }) {
  return (
    <Modal opened title="Copies of this edition" size="lg" onClose={onClose}>
      <Stack>
        {copies.map((copy) => (
          <Group key={copy.id} justify="space-between">
            <div>
              <Anchor component={Link} to={`/parishes/${copy.parishId}/bulletins/${copy.id}`}>
                {copy.parishName}
              </Anchor>
              <Text size="sm" c="dimmed">
                {copy.wasLeftAlone
                  ? 'Left as it was, since it has been edited or published there.'
                  : 'Copied, with its pictures.'}
              </Text>
            </div>
            <StageBadge bulletin={copy} />
          </Group>
        ))}
        <Button ml="auto" data-autofocus onClick={onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
