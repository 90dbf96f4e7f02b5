export { StationsScreen as default } from '../features/guided/guided-screen';
