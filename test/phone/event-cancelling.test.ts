import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { answerAlert } from './support/account';
import { openApp, restartApp } from './support/open-app';
import { signedInPhone } from './support/phone';
import { given } from './support/server';
import {
  openStaffEvents,
  parishWithFridayMass,
  publicOccurrences,
  publicStarts,
} from './support/staff-events';
import { tap, typeInto } from './support/user';

test('a date that staff cancel is cancelled on Home at once', async () => {
  const { parish } = await parishWithFridayMass({ rrule: 'FREQ=YEARLY' });
  await openApp({
    device: await signedInPhone(await given.staff(parish), { favorites: [parish] }),
  });
  await screen.findByText('Evening Mass');
  await tap('button', 'Staff Console');
  await tap('button', /Mass times and events/);
  await tap('button', /Evening Mass/);

  await tap('button', 'Cancel this date');
  await screen.findByRole('button', { name: 'Restore this date' });
  await act(() => router.dismissAll());

  expect(await screen.findByRole('button', { name: /^Tomorrow.*Cancelled/ })).toBeVisible();
});

test('a cancelled date can be restored', async () => {
  const { parish, event } = await parishWithFridayMass({ rrule: null });
  await given.cancelledOccurrence(event, event.start);
  await openStaffEvents(parish, `/${event.id}?originalStart=${event.start}`);

  await tap('button', 'Restore this date');

  await screen.findByRole('button', { name: 'Cancel this date' });
  expect(await publicOccurrences(parish)).toMatchObject([{ cancelled: false }]);
});

test.each([
  ['Delete this and following', ['01-08T18:00']],
  ['Delete all dates', []],
])('"%s" asks first, then leaves %j', async (label, starts) => {
  const { parish, event } = await parishWithFridayMass();
  const device = await openStaffEvents(parish, `/${event.id}?originalStart=2027-01-15T18:00`);

  await tap('button', label);
  await answerAlert(device, 'Delete');

  await waitFor(() => expect(device.toasts).toEqual(['Deleted']));
  expect(await publicStarts(parish)).toEqual(starts);
});

test('cancelling one date offers a message that names it', async () => {
  const { parish, event } = await parishWithFridayMass();
  await openStaffEvents(parish, `/${event.id}?originalStart=2027-01-15T18:00`);

  await tap('button', 'Cancel this date');
  await tap('button', 'Tell the parish');

  expect(await screen.findByDisplayValue(/January 15:\s6:00\sPM: Evening Mass/)).toBeVisible();
});

test('telling the parish leaves an unsent message as it was', async () => {
  const { parish } = await parishWithFridayMass();
  const staff = await given.staff(parish);
  const composer = `/staff/${parish.id}/messages/new`;
  const device = await openApp({ device: await signedInPhone(staff), at: composer });
  await typeInto('Title', 'Potluck');
  await restartApp(device, { at: `/staff/${parish.id}/days/2027-01-08` });

  await tap('button', 'Tell the parish');
  await typeInto('Title', 'Snow');
  await restartApp(device, { at: composer });

  expect(await screen.findByDisplayValue('Potluck')).toBeVisible();
});
