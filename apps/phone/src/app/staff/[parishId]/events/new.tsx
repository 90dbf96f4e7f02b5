export { NewEventScreen as default } from '../../../../features/staff/events/editor/new-event-screen';
