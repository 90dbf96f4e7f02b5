export { ParishFinderScreen as default } from '../features/parishes/parish-finder-screen';
