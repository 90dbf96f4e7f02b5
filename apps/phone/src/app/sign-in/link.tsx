export { SignInLinkScreen as default } from '../../features/sign-in/sign-in-link-screen';
