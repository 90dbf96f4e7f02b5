import { Anchor } from '@mantine/core';
import type { ListedParish } from '@parish/contract/office';
import { nameWithCity } from '@parish/presentation';
import { Link } from 'react-router';

export function ParishLink({ parish }: { parish: ListedParish }) {
  return (
    <Anchor component={Link} to={`/publisher/parishes/${parish.id}`} inherit>
      {nameWithCity(parish)}
    </Anchor>
  );
}
