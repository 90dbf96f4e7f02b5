export { EventDetailScreen as default } from '../../features/events/event-detail-screen';
