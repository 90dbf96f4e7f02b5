export { AddMemberScreen as default } from '../../../../../features/staff/groups/add-member-screen';
