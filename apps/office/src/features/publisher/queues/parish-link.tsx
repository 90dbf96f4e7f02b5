import { Anchor } from '@mantine/core';
import { nameWithCity } from '@parish/contract';
import type { ListedParish } from '@parish/contract/office';
import { Link } from 'react-router';

export function ParishLink({ parish }: { parish: ListedParish }) {
  return (
    <Anchor component={Link} to={`/publisher/parishes/${parish.id}`} inherit>
      {nameWithCity(parish)}
    </Anchor>
  );
}
