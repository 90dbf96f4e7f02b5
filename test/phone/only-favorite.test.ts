import { createFavorites } from '@parish/phone/src/features/favorites/favorites-store';
import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';

async function openHomeWithNoParishChosen() {
  const parish = await given.parish({ name: 'St. Anne' });
  await given.event(parish, { title: 'Family Mass' });
  const device = guestsPhone({ favorites: [parish] });
  createFavorites(device.storage).select(null);

  await openApp({ device });
}

test('the switcher names an only favorite', async () => {
  await openHomeWithNoParishChosen();

  expect(await screen.findByRole('button', { name: /Showing St. Anne/ })).toBeVisible();
});

test('an only favorite’s Masses are not labelled with its name', async () => {
  await openHomeWithNoParishChosen();

  expect(await screen.findByRole('button', { name: /Family Mass/ })).not.toHaveTextContent(
    /St. Anne/,
  );
});
