import { test as officeTest } from './office-test';

/** For the pages of a parish's desk: a new parish, its admin, and a way to open a page as them. */
export const test = officeTest.extend({
  parish: async ({ given }, use) => use(await given.parish()),

  admin: async ({ given, parish }, use) =>
    use(await given.staff(parish, 'admin', { displayName: 'Ana Ruiz' })),

  openDesk: ({ signedInPage, parish, admin }, use) =>
    use((path) => signedInPage(admin, `/parishes/${parish.id}/${path}`)),
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
