export { PrayerScreen as default } from '../../features/prayers/prayer-screen';
