export { ParishCalendarScreen as default } from '../../../features/parish-calendar/parish-calendar-screen';
