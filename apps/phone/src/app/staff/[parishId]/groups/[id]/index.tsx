export { StaffGroupScreen as default } from '../../../../../features/staff/groups/staff-group-screen';
