import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { GroupEditor } from './group-editor';

export function NewGroupScreen() {
  const parish = useStaffParish();

  return parish ? <GroupEditor parishId={parish.id} /> : <StaffOnlyScreen />;
}
