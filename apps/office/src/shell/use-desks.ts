import { nameWithCity } from '@parish/presentation';
import { matchPath, useLocation } from 'react-router';
import { useUser } from '../data/use-user';
import { useChecklist } from '../features/checklist/use-checklist';
import {
  adminNavigation,
  checklistItem,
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

/** A user has a desk at each parish where they are staff, and one more if they are a publisher. */
export function useDesks() {
  const { grants, isPublisher } = useUser();
  const { pathname } = useLocation();

  const desks: Desk[] = grants.map(({ parish, role }) => ({
    name: nameWithCity(parish),
    path: `/parishes/${parish.id}`,
    items: role === 'admin' ? [...staffNavigation, ...adminNavigation] : staffNavigation,
    adminOf: role === 'admin' ? parish.id : undefined,
  }));
  if (isPublisher)
    desks.push({ name: 'Publisher', path: '/publisher', items: publisherNavigation });

  const desk = desks.find(({ path }) => matchPath({ path, end: false }, pathname)) ?? desks[0];

  const checklist = useChecklist(desk?.adminOf);
  if (desk && checklist.data?.isOpen) desk.items = [checklistItem, ...desk.items];

  return { desks, desk, isLoading: checklist.isLoading };
}
