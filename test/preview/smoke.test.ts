import { expect, test } from '@playwright/test';

test('under `npm run dev`, a guest stars a sample parish and sees its next Mass', async ({
  page,
}) => {
  // Playwright has waited for the server, but Metro may still be starting.
  await expect(() => page.goto('/')).toPass();

  await page.getByRole('button', { name: 'Continue as a guest' }).click();
  await page.getByRole('searchbox').fill('Spr');
  await page.getByRole('button', { name: 'Favorite St. Mary of the Prairie' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Next Mass' })).toBeVisible();
});
