import { Linking, Platform } from 'react-native';
import type { Links } from '../device';

const directionsTo =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

export const links: Links = {
  open: (url) => Linking.openURL(url),
  openDirections: (address) => Linking.openURL(directionsTo + encodeURIComponent(address)),
  openSettings: () => Linking.openSettings(),
};
