import { screen, waitFor } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { openStaffEvents, parishWithFridayMass, publicOccurrences } from './support/staff-events';
import { tap } from './support/user';

async function massOfferedForRose() {
  const { parish, event } = await parishWithFridayMass();
  const { api } = await given.staff(parish);
  await api.saveIntention(event.id, event.start, { text: '† Rose Delaney' });

  return { parish, event };
}

test('the Calendar shows an intention with its Mass', async () => {
  const { parish } = await massOfferedForRose();
  await openApp({ device: guestsPhone({ favorites: [parish] }), at: '/calendar' });

  await tap('button', 'List');

  expect(await screen.findByRole('button', { name: /Evening Mass.*Rose Delaney/s })).toBeVisible();
});

test('a Mass’s card shows its intention', async () => {
  const { parish } = await massOfferedForRose();
  await openApp({ device: guestsPhone({ favorites: [parish] }) });

  await tap('button', /Tomorrow.*6:00/s);
  await tap('link', 'Reminder and directions');

  expect(await screen.findByRole('heading', { name: 'Intention' })).toBeVisible();
  expect(screen.getByText('† Rose Delaney')).toBeVisible();
});

test('staff who cancel a Mass are offered the next free one for its intention', async () => {
  const { parish, event } = await massOfferedForRose();
  await openStaffEvents(parish, `/${event.id}?originalStart=${event.start}`);

  await tap('button', 'Cancel this date');
  await tap('button', /^Move to Fri, Jan 15/);

  await waitFor(() => expect(screen.queryByText(/needs another Mass/)).toBeNull());
  expect((await publicOccurrences(parish))[1].intention).toBe('† Rose Delaney');
});
