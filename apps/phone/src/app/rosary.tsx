export { RosaryScreen as default } from '../features/guided/guided-screen';
