export { EditGroupScreen as default } from '../../../../../features/staff/groups/edit-group-screen';
