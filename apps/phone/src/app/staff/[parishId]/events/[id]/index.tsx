export { StaffOccurrenceScreen as default } from '../../../../../features/staff/events/staff-occurrence-screen';
