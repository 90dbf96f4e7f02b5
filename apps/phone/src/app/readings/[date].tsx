export { MassReadingsScreen as default } from '../../features/event-detail/mass-readings-screen';
