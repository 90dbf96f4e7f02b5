import type { RouteObject } from 'react-router';
import { ActivityPage } from './features/activity/activity-page';
import { BulletinsPage } from './features/bulletins/bulletins-page';
import { BulletinEditorPage } from './features/bulletins/editor-page';
import { PicturesPage } from './features/bulletins/pictures-page';
import { ChecklistPage } from './features/checklist/checklist-page';
import { ChecksPage } from './features/checks/checks-page';
import { ContactsPage } from './features/contacts/contacts-page';
import { GroupContactsPage } from './features/contacts/group-contacts-page';
import { ImportContactsPage } from './features/contacts/import-contacts-page';
import { DetailsPage } from './features/details/details-page';
import { EditEventPage, NewEventPage } from './features/events/editor/editor-pages';
import { EventsPage } from './features/events/events-page';
import { CalendarImportPage } from './features/events/import/import-page';
import { SheetPage } from './features/events/special-days/sheet-page';
import { SpecialDaysPage } from './features/events/special-days/special-days-page';
import { ExportPage } from './features/export/export-page';
import { GroupPage } from './features/groups/group-page';
import { GroupsPage } from './features/groups/groups-page';
import { IntentionsPage } from './features/intentions/intentions-page';
import { InvitePage } from './features/invite/invite-page';
import { ComposerPage } from './features/messages/composer-page';
import { DraftPage } from './features/messages/draft-page';
import { MessagesPage } from './features/messages/messages-page';
import { SentMessagePage } from './features/messages/sent-message-page';
import { LinkPage } from './features/sign-in/link-page';
import { StaffPage } from './features/staff/staff-page';
import { TimesPage } from './features/times/times-page';
import { ParishArea, PublisherArea, StaffArea, AdminArea, FirstPage } from './shell/areas';
import { SignedIn } from './shell/signed-in';
import { CrashPage, NotFoundPage } from './ui/error-pages';
import { Loading } from './ui/loading';

/** Under /office/parishes/:parishId, for its groups' leaders as well as its staff. */
const leaderRoutes: RouteObject[] = [
  { index: true, Component: FirstPage },
  { path: 'messages', Component: MessagesPage },
  { path: 'messages/new', Component: ComposerPage },
  { path: 'messages/drafts/:draftId', Component: DraftPage },
  { path: 'messages/:messageId', Component: SentMessagePage },
  { path: 'groups', Component: GroupsPage },
  { path: 'groups/:groupId', Component: GroupPage },
];

/** Under /office/parishes/:parishId, for all of its staff. */
const staffRoutes: RouteObject[] = [
  { path: 'bulletins', Component: BulletinsPage },
  { path: 'bulletins/pictures', Component: PicturesPage },
  { path: 'bulletins/:bulletinId', Component: BulletinEditorPage },
  { path: 'intentions', Component: IntentionsPage },
  { path: 'times', Component: TimesPage },
  { path: 'events', Component: EventsPage },
  { path: 'events/new', Component: NewEventPage },
  { path: 'events/import', Component: CalendarImportPage },
  { path: 'events/:eventId', Component: EditEventPage },
  { path: 'days', Component: SpecialDaysPage },
  { path: 'days/:date', Component: SheetPage },
  { path: 'checks', Component: ChecksPage },
  { path: 'invite', Component: InvitePage },
];

/** Under /office/parishes/:parishId, for its admins. */
const adminRoutes: RouteObject[] = [
  { path: 'start', Component: ChecklistPage },
  { path: 'contacts', Component: ContactsPage },
  { path: 'contacts/import', Component: ImportContactsPage },
  { path: 'groups/:groupId/contacts', Component: GroupContactsPage },
  { path: 'details', Component: DetailsPage },
  { path: 'staff', Component: StaffPage },
  { path: 'activity', Component: ActivityPage },
  { path: 'export', Component: ExportPage },
];

/** Under /office/publisher. Its pages hold the liturgical calendar, which a parish need not fetch. */
const publisherRoutes: RouteObject[] = [
  { index: true, Component: FirstPage },
  {
    path: '*',
    lazy: { Component: async () => (await import('./features/publisher/routes')).PublisherPages },
    HydrateFallback: Loading,
  },
];

export const routes: RouteObject[] = [
  { path: 'sign-in/link', Component: LinkPage, ErrorBoundary: CrashPage },
  {
    Component: SignedIn,
    ErrorBoundary: CrashPage,
    children: [
      { index: true, Component: FirstPage },
      {
        path: 'parishes/:parishId',
        Component: ParishArea,
        children: [
          ...leaderRoutes,
          { Component: StaffArea, children: staffRoutes },
          { Component: AdminArea, children: adminRoutes },
        ],
      },
      { path: 'publisher', Component: PublisherArea, children: publisherRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
