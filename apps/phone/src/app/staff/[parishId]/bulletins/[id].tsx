export { EditBulletinScreen as default } from '../../../../features/staff/bulletins/edit-bulletin-screen';
