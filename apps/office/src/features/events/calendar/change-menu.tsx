import { Button, Divider, Modal, Stack } from '@mantine/core';
import type { Occurrence, StaffEvent } from '@parish/contract';
import { scopeOfSingleEvent, scopesOfSeries, type EditScope } from '@parish/editing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { dayName } from '../../../ui/dates';
import { QueryState } from '../../../ui/query-state';
import { useEventsPath } from '../event-queries';
import { scopeNames } from '../words';

interface Props {
  occurrence: Occurrence;
  onDelete: (send: () => Promise<unknown>) => void;
}

export function ChangeMenu({ occurrence, onDelete }: Props) {
  const { api } = useServices();
  const { eventId, originalStart, localDate, title } = occurrence;
  const eventsPath = useEventsPath();
  const [isOpen, setIsOpen] = useState(false);

  const query = useQuery({
    queryKey: ['events', eventId],
    queryFn: () => api.getEvent(eventId),
    enabled: isOpen,
  });

  function editLink(scope: EditScope, label = scopeNames[scope]) {
    const search = new URLSearchParams({ scope, originalStart, date: localDate }).toString();

    return (
      <Button
        key={scope}
        component={Link}
        to={`${eventsPath}/${eventId}?${search}`}
        variant="default"
      >
        {label}
      </Button>
    );
  }

  function deleteButton(label: string, question: string, send: () => Promise<unknown>) {
    async function ask() {
      const message = 'Deleted dates leave the calendar. This cannot be undone.';
      if (!(await confirm({ title: question, message, confirmLabel: 'Delete' }))) return;

      setIsOpen(false);
      onDelete(send);
    }

    return (
      <Button variant="subtle" onClick={() => void ask()}>
        {label}
      </Button>
    );
  }

  function choicesFor({ rrule, version }: StaffEvent) {
    const deleteAll = () => api.deleteEvent(eventId, version);
    const deleteFollowing = () => api.deleteFollowing(eventId, originalStart, version);

    if (rrule === null) {
      return (
        <Stack gap="xs">
          {editLink(scopeOfSingleEvent(occurrence), 'Edit this event')}
          {deleteButton('Delete this event', `Delete “${title}”?`, deleteAll)}
        </Stack>
      );
    }

    return (
      <Stack gap="xs">
        {scopesOfSeries(occurrence).map((scope) => editLink(scope))}
        <Divider my="xs" />
        {deleteButton(
          'Delete this and following',
          `Delete “${title}” from ${dayName(originalStart)} on?`,
          deleteFollowing,
        )}
        {deleteButton('Delete all dates', `Delete “${title}” on all its dates?`, deleteAll)}
      </Stack>
    );
  }

  return (
    <>
      <Button variant="default" size="compact-sm" onClick={() => setIsOpen(true)}>
        Change…
      </Button>
      <Modal opened={isOpen} onClose={() => setIsOpen(false)} title={`Change “${title}”`} size="sm">
        <QueryState query={query}>{choicesFor}</QueryState>
      </Modal>
    </>
  );
}
