export { ReadingsScreen as default } from '../../features/readings/readings-screen';
