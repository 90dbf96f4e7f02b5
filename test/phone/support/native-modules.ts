// The Swift and Kotlin halves of the libraries, under the names in their source. Their JavaScript
// halves run for real. A test imports this file before any adapter.
import { NativeModules, Platform } from 'react-native';

const expoCore = jest.requireMock('expo-modules-core');

const asyncFunction = (result?: unknown) => jest.fn(async () => result);

/** A test sends one of the module's events with its `emit`. */
const expoModule = (members) => Object.assign(new expoCore.NativeModule(), members);

export const expoModules = {
  Burnt: expoModule({ toastAsync: asyncFunction() }),
  ExpoApplication: expoModule({ applicationId: 'org.parishcommunity.app' }),
  ExpoBackgroundTask: expoModule({
    getStatusAsync: asyncFunction(2),
    registerTaskAsync: asyncFunction(),
    unregisterTaskAsync: asyncFunction(),
  }),
  ExpoCalendar: expoModule({
    createEventInCalendarAsync: asyncFunction(),
    requestCalendarPermissionsAsync: asyncFunction(),
  }),
  ExpoHaptics: expoModule({ impactAsync: asyncFunction(), notificationAsync: asyncFunction() }),
  ExpoImageManipulator: expoModule({ manipulate: jest.fn() }),
  ExpoKeepAwake: expoModule({ activate: asyncFunction(), deactivate: asyncFunction() }),
  ExpoLocation: expoModule({
    requestForegroundPermissionsAsync: asyncFunction({ granted: true }),
    getLastKnownPositionAsync: asyncFunction(null),
    getCurrentPositionAsync: asyncFunction(),
  }),
  ExponentConstants: { manifest: { extra: { eas: { projectId: 'project' } } } },
  ExponentImagePicker: expoModule({
    launchImageLibraryAsync: asyncFunction({ canceled: true, assets: null }),
  }),
  ExpoNetwork: expoModule({ getNetworkStateAsync: asyncFunction({ isConnected: true }) }),
  ExpoNotificationChannelGroupManager: expoModule({}),
  ExpoNotificationChannelManager: expoModule({ setNotificationChannelAsync: asyncFunction() }),
  ExpoNotificationPermissionsModule: expoModule({
    getPermissionsAsync: asyncFunction(),
    getExactAlarmPermissionsAsync: asyncFunction({ granted: false }),
  }),
  ExpoNotificationScheduler: expoModule({
    scheduleNotificationAsync: asyncFunction(),
    getAllScheduledNotificationsAsync: asyncFunction(),
  }),
  ExpoNotificationsEmitter: expoModule({
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  }),
  ExpoNotificationsHandlerModule: expoModule({ handleNotificationAsync: asyncFunction() }),
  ExpoPushTokenManager: expoModule({ getDevicePushTokenAsync: asyncFunction('device-token') }),
  ExpoSecureStore: expoModule({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeySync: jest.fn(() => null),
    setValueWithKeySync: jest.fn(),
  }),
  ExpoSpeech: expoModule({
    maxSpeechInputLength: Platform.select({ android: 4_000 }),
    speak: asyncFunction(),
    stop: asyncFunction(),
  }),
  ExpoTaskManager: expoModule({
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: asyncFunction(false),
    notifyTaskFinishedAsync: asyncFunction(),
  }),
  // The preset has these two, though the app does not.
  ExpoGo: null,
  ExpoUpdates: null,
  NotificationsServerRegistrationModule: expoModule({
    getInstallationIdAsync: asyncFunction('installation'),
    getRegistrationInfoAsync: asyncFunction(null),
    setRegistrationInfoAsync: asyncFunction(),
  }),
};

// The preset makes a new mock for each caller, so a test could not reach the library's copy.
for (const loader of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadFromPreset = expoCore[loader];
  expoCore[loader] = (name) => (name in expoModules ? expoModules[name] : loadFromPreset(name));
}

const androidDialog = () => ({ open: asyncFunction(), dismiss: asyncFunction() });

export const turboModules = {
  RNCDatePicker: androidDialog(),
  RNCTimePicker: androidDialog(),
  RNCMaterialDatePicker: androidDialog(),
  RNCMaterialTimePicker: androidDialog(),
  RNShare: { getConstants: () => ({}), open: asyncFunction() },
  ToastAndroid: { getConstants: () => ({}), showWithGravityAndOffset: jest.fn() },
};
Object.assign(NativeModules, turboModules);

// MMKV's bridge to C++. Under Jest, MMKV keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useRealTimers();
});
