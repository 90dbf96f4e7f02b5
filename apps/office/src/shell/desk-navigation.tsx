import { NativeSelect, Text } from '@mantine/core';
import { NavLink, useNavigate } from 'react-router';
import classes from './shell.module.css';
import { useDesks } from './use-desks';
import { WaitingCount } from './waiting-count';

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
