export { ParishGroupsScreen as default } from '../../../features/groups/parish-groups-screen';
