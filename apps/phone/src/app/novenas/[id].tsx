export { NovenaScreen as default } from '../../features/novenas/novena-screen';
