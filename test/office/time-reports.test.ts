import { press } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

test("the desk's first page leads to a waiting report", async ({ given, parish, openDesk }) => {
  await given.timeReport(parish, 'The doors were locked at 7:00.');
  const page = await openDesk('');
  await page.getByText('Wrong or missing times were reported.').waitFor();

  await page.getByRole('link', { name: 'Check now' }).click();

  await expect(page.getByText('The doors were locked at 7:00.')).toBeVisible();
});

test('marking one of two reports done leaves the other', async ({ given, parish, openDesk }) => {
  await given.timeReport(parish, 'Locked on Monday');
  await given.timeReport(parish, 'Locked on Tuesday');
  const page = await openDesk('checks');

  await press(button(page, 'Done').first());

  await expect(page.getByText('Locked on')).toHaveCount(1);
});

test('axe finds nothing serious in the reports', async ({ given, parish, openDesk }) => {
  await given.timeReport(parish);
  await given.timeReport(parish, 'Confessions are missing.');

  const page = await openDesk('checks');
  await button(page, 'Mark all done').waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});
