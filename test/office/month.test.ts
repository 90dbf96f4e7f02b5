import { turnAway } from './support/busy-server';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('the month names a feast', async ({ openDesk }) => {
  const page = await openDesk('events?date=2027-02-10');

  await expect(page.getByRole('gridcell', { selected: true })).toContainText('Ash Wednesday');
});

for (const width of [1024, 1280, 1440]) {
  test(`a feast’s long word fits its day in a window ${width} wide`, async ({ page, openDesk }) => {
    await page.setViewportSize({ width, height: 900 });
    await openDesk('events?date=2027-02-02');

    const feast = page.getByRole('gridcell', { selected: true }).getByText(/Presentation/);

    await expect(feast).toHaveCSS('overflow-wrap', 'normal');
    expect(await feast.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
}

test('a full day shows its single event', async ({ openDesk, admin, parish, given }) => {
  await admin.api.importSchedule(parish.id, 'Sun 7am, 9am, 11am');
  await given.event(parish, { title: 'Picnic', category: 'event', start: '2027-01-10T13:00' });

  const page = await openDesk('events?date=2027-01-10');

  await expect(page.getByRole('gridcell', { selected: true })).toContainText('Picnic');
});

test('a month that could not load is not drawn as empty', async ({ page, openDesk }) => {
  await turnAway(page, /v1\/events\?/);

  await openDesk('events');

  await button(page, 'Try again').waitFor();
  await expect(page.getByRole('grid')).toBeHidden();
});
