export { ParishFinderScreen as default } from '../features/parish-finder/parish-finder-screen';
