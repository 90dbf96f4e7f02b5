export { SmsOfferScreen as default } from '../features/channels/sms-offer-screen';
