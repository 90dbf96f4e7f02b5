export { ComposerScreen as default } from '../../../../features/staff/messages/composer-screen';
