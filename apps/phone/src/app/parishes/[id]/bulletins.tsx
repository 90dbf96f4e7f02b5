export { BulletinListScreen as default } from '../../../features/bulletins/bulletin-list-screen';
