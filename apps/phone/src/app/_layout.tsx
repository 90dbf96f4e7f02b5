export {
  RootLayout as default,
  rootSettings as unstable_settings,
} from '../navigation/root-layout';
