import type { IconType } from 'react-icons';
import * as icons from 'react-icons/io5';

export interface NavigationItem {
  label: string;
  /** Relative to the desk. */
  path: string;
  icon: IconType;
}

// A desk opens on the first page of its list.

export const staffNavigation: NavigationItem[] = [
  { label: 'Messages', path: 'messages', icon: icons.IoMailOutline },
  { label: 'Groups', path: 'groups', icon: icons.IoPeopleOutline },
];

export const adminNavigation: NavigationItem[] = [
  { label: 'Parish details', path: 'details', icon: icons.IoHomeOutline },
  { label: 'Staff', path: 'staff', icon: icons.IoKeyOutline },
  { label: 'Activity', path: 'activity', icon: icons.IoTimeOutline },
  { label: 'Export', path: 'export', icon: icons.IoDownloadOutline },
];

export const publisherNavigation: NavigationItem[] = [];
