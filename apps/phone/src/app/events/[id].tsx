export { EventDetailScreen as default } from '../../features/event-detail/event-detail-screen';
