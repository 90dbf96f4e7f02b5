import { matchPath, useLocation } from 'react-router';
import { useUser } from '../data/use-user';
import { adminNavigation, publisherNavigation, staffNavigation } from '../navigation';

/** A user has a desk at each parish where they are staff, and one more if they are a publisher. */
export function useDesks() {
  const { grants, isPublisher } = useUser();
  const { pathname } = useLocation();

  const desks = grants.map(({ parish, role }) => ({
    name: parish.city ? `${parish.name}, ${parish.city}` : parish.name,
    path: `/parishes/${parish.id}`,
    items: role === 'admin' ? [...staffNavigation, ...adminNavigation] : staffNavigation,
  }));
  if (isPublisher)
    desks.push({ name: 'Publisher', path: '/publisher', items: publisherNavigation });

  const open = desks.find(({ path }) => matchPath({ path, end: false }, pathname));
  return { desks, desk: open ?? desks[0] };
}
