export { StaffGroupsScreen as default } from '../../../../features/staff/groups/staff-groups-screen';
