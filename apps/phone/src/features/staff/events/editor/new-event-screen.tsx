import { StaffOnlyScreen } from '../../staff-only-screen';
import { useStaffParish } from '../../use-staff-parish';
import { EventEditor } from './event-editor';

export function NewEventScreen() {
  const parish = useStaffParish();

  return parish ? <EventEditor parish={parish} /> : <StaffOnlyScreen />;
}
