import { expect, seriousFindings, tabTo, test as base } from './support/office-test';

const sundayMass = {
  title: 'Sunday Mass',
  start: '2027-01-03T09:00',
  rrule: 'FREQ=WEEKLY;BYDAY=SU',
};

/** The calendar of a parish with a Sunday Mass, open at 10 January 2027. */
const test = base.extend({
  desk: [
    async ({ given, signedInPage }, use) => {
      const parish = await given.parish({ timezone: 'America/Detroit' });
      const staff = await given.staff(parish, 'editor');
      const event = await given.event(parish, sundayMass);
      await signedInPage(staff, `/parishes/${parish.id}/events?date=2027-01-10`);

      async function calendar(from, to = from) {
        const { occurrences } = await staff.api.listOccurrences({
          parishIds: [parish.id],
          from,
          to,
        });
        return occurrences.map(({ start, title }) => `${start.slice(5, 16)} ${title}`);
      }

      await use({ api: staff.api, parish, event, calendar });
    },
    { auto: true },
  ],
});

test.use({ timezoneId: 'America/Los_Angeles' });

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function press(control) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

async function openEditor(page, scope) {
  await press(button(page, 'Change…'));
  await press(page.getByRole('link', { name: scope }));
}

test('the keyboard moves through days and months', async ({ page }) => {
  await tabTo(page.getByRole('gridcell', { name: 'Sunday, January 10' }));

  await page.keyboard.press('PageDown');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowLeft');

  await expect(page.getByRole('gridcell', { name: 'Sunday, February 7' })).toBeFocused();
  await expect(page.getByRole('region', { name: 'Sunday, February 7' })).toContainText(
    'Sunday Mass',
  );
});

test("a series typed in another time zone is on the parish's clock", async ({ page, desk }) => {
  await press(page.getByRole('link', { name: 'New event' }));
  await tabTo(page.getByLabel('Title'));
  await page.keyboard.type('Vespers');
  await tabTo(page.getByLabel('Start time'));
  await page.keyboard.type('0530P');
  await tabTo(page.getByLabel('How often'));
  await page.keyboard.type('Weekly');

  await press(button(page, 'Save'));

  await expect.poll(() => desk.calendar('2027-03-14')).toContain('03-14T17:30 Vespers');
});

test("a new event has no end date to mistake for a series' last date", async ({ page }) => {
  await press(page.getByRole('link', { name: 'New event' }));
  await page.getByLabel('Starts on').waitFor();

  await expect(page.getByLabel('Ends on')).toBeHidden();
});

test("a new event's kind follows its title", async ({ page }) => {
  await press(page.getByRole('link', { name: 'New event' }));

  await page.getByLabel('Title').fill('Night Adoration');

  await expect(page.getByLabel('Kind')).toHaveValue('adoration');
});

test('a kind that was chosen stays, whatever the title', async ({ page }) => {
  await press(page.getByRole('link', { name: 'New event' }));
  await page.getByLabel('Title').waitFor();
  await page.getByLabel('Kind').selectOption('confession');

  await page.getByLabel('Title').fill('The Light Is On');

  await expect(page.getByLabel('Kind')).toHaveValue('confession');
});

test('a saved Mass stays a Mass when it is renamed', async ({ page }) => {
  await openEditor(page, 'All dates');

  await page.getByLabel('Title').fill('Family Liturgy');

  await expect(page.getByLabel('Kind')).toHaveValue('mass');
});

test('staff can mark as a funeral what its title does not name so', async ({ page, desk }) => {
  await press(page.getByRole('link', { name: 'New event' }));
  await page.getByLabel('Title').fill('Mass for Ann Lee');

  await page.getByLabel('Funeral, wedding or quinceañera').check();
  await press(page.getByRole('button', { name: 'Save' }));

  const sunday = { parishIds: [desk.parish.id], from: '2027-01-10', to: '2027-01-10' };
  await expect
    .poll(async () => (await desk.api.listOccurrences(sunday)).occurrences)
    .toContainEqual(expect.objectContaining({ title: 'Mass for Ann Lee', occasion: true }));
});

