export { ConfessionScreen as default } from '../../features/confession/confession-screen';
