export { OccasionScreen as default } from '../../features/prayers/occasion-screen';