test('an event that runs overnight ends on the next day', async ({ page }) => {
  await press(page.getByRole('link', { name: 'New event' }));

  await page.getByLabel('Runs overnight').check();

  await expect(page.getByLabel('Ends on')).toHaveValue('2027-01-11');
});

test('the editor says in words how a series repeats', async ({ page }) => {
  await openEditor(page, 'All dates');

  await page.getByLabel('How often').selectOption('Monthly');
  await page.getByLabel('Stops').selectOption('After a number');

  await expect(page.getByText('First Sunday of every month')).toBeVisible();
});

for (const [scope, times] of [
  ['This date only', ['09:00', '11:00', '09:00']],
  ['This and following', ['09:00', '11:00', '11:00']],
  ['All dates', ['11:00', '11:00', '11:00']],
]) {
  test(`a new time can be for: ${scope}`, async ({ page, desk }) => {
    await openEditor(page, scope);

    await page.getByLabel('Start time').fill('11:00');
    await button(page, 'Save').click();

    await expect(page.getByRole('group', { name: /Sunday Mass, 11:00/ })).toBeVisible();
    expect(await desk.calendar('2027-01-03', '2027-01-17')).toEqual(
      times.map((time) => expect.stringContaining(time)),
    );
  });
}

test('work on a date that a colleague has retimed can be saved as a new event', async ({
  page,
  desk,
}) => {
  await openEditor(page, 'This date only');
  await page.getByLabel('Title').fill('Baptisms');
  await desk.api.editEvent(desk.event.id, { ...desk.event, start: '2027-01-03T08:00' });

  await button(page, 'Save').click();
  await button(page, 'Save as a new event').click();

  await expect.poll(() => desk.calendar('2027-01-10')).toContain('01-10T09:00 Baptisms');
});

test('a day of the calendar opens its sheet', async ({ page }) => {
  await press(page.getByRole('link', { name: 'Change or close this day' }));

  await expect(page.getByRole('checkbox', { name: 'Sunday Mass' })).toBeChecked();
});

test('a cancelled date offers a message that is already written', async ({ page }) => {
  await press(button(page, 'Cancel this date'));

  await press(page.getByRole('link', { name: 'Tell the parish' }));

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Cancelled: Sunday, January 10',
  );
});

test('a cancelled date is not offered for editing by itself', async ({ page }) => {
  await press(button(page, 'Cancel this date'));
  await button(page, 'Restore this date').waitFor();

  await press(button(page, 'Change…'));

  await expect(page.getByRole('dialog').getByRole('link')).toHaveText([
    'This and following',
    'All dates',
  ]);
});

test('a time with no end is shown by its start alone', async ({ page, given, desk }) => {
  const start = '2027-01-10T17:00';
  await given.event(desk.parish, { title: 'Vespers', start, end: start });

  await page.reload();

  await expect(page.getByRole('group', { name: /^Vespers, 5:00\sPM$/ })).toBeVisible();
});

test('a series is ended after a question', async ({ page, desk }) => {
  await press(button(page, 'Change…'));
  await press(button(page, 'Delete this and following'));

  await press(button(page, 'Delete'));

  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
  expect(await desk.calendar('2027-01-01', '2027-01-31')).toEqual(['01-03T09:00 Sunday Mass']);
});

test('the kind of a series is corrected in its row', async ({ page, desk }) => {
  await tabTo(page.getByLabel('Kind of Sunday Mass'));

  await page.keyboard.type('A');

  await expect
    .poll(() => desk.api.getEvent(desk.event.id))
    .toMatchObject({ category: 'adoration' });
});

test('the calendar has no serious access findings', async ({ page }) => {
  await button(page, 'Cancel this date').waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});

test('a cancelled day has no serious access findings', async ({ page }) => {
  await press(button(page, 'Cancel this date'));
  await page.getByRole('link', { name: 'Tell the parish' }).waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});

test('the editor has no serious access findings', async ({ page }) => {
  await openEditor(page, 'All dates');
  await page.getByLabel('How often').selectOption('Monthly');
  await page.getByLabel('Stops').selectOption('After a number');

  expect(await seriousFindings(page)).toEqual([]);
});
