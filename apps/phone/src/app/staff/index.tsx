export { StaffConsoleScreen as default } from '../../features/staff/staff-console-screen';
