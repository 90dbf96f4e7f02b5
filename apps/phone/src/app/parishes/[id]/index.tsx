export { ParishDetailScreen as default } from '../../../features/parish-detail/parish-detail-screen';
