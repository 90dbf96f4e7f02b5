import { Badge, NativeSelect, Text, VisuallyHidden } from '@mantine/core';
import type { WaitingCounts } from '@parish/contract/office';
import { useQuery } from '@tanstack/react-query';
import { NavLink, useNavigate } from 'react-router';
import { useServices } from '../data/services';
import { formatCount } from '../ui/numbers';
import classes from './shell.module.css';
import { useDesks } from './use-desks';

export function DeskNavigation({ onNavigate }: { onNavigate: () => void }) {
  const { desks, desk } = useDesks();
  const navigate = useNavigate();
  if (!desk) return null;

  return (
    <nav aria-label="Desk">
      {desks.length > 1 ? (
        <NativeSelect
          label="Working for"
          data={desks.map(({ name, path }) => ({ label: name, value: path }))}
          value={desk.path}
          onChange={(event) => void navigate(event.currentTarget.value)}
          mb="md"
        />
      ) : (
        <Text className="rubric" px="sm" mb="sm">
          {desk.name}
        </Text>
      )}

      {desk.items.map(({ label, path, icon: Icon, queue }) => (
        <NavLink
          key={path}
          to={`${desk.path}/${path}`}
          className={classes.link}
          onClick={onNavigate}
        >
          <Icon size={20} aria-hidden />
          {label}
          {queue && <WaitingCount queue={queue} />}
        </NavLink>
      ))}
    </nav>
  );
}

/** The number of items in one of the publisher's queues. */
function WaitingCount({ queue }: { queue: keyof WaitingCounts }) {
  const { api } = useServices();
  const { data: counts } = useQuery({
    queryKey: ['publisher', 'waiting'],
    queryFn: api.countWaiting,
    refetchInterval: 60_000,
  });
  if (!counts?.[queue]) return null;

  return (
    <Badge component="span" variant="filled" ml="auto">
      {formatCount(counts[queue])}
      <VisuallyHidden> waiting</VisuallyHidden>
    </Badge>
  );
}
