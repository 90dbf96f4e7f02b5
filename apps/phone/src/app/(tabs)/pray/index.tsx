export { PrayScreen as default } from '../../../features/prayers/pray-screen';
