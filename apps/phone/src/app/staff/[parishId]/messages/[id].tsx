export { SentMessageScreen as default } from '../../../../features/staff/messages/sent-message-screen';
