export { EditEventScreen as default } from '../../../../../features/staff/events/editor/edit-event-screen';
