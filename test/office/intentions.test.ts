import { turnAway } from './support/busy-server';
import { button, test as deskTest } from './support/desk-test';
import { expect } from './support/office-test';

/** Mondays, Wednesdays and Sundays at 8:00, and the grid of the week from Monday 11 January. */
const test = deskTest.extend({
  event: async ({ given, parish }, use) =>
    use(
      await given.event(parish, { start: '2027-01-11T08:00', rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,SU' }),
    ),

  book: ({ admin, event }, use) =>
    use((day, text) => admin.api.saveIntention(event.id, `2027-01-${day}T08:00`, { text })),

  openGrid: ({ openDesk, event }, use) =>
    use(() => openDesk(`intentions?date=${event.start.slice(0, 10)}`)),

  stored: ({ admin, parish }, use) =>
    use(async () => {
      const range = { parishIds: [parish.id], from: '2027-01-11', to: '2027-01-18' };
      const { occurrences } = await admin.api.listOccurrences(range);

      return occurrences.map(({ intention }) => intention ?? '');
    }),
});

const cell = (page, day) => page.getByRole('textbox', { name: `Jan ${day}, 2027` });

async function typeLine(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

function paste(field, text) {
  return field.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', pasted);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, text);
}

test('Enter saves each intention, and goes on into the next week', async ({ openGrid, stored }) => {
  const page = await openGrid();

  await cell(page, 11).focus();
  for (const name of ['Ann', 'Ben', 'Cy']) await typeLine(page, name);

  await expect(cell(page, 18)).toBeFocused();
  await expect.poll(stored).toEqual(['Ann', 'Ben', 'Cy', '']);
});

test('a pasted column fills down, and on into the next week', async ({ openGrid, stored }) => {
  const page = await openGrid();

  await paste(cell(page, 13), 'Ann\r\nBen\r\nCy\r\n');
  await button(page, 'Fill the next week').click();

  await expect.poll(stored).toEqual(['', 'Ann', 'Ben', 'Cy']);
});

test('a pasted column asks before it replaces an intention', async ({ openGrid, book }) => {
  await book(13, 'Rose');
  const page = await openGrid();

  await paste(cell(page, 11), 'Ann\nBen');

  await expect(page.getByRole('dialog', { name: 'Replace this intention?' })).toContainText('Rose');
});

test('a failed save keeps its text for another try', async ({ openGrid, stored }) => {
  const page = await openGrid();
  await turnAway(page, /\/intention$/);

  await cell(page, 11).focus();
  await typeLine(page, 'Ann');
  await page.getByText('Not saved').waitFor();
  await page.unrouteAll();
  await button(page, 'Try again').click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await stored()).toEqual(['Ann', '', '', '']);
});

test('a colleague’s intention for the same Mass is not overwritten', async ({
  openGrid,
  book,
  stored,
}) => {
  const page = await openGrid();
  await cell(page, 11).fill('Ann');
  await book(11, 'Rose');

  await page.keyboard.press('Tab');
  await page.getByText('A colleague has just written “Rose”').waitFor();
  await button(page, 'Keep both').click();

  await expect.poll(stored).toEqual(['Rose; Ann', '', '', '']);
});

test('the next free Sunday Mass is one click away', async ({ openGrid, book }) => {
  await book(17, 'Rose');
  const page = await openGrid();

  await button(page, 'Next free Sunday Mass').click();

  await expect(cell(page, 24)).toBeFocused();
});

test('a name that is found opens its week', async ({ openGrid, book }) => {
  await book(27, 'Rose Delaney');
  const page = await openGrid();

  await page.getByLabel('Find a name').fill('delaney');
  await page.getByRole('option', { name: /Rose Delaney/ }).click();

  await expect(cell(page, 27)).toBeFocused();
});

test('the sacristy’s list is printed in place of the page', async ({ openGrid, book }) => {
  await book(13, 'Rose');
  const page = await openGrid();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('cell', { name: 'Rose' })).toBeVisible();
  await expect(page.getByRole('main')).toBeHidden();
});

test('cancelling a Mass asks where its intention goes', async ({ openDesk, book, stored }) => {
  await book(13, 'Rose');
  const page = await openDesk('events?date=2027-01-13');

  await button(page, 'Cancel this date').click();
  await button(page.getByRole('dialog'), 'Move it there').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await stored()).toEqual(['', '', 'Rose', '']);
});

test('an intention that is left for later stands above the grid', async ({ openDesk, book }) => {
  await book(13, 'Rose');
  const page = await openDesk('events?date=2027-01-13');
  await button(page, 'Cancel this date').click();

  await button(page, 'Decide later').click();
  await page.getByRole('link', { name: 'Mass intentions' }).click();

  await expect(page.getByRole('region', { name: 'In need of another Mass' })).toContainText('Rose');
});
