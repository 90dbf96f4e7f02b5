export { SwitchParishScreen as default } from '../features/favorites/switch-parish-screen';
