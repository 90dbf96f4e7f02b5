export { ChapletScreen as default } from '../features/guided/guided-screen';
