import { useLocalSearchParams } from 'expo-router';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { GroupEditor } from './group-editor';
import { MissingGroupScreen } from './missing-group-screen';
import { useStaffGroups } from './use-staff-groups';

export function EditGroupScreen() {
  const { parishId, id } = useLocalSearchParams<{ parishId: string; id: string }>();
  const groups = useStaffGroups(parishId);
  const group = groups.data?.groups.find((each) => each.id === id);
  const parish = useStaffParish();

  if (!parish) return <StaffOnlyScreen />;
  if (!group) return <MissingGroupScreen groups={groups} />;

  return <GroupEditor parishId={parishId} group={group} />;
}
