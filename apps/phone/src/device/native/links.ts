import { appleCalendarLink, googleCalendarLink } from '@parish/contract';
import { Linking, Platform } from 'react-native';
import type { Links } from '../device';

const directionsTo =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

const subscriptionLink = Platform.OS === 'ios' ? appleCalendarLink : googleCalendarLink;

export const links: Links = {
  open: (url) => Linking.openURL(url),
  openDirections: (address) => Linking.openURL(directionsTo + encodeURIComponent(address)),
  subscribeToCalendar: (feedUrl) => Linking.openURL(subscriptionLink(feedUrl)),
  openSettings: () => Linking.openSettings(),
};
