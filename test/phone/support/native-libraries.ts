// The test set-ups that these libraries ship. Nothing of ours is mocked.
import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Babel writes this into the code that it compiles, and jest.config.js has it skip the router.
process.env.EXPO_OS = Platform.OS;
