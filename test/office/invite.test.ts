import { button, test } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

test('a changed address is on the poster', async ({ openDesk }) => {
  const page = await openDesk('invite');

  await button(page, 'Change the address').click();
  await page.getByLabel('Short name').fill('The Navigator');
  await button(page, 'Save').click();

  await expect(page.getByRole('img', { name: 'The poster' })).toContainText('/thenavigator');
});

test('the pew cards print alone, on one sheet of US Letter', async ({ openDesk }) => {
  const page = await openDesk('invite');
  await button(page, 'Print pew cards').click();

  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/MediaBox \[.*?]/g)).toEqual(['MediaBox [0 0 612 792]']);
});

test('the code for the website shows the times there', async ({ given, parish, openDesk }) => {
  await given.event(parish, { title: 'Family Mass' });
  const page = await openDesk('invite');
  const snippet = await page.getByText('<iframe').innerText();

  const website = await page.context().newPage();
  await website.setContent(snippet);

  await expect(website.frameLocator('iframe').getByText('Family Mass')).toBeVisible();
});

test('axe finds nothing serious on the join page', async ({ openDesk }) => {
  const page = await openDesk('invite');
  await page.goto(
    await page.getByRole('group', { name: 'Join page' }).getByRole('link').innerText(),
  );

  await button(page, 'Send me a code').click();
  await page.getByText('Enter your name.').waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});
