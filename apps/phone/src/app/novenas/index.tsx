export { NovenasScreen as default } from '../../features/novenas/novenas-screen';
