export { ParishDeliveryScreen as default } from '../../../features/profile/parish-delivery-screen';
