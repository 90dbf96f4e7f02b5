export { StaffDayScreen as default } from '../../../../features/staff/events/staff-day-screen';
