export { NewGroupScreen as default } from '../../../../features/staff/groups/new-group-screen';
