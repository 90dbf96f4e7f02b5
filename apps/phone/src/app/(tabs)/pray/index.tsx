export { PrayScreen as default } from '../../../features/pray/pray-screen';
