export { DraftScreen as default } from '../../../../../features/staff/messages/draft-screen';
