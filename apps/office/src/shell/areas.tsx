import { parishRolesOf } from '@parish/contract';
import { Navigate, Outlet, useParams } from 'react-router';
import { useGrant } from '../data/use-grant';
import { useUser } from '../data/use-user';
import { WaitingIntentionsDialog } from '../features/intentions/waiting-dialog';
import { Loading } from '../ui/loading';
import { NoDeskPage, NotPermittedPage } from '../ui/error-pages';
import { ClosedNotice } from './closed-notice';
import { useDesks } from './use-desks';

export function FirstPage() {
  const { desk, isLoading } = useDesks();
  if (isLoading) return <Loading />;

  const first = desk?.items[0];

  return first ? <Navigate to={`${desk.path}/${first.path}`} replace /> : <NoDeskPage />;
}

export function ParishArea() {
  const { parishId } = useParams();
  const hasRole = parishRolesOf(useUser()).some(({ parish }) => parish.id === parishId);

  if (!hasRole) return <NotPermittedPage who="this parish’s staff" />;

  // The key keeps what was typed for one parish from showing up at another.
  return (
    <>
      <ClosedNotice />
      <Outlet key={parishId} />
    </>
  );
}

export function StaffArea() {
  if (useGrant().role === 'leader') return <NotPermittedPage who="this parish’s staff" />;

  return (
    <>
      <Outlet />
      <WaitingIntentionsDialog />
    </>
  );
}

export function AdminArea() {
  return useGrant().role === 'admin' ? <Outlet /> : <NotPermittedPage who="the parish’s admins" />;
}

export function PublisherArea() {
  return useUser().isPublisher ? <Outlet /> : <NotPermittedPage who="the publisher" />;
}
