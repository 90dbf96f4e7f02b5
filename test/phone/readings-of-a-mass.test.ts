import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { tap } from './support/user';

async function openMassAt(start: string) {
  const parish = await given.parish({ name: 'Holy Cross' });
  await given.event(parish, { title: 'Family Mass', start });
  await openApp({ device: guestsPhone({ favorites: [parish] }) });

  await tap('button', /Family Mass/);
  await screen.findByRole('heading', { name: 'First Reading' });
}

test('readings opened from a Mass name it, its time and its parish', async () => {
  await openMassAt('2027-01-10T09:00');

  expect(screen.getByRole('button', { name: /9:00\sAM.*Family Mass.*Holy Cross/ })).toBeVisible();
});

test('another date’s readings no longer name the Mass', async () => {
  await openMassAt('2027-01-10T09:00');

  await tap('button', 'Next day');

  expect(screen.queryByText('Family Mass')).toBeNull();
});

test('a Saturday evening Mass is still named over Sunday’s readings', async () => {
  await openMassAt('2027-01-09T17:00');

  await tap('link', 'Vigil — see Sunday');

  await screen.findByRole('heading', { name: 'The Baptism of the Lord' });
  expect(screen.getByRole('button', { name: /Jan 9.*5:00\sPM.*Family Mass/ })).toBeVisible();
});
