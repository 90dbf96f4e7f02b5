export { StaffEventsScreen as default } from '../../../../features/staff/events/staff-events-screen';
