import { pdf } from '../support/pdf';
import { send, writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

function choose(page, buffer) {
  const file = { name: 'fish-fry.pdf', mimeType: 'application/pdf', buffer };

  return page.getByLabel('File', { exact: true }).setInputFiles(file);
}

test('a PDF is sent as a flyer', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await choose(page, pdf([{ text: 'Fish fry' }, { text: 'Menu' }]));
  // A reader process has to start and load PDF.js first.
  await button(page, 'Remove the flyer').waitFor();
  await send(page);

  await button(page, 'Take the flyer down').waitFor();
  await expect(page.getByRole('link', { name: 'Flyer, page 2 of 2' })).toBeVisible();
});

test('Send waits for the flyer', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await page.route('**/flyers', () => undefined);

  await choose(page, pdf([{}]));

  await expect(button(page, 'Send')).toBeDisabled();
});

test('a PDF that needs a password is refused with the remedy', async ({ openDesk }) => {
  const page = await openDesk('messages/new');

  await choose(page, pdf([{}], { password: 'secret' }));

  await expect(page.getByText('The PDF needs a password. Save a copy without one.')).toBeVisible();
});

test('staff take a sent flyer down', async ({ given, parish, openDesk }) => {
  const flyer = [(await given.upload(parish)).id, (await given.upload(parish)).id];
  const page = await openDesk(`messages/${(await given.message(parish, { flyer })).id}`);

  await button(page, 'Take the flyer down').click();
  await button(page.getByRole('dialog'), 'Take down').click();

  await expect(page.getByAltText(/^Flyer/)).toHaveCount(0);
});
