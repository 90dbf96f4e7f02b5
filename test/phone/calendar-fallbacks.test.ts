import { failingCalendarSource } from '@parish/stand-ins/device/failing-calendar-source';
import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { tap } from './support/user';

test('when the phone’s calendar fails, the header comes from the server’s copy', async () => {
  const device = guestsPhone({ calendarSource: failingCalendarSource });

  await openApp({ device, at: '/readings/2027-02-10' });

  expect(await screen.findByRole('img', { name: 'Violet' })).toBeVisible();
  expect(screen.getByText(/Lent · Violet/)).toBeVisible();
});

test('when both calendars fail, the readings still show under a plain header', async () => {
  const device = guestsPhone({ calendarSource: failingCalendarSource });
  device.loseRequestsTo('/v1/calendar/');

  await openApp({ device, at: '/readings/2027-02-10' });

  expect(await screen.findByText('Joel 2:12-18')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Ash Wednesday' })).toBeVisible();
  expect(screen.queryByRole('img', { name: 'Violet' })).toBeNull();
});

test('when the phone’s calendar fails, the month takes its colours from the server', async () => {
  const device = guestsPhone({ calendarSource: failingCalendarSource });

  await openApp({ device, at: '/liturgical-calendar' });

  expect(await screen.findByLabelText(/^Thursday, January 21, .*Red$/)).toBeVisible();
});

test('when both calendars fail, a day of the month still opens its readings', async () => {
  const device = guestsPhone({ calendarSource: failingCalendarSource });
  device.loseRequestsTo('/v1/calendar/');
  await openApp({ device, at: '/liturgical-calendar' });

  await tap('button', 'Sunday, January 10');

  expect(await screen.findByText('Mark 1:7-11')).toBeVisible();
});
