export { GroupSettingsScreen as default } from '../../../features/groups/group-settings-screen';
