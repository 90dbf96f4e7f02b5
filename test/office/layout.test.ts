import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

const narrow = { width: 320, height: 568 };

const widthOf = (page) => page.evaluate(() => document.documentElement.scrollWidth);

test('a field grows to show all its text', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  const field = page.getByLabel('Message', { exact: true });

  await field.fill('A line\n'.repeat(20));

  expect(await field.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
});

test('a long web address in a field does not widen the page', async ({
  given,
  parish,
  openDesk,
}) => {
  const rows = [{ label: 'Sign up', value: `https://example.org/${'a'.repeat(200)}` }];
  const { id } = await given.draftBulletin(parish, { blocks: [{ type: 'schedule', rows }] });

  const page = await openDesk(`bulletins/${id}`);
  await page.getByLabel('Row 1: details').waitFor();

  expect(await widthOf(page)).toBe(page.viewportSize().width);
});

test('the planner does not widen a narrow window', async ({ page, given, signedInPage }) => {
  await page.setViewportSize(narrow);

  await signedInPage(await given.publisher(), '/publisher/devotionals');
  await page.getByRole('table').waitFor();

  expect(await widthOf(page)).toBe(narrow.width);
});

test('in a narrow window the navigation opens from a menu', async ({ page, openDesk }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openDesk('groups');

  await button(page, 'Menu').click();
  await page.getByRole('link', { name: 'Staff' }).click();

  await expect(button(page, 'Remove')).toBeInViewport({ ratio: 1 });
});
