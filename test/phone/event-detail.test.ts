import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { tap } from './support/user';

async function openFishFry() {
  const parish = await given.parish({ name: 'St. Brendan', timezone: 'America/New_York' });
  await given.event(parish, {
    title: 'Fish fry',
    category: 'event',
    start: '2027-01-08T17:00',
    end: '2027-01-08T19:30',
    location: 'Parish hall',
    notes: 'Bring a dessert.',
  });

  const device = await openApp({ device: guestsPhone({ favorites: [parish] }) });
  await tap('button', /Fish fry/);

  return device;
}

test('an event that is not a Mass opens with its time, place and notes', async () => {
  await openFishFry();

  expect(await screen.findByText('5:00 PM – 7:30 PM · EST')).toBeVisible();
  expect(screen.getByText('Parish hall')).toBeVisible();
  expect(screen.getByText('Bring a dessert.')).toBeVisible();
});

test("an all-day event reaches the device's calendar on its own days", async () => {
  const parish = await given.parish({ timezone: 'America/New_York' });
  await given.event(parish, {
    title: 'Retreat',
    category: 'event',
    allDay: true,
    start: '2027-01-09T00:00',
    end: '2027-01-11T00:00',
  });
  const device = await openApp({ device: guestsPhone({ favorites: [parish] }) });

  await tap('button', /Retreat/);
  await tap('button', 'Add to device calendar');

  expect(device.calendarEntries).toMatchObject([
    { allDay: true, start: new Date(2027, 0, 9), end: new Date(2027, 0, 10, 23, 59) },
  ]);
});

test('"Add to device calendar" hands over the event at its true time', async () => {
  const device = await openFishFry();

  await tap('button', 'Add to device calendar');

  expect(device.calendarEntries).toEqual([
    {
      title: 'Fish fry',
      start: new Date('2027-01-08T17:00-05:00'),
      end: new Date('2027-01-08T19:30-05:00'),
      timeZone: 'America/New_York',
      location: expect.stringContaining('St. Brendan'),
      notes: 'Parish hall\nBring a dessert.',
    },
  ]);
});
