export { ParishDetailScreen as default } from '../../../features/parishes/parish-detail-screen';
