import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { ParishStaff } from './parish-staff';

export function StaffPage() {
  const { parish } = useGrant();

  return (
    <Page title="Staff" description="Who may publish and send for the parish, here and on a phone.">
      <ParishStaff parishId={parish.id} />
    </Page>
  );
}
