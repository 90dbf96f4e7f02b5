export { ChecksScreen as default } from '../../../features/staff/checks/checks-screen';
