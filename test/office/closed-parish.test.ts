import { test } from './support/desk-test';
import { expect } from './support/office-test';

test('the desk of a closed parish says so', async ({ server, parish, openDesk }) => {
  const publisher = await server.given.publisher();
  await publisher.api.setParishClosed(parish.id, true);

  const page = await openDesk('events');

  await expect(page.getByRole('alert', { name: 'This parish is marked as closed' })).toBeVisible();
});
