import { datesBetween } from '@parish/liturgy/dates';
import { press, typeInto } from '../support/by-keyboard';
import { expect, test } from '../support/office-test';

test('the planner warns when 13 days are ready', async ({ given, page, signedInPage }) => {
  for (const date of datesBetween('2027-03-03', '2027-03-15')) await given.devotional(date);
  await page.clock.setFixedTime('2027-03-03T12:00');

  await signedInPage(await given.publisher(), '/publisher');

  await expect(page.getByRole('alert')).toContainText('They run out after Monday, March 15');
});

test('the planner is content with 14 days', async ({ given, page, signedInPage }) => {
  for (const date of datesBetween('2027-06-01', '2027-06-14')) await given.devotional(date);
  await page.clock.setFixedTime('2027-06-01T12:00');

  await signedInPage(await given.publisher(), '/publisher');

  await expect(page.getByText('The next 14 days are ready')).toBeVisible();
});

test("a new devotional starts from the day's celebration and scripture", async ({
  given,
  signedInPage,
}) => {
  const page = await signedInPage(await given.publisher(), '/publisher/devotionals/2027-08-06');

  await expect(page.getByLabel('Theme')).toHaveValue(/Transfiguration/);
  await expect(page.getByLabel('Citation')).toHaveValue(/\d+:\d+/);
});

test('the publisher writes a devotional by keyboard', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/devotionals?month=2027-09');
  const day = page.getByRole('link', { name: 'September 1,' });

  await press(day);
  await typeInto(page, 'Theme', 'Begin Again');
  await typeInto(page, 'Scripture', 'He laid his hands on every one of them.');
  await typeInto(page, 'Reflection', 'Nobody was part of a crowd to him.');
  await press(page.getByRole('button', { name: 'Save devotional' }));

  await expect(day).toContainText('Begin Again');
});

test('a devotional is saved in Spanish too', async ({ given, signedInPage }) => {
  await given.devotional('2027-11-02');
  const page = await signedInPage(await given.publisher(), '/publisher/devotionals/2027-11-02');

  await press(page.getByRole('checkbox', { name: 'Also in Spanish' }), 'Space');
  await typeInto(page, 'Scripture in Spanish', 'Yo soy la resurrección.');
  await typeInto(page, 'Reflection in Spanish', 'Recuerde hoy a los suyos.');
  await press(page.getByRole('button', { name: 'Save devotional' }));
  await page.getByRole('link', { name: 'November 2,' }).click();

  await expect(page.getByLabel('Reflection in Spanish')).toHaveValue('Recuerde hoy a los suyos.');
});

test('the second of two writers is told, and keeps their words', async ({
  given,
  signedInPage,
}) => {
  const page = await signedInPage(await given.publisher(), '/publisher/devotionals/2027-10-05');
  await page.getByLabel('Scripture').fill('One thing is needed.');
  await page.getByLabel('Reflection').fill('Sit down for a minute.');
  await given.devotional('2027-10-05');

  await page.getByRole('button', { name: 'Save devotional' }).click();

  await expect(page.getByRole('alert')).toContainText('Someone else has just changed');
  await expect(page.getByLabel('Reflection')).toHaveValue('Sit down for a minute.');
});
