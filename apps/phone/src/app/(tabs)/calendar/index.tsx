export { ParishCalendarScreen as default } from '../../../features/events/parish-calendar-screen';
