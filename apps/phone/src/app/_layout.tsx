export { CrashScreen as ErrorBoundary } from '../navigation/crash-screen';
export {
  RootLayout as default,
  rootSettings as unstable_settings,
} from '../navigation/root-layout';
