import { useRoutes, type RouteObject } from 'react-router';
import { NotFoundPage } from '../../ui/error-pages';
import { ArtworkPage, NewArtworkPage } from './art/artwork-page';
import { LibraryPage } from './art/library-page';
import { DevotionalPage } from './devotionals/devotional-page';
import { ImportDevotionalsPage } from './devotionals/import-devotionals-page';
import { PlannerPage } from './devotionals/planner-page';
import { DuplicatesPage } from './duplicates/duplicates-page';
import { CoveragePage } from './lectionary/coverage-page';
import { ImportTextPage } from './lectionary/import-text-page';
import { LectionaryDayPage } from './lectionary/lectionary-day-page';
import { ImportDirectoryPage } from './parishes/import-directory-page';
import { ImportTimesPage } from './parishes/import-times-page';
import { NewParishPage } from './parishes/new-parish-page';
import { ParishPage } from './parishes/parish-page';
import { ParishTimesPage } from './parishes/parish-times-page';
import { ParishesPage } from './parishes/parishes-page';
import { PrayerPage } from './prayers/prayer-page';
import { PrayersPage } from './prayers/prayers-page';
import { ClaimsPage } from './queues/claims-page';
import { InvitationsPage } from './queues/invitations-page';
import { OutgoingPage } from './queues/outgoing-page';
import { ReportsPage } from './queues/reports-page';
import { SaintPage } from './saints/saint-page';
import { SaintsPage } from './saints/saints-page';

const routes: RouteObject[] = [
  { path: 'devotionals', Component: PlannerPage },
  { path: 'devotionals/import', Component: ImportDevotionalsPage },
  { path: 'devotionals/:date', Component: DevotionalPage },
  { path: 'saints', Component: SaintsPage },
  { path: 'saints/:saintId', Component: SaintPage },
  { path: 'prayers', Component: PrayersPage },
  { path: 'prayers/new', element: <PrayerPage language="en" /> },
  { path: 'prayers/:prayerId/en', element: <PrayerPage language="en" /> },
  { path: 'prayers/:prayerId/es', element: <PrayerPage language="es" /> },
  { path: 'art', Component: LibraryPage },
  { path: 'art/paintings/new', element: <NewArtworkPage kind="art" /> },
  { path: 'art/paintings/:artworkId', Component: ArtworkPage },
  { path: 'art/photos/new', element: <NewArtworkPage kind="photo" /> },
  { path: 'art/photos/:artworkId', Component: ArtworkPage },
  { path: 'lectionary', Component: CoveragePage },
  { path: 'lectionary/import', Component: ImportTextPage },
  { path: 'lectionary/:date', Component: LectionaryDayPage },
  { path: 'parishes', Component: ParishesPage },
  { path: 'parishes/import', Component: ImportDirectoryPage },
  { path: 'parishes/import-times', Component: ImportTimesPage },
  { path: 'parishes/new', Component: NewParishPage },
  { path: 'parishes/:id', Component: ParishPage },
  { path: 'parishes/:id/times', Component: ParishTimesPage },
  { path: 'claims', Component: ClaimsPage },
  { path: 'reports', Component: ReportsPage },
  { path: 'invitations', Component: InvitationsPage },
  { path: 'sending', Component: OutgoingPage },
  { path: 'duplicates', Component: DuplicatesPage },
  { path: '*', Component: NotFoundPage },
];

export function PublisherPages() {
  return useRoutes(routes);
}
