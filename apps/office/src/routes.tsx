import type { RouteObject } from 'react-router';
import { LinkPage } from './features/sign-in/link-page';
import { ParishArea, PublisherArea, AdminArea, FirstPage } from './shell/areas';
import { FaultPage, NotFoundPage } from './shell/dead-ends';
import { SignedIn } from './shell/signed-in';

/** Under /office/parishes/:parishId, for all of its staff. */
const staffRoutes: RouteObject[] = [{ index: true, Component: FirstPage }];

/** Under /office/parishes/:parishId, for its admins. */
const adminRoutes: RouteObject[] = [];

/** Under /office/publisher. */
const publisherRoutes: RouteObject[] = [{ index: true, Component: FirstPage }];

export const routes: RouteObject[] = [
  { path: 'sign-in/link', Component: LinkPage, ErrorBoundary: FaultPage },
  {
    Component: SignedIn,
    ErrorBoundary: FaultPage,
    children: [
      { index: true, Component: FirstPage },
      {
        path: 'parishes/:parishId',
        Component: ParishArea,
        children: [...staffRoutes, { Component: AdminArea, children: adminRoutes }],
      },
      { path: 'publisher', Component: PublisherArea, children: publisherRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
