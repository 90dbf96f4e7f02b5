export { HolyDayScreen as default } from '../features/home/holy-day-screen';
