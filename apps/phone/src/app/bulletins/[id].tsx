export { BulletinReaderScreen as default } from '../../features/bulletins/bulletin-reader-screen';
