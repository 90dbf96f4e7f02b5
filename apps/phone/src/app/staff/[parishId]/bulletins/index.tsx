export { StaffBulletinsScreen as default } from '../../../../features/staff/bulletins/staff-bulletins-screen';
