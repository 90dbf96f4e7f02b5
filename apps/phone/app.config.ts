import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const httpsAddress = z.url({ protocol: /^https$/ }).safeParse(process.env.EXPO_PUBLIC_API_URL);
const isRelease = process.env.NODE_ENV === 'production';

if (isRelease && !httpsAddress.success) {
  throw new Error(
    'A release needs EXPO_PUBLIC_API_URL set to the HTTPS address of the server, such as https://api.example.org',
  );
}

const applicationId = 'org.parishcommunity.app';

// Links to the server open in the app. Phones allow that over HTTPS only.
const linkHosts = httpsAddress.success ? [new URL(httpsAddress.data).hostname] : [];
// iOS reads its list of paths from the server.
const linkPaths = [
  { path: '/sign-in/link' },
  { pathPrefix: '/messages/' },
  { pathPrefix: '/parishes/' },
  { pathPrefix: '/bulletins/' },
];

const literata = '@expo-google-fonts/literata';
const literataFaces = [
  { path: `${literata}/400Regular/Literata_400Regular.ttf`, weight: 400 },
  {
    path: `${literata}/400Regular_Italic/Literata_400Regular_Italic.ttf`,
    weight: 400,
    style: 'italic',
  },
  { path: `${literata}/600SemiBold/Literata_600SemiBold.ttf`, weight: 600 },
];

const config: ExpoConfig = {
  name: 'Parish Community',
  slug: 'parish-community',
  scheme: 'parishcommunity',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { typedRoutes: true },
  locales: {
    es: {
      ios: {
        NSCalendarsUsageDescription:
          'Su calendario se usa para agregar los eventos parroquiales que usted elija.',
        NSCameraUsageDescription:
          'La cámara solo se usa si usted toma una foto para el boletín de su parroquia.',
        NSContactsUsageDescription:
          'Solo se usan si invita a alguien a un evento que agregue a su calendario.',
        NSLocationWhenInUseUsageDescription:
          'Su ubicación se usa para mostrarle las parroquias cercanas.',
        NSPhotoLibraryUsageDescription:
          'Las fotos que elija se agregan al boletín de su parroquia.',
      },
    },
  },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Before iOS 17 the system's "new event" sheet runs inside the app and may ask for contacts.
      NSContactsUsageDescription:
        'Used only if you invite someone to an event that you add to your calendar.',
    },
  },
  android: {
    package: applicationId,
    // Android gives no push token without the Firebase project's file.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((path) => ({ scheme: 'https', host, ...path })),
    })),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6E1B19' },
    permissions: [
      // Without it, Android 12 and later may hold a reminder back until its Mass has begun.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // For the beads of the Rosary. It shows no prompt.
      'android.permission.VIBRATE',
    ],
    // Expo's template and plugins add these. The "new event" sheet needs no permission.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        // The grounds are the theme's paper, so that the first screen appears without a flash.
        image: './assets/splash-icon.png',
        backgroundColor: '#F6F0E3',
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#16130F' },
        imageWidth: 280,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        // Neither is shown, but the App Store refuses a build without them: the picker links both APIs.
        photosPermission: 'The photos that you choose are added to your parish’s bulletin.',
        cameraPermission: 'The camera is used only if you take a photo for your parish’s bulletin.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        // Android draws only an icon's outline, which for the app's own is a blank shape.
        icon: './assets/notification-icon.png',
        color: '#6E1B19',
        defaultChannel: 'messages',
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: literataFaces.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Literata', fontDefinitions: literataFaces }] },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to list the parishes near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Your calendar is used to add the parish events that you choose.',
        // Together these leave out the two kinds of access of iOS 17, whose sheet needs neither.
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
  ],
};

export default config;
