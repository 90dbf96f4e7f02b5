import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp } from './support/open-app';
import { tap } from './support/user';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

test('with large text, the filters are folded into one button', async () => {
  await openApp({ at: '/nearby' });

  await screen.findByRole('button', { name: 'Filters' });
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the folded filters say how many are in use', async () => {
  await openApp({ at: '/nearby' });
  await tap('button', 'Filters');

  await tap('radio', 'This Sunday');

  expect(await screen.findByRole('button', { name: 'Filters (1)' })).toBeVisible();
});
