import { parishRolesOf } from '@parish/contract';
import { nameWithCity } from '@parish/presentation';
import { matchPath, useLocation } from 'react-router';
import { useUser } from '../data/use-user';
import { useChecklist } from '../features/checklist/use-checklist';
import {
  adminNavigation,
  checklistItem,
  leaderNavigation,
  publisherNavigation,
  staffNavigation,
  type NavigationItem,
} from '../navigation';

interface Desk {
  name: string;
  path: string;
  items: NavigationItem[];
  /** The parish's id, where the user is its admin. */
  adminOf?: string;
}

const navigationByRole = {
  admin: [...staffNavigation, ...adminNavigation],
  editor: staffNavigation,
  leader: leaderNavigation,
};

/** A user has a desk at each parish where they have a role, and one more if they are a publisher. */
export function useDesks() {
  const user = useUser();
  const { pathname } = useLocation();

  const desks: Desk[] = parishRolesOf(user).map(({ parish, role }) => ({
    name: nameWithCity(parish),
    path: `/parishes/${parish.id}`,
    items: navigationByRole[role],
    adminOf: role === 'admin' ? parish.id : undefined,
  }));
  if (user.isPublisher)
    desks.push({ name: 'Publisher', path: '/publisher', items: publisherNavigation });

  const desk = desks.find(({ path }) => matchPath({ path, end: false }, pathname)) ?? desks[0];

  const checklist = useChecklist(desk?.adminOf);
  if (desk && checklist.data?.isOpen) desk.items = [checklistItem, ...desk.items];

  return { desks, desk, isLoading: checklist.isLoading };
}
