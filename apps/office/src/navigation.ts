import type { WaitingCounts } from '@parish/contract/office';
import type { IconType } from 'react-icons';
import * as icons from 'react-icons/io5';

export interface NavigationItem {
  label: string;
  /** Relative to the desk. */
  path: string;
  icon: IconType;
  /** The publisher's queue whose count is shown beside the label. */
  queue?: keyof WaitingCounts;
}

// A desk opens on the first page of its list.

/** First in an admin's navigation until the checklist is finished or dismissed. */
export const checklistItem: NavigationItem = {
  label: 'Getting started',
  path: 'start',
  icon: icons.IoFlagOutline,
};

export const leaderNavigation: NavigationItem[] = [
  { label: 'Messages', path: 'messages', icon: icons.IoMailOutline },
  { label: 'Groups', path: 'groups', icon: icons.IoPeopleOutline },
];

export const staffNavigation: NavigationItem[] = [
  { label: 'Bulletins', path: 'bulletins', icon: icons.IoNewspaperOutline },
  { label: 'Mass intentions', path: 'intentions', icon: icons.IoFlameOutline },
  { label: 'Regular times', path: 'times', icon: icons.IoRepeatOutline },
  { label: 'Special days', path: 'days', icon: icons.IoStarOutline },
  { label: 'Events', path: 'events', icon: icons.IoCalendarOutline },
  { label: 'Schedule checks', path: 'checks', icon: icons.IoCheckmarkCircleOutline },
  ...leaderNavigation,
  { label: 'Pew card and website', path: 'invite', icon: icons.IoQrCodeOutline },
];

export const adminNavigation: NavigationItem[] = [
  { label: 'People', path: 'contacts', icon: icons.IoAtOutline },
  { label: 'Parish details', path: 'details', icon: icons.IoHomeOutline },
  { label: 'Staff', path: 'staff', icon: icons.IoKeyOutline },
  { label: 'Activity', path: 'activity', icon: icons.IoTimeOutline },
  { label: 'Export', path: 'export', icon: icons.IoDownloadOutline },
];

export const publisherNavigation: NavigationItem[] = [
  { label: 'Devotionals', path: 'devotionals', icon: icons.IoSunnyOutline },
  { label: 'Saints and feasts', path: 'saints', icon: icons.IoStarOutline },
  { label: 'Prayers', path: 'prayers', icon: icons.IoFlameOutline },
  { label: 'Art and photos', path: 'art', icon: icons.IoImagesOutline },
  { label: 'Lectionary text', path: 'lectionary', icon: icons.IoBookOutline },
  { label: 'Parishes', path: 'parishes', icon: icons.IoLocationOutline },
  { label: 'Duplicates', path: 'duplicates', icon: icons.IoCopyOutline },
  { label: 'Claims', path: 'claims', icon: icons.IoKeyOutline, queue: 'claims' },
  { label: 'Reported times', path: 'reports', icon: icons.IoAlertCircleOutline, queue: 'reports' },
  { label: 'Invitations', path: 'invitations', icon: icons.IoMailOutline },
  { label: 'Sending', path: 'sending', icon: icons.IoPaperPlaneOutline },
];
