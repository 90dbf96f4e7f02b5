export { AskToJoinScreen as default } from '../../../features/groups/ask-to-join-screen';
