import type { Destination } from './features/bulletins/import/read-bulletin';
import type { IssuingParish } from './features/bulletins/pieces/masthead';
import type { ReportProgress } from './files/incoming-file';

/**
 * What a reader process can run. A reader takes a file's bytes and plain data, and returns plain
 * data. It has no `Context`. Each is loaded when it is first needed, so that a process starts soon.
 */
export const readers = {
  bulletin: async (reportProgress: ReportProgress) => {
    const { readBulletin } = await import('./features/bulletins/import/read-bulletin');

    return (bytes: Buffer, parish: IssuingParish, destination: Destination) =>
      readBulletin(bytes, parish, destination, reportProgress);
  },
  bulletinPreview: async () =>
    (await import('./features/bulletins/import/read-bulletin')).readBulletinPreview,
  calendar: async () =>
    (await import('./features/schedule/calendar-import/calendar-file')).readCalendarFile,
  contacts: async () =>
    (await import('./features/people/contact-import/read-contacts')).readContacts,
  devotionals: async () =>
    (await import('./features/library/devotionals/import/devotional-file')).readDevotionalFile,
  directory: async () =>
    (await import('./features/directory/import/directory-file')).readDirectoryFile,
  flyer: async () => (await import('./features/messaging/flyers/read-flyer')).readFlyer,
  licensedText: async () =>
    (await import('./features/library/readings/licensed-text-file')).readLicensedText,
  picture: async () => (await import('./features/library/images/prepare-image')).prepareImage,
  schedule: async () =>
    (await import('./features/schedule/regular-times/schedule-file')).readScheduleFile,
  times: async () => (await import('./features/directory/import/times/times-file')).readTimesFile,
};
