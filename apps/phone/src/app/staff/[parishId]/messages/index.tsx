export { SentMessagesScreen as default } from '../../../../features/staff/messages/sent-messages-screen';
