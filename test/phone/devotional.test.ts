import { createFavorites } from '@parish/phone/src/features/favorites/favorites-store';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { tap } from './support/user';

// The server keeps each day's reply in memory, so the days are written before any test.
beforeAll(async () => {
  const photo = await given.artwork({ kind: 'photo', title: 'Stars over the hills' });

  await given.devotional('2027-01-07', { theme: 'Remain in Me', reflection: 'Stay with him.' });
  await given.devotional('2027-01-06', { theme: 'Another Way Home', photoId: photo.id });
  await given.devotional('2026-12-08', { theme: 'Full of Grace' });
});

test('Home’s teaser opens today’s reflection', async () => {
  await openApp({ device: guestsPhone() });

  await tap('button', /Remain in Me/);

  expect(await screen.findByText('Stay with him.')).toBeVisible();
});

test('swiping ends thirty days back', async () => {
  await openApp({ device: guestsPhone(), at: '/devotional' });
  await screen.findByText('Stay with him.');
  const [pager] = screen.container.queryAll(({ props }) => props.pagingEnabled);

  await fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 0, y: 0 } } });

  expect(await screen.findByRole('heading', { name: 'Full of Grace' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test('a page fits between the notches of a phone on its side', async () => {
  await openApp({ device: guestsPhone(), at: '/devotional' });
  await screen.findByText('Stay with him.');
  const [safeArea] = screen.container.queryAll(({ props }) => props.onInsetsChange);
  const insets = { top: 0, bottom: 21, left: 50, right: 50 };

  await fireEvent(safeArea, 'insetsChange', { nativeEvent: { insets } });

  const [pager] = screen.container.queryAll(({ props }) => props.pagingEnabled);
  const [page] = pager.queryAll(({ props }) => props['aria-hidden'] === false);
  expect(page).toHaveStyle({ width: Dimensions.get('window').width - 100 });
});

test('there is no turning to tomorrow', async () => {
  await openApp({ device: guestsPhone(), at: '/devotional' });

  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a missed day is headed by its celebration', async () => {
  await openApp({ device: guestsPhone(), at: '/devotional' });

  await tap('button', 'Previous day');
  await tap('button', 'Previous day');

  expect(await screen.findByRole('heading', { name: /John Neumann/ })).toBeVisible();
});

test('a missed day can be read aloud', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/devotional' });
  await tap('button', 'Previous day');
  await tap('button', 'Previous day');

  await tap('button', 'Read aloud');

  expect(device.speech.spoken).toMatchObject([{ text: expect.stringContaining('John Neumann') }]);
});

test('a devotional that was seen opens offline with its photo', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/devotional' });
  await screen.findByText('Stay with him.');
  await tap('button', 'Previous day');
  await screen.findByText('Another Way Home');
  device.network.setConnected(false);
  await restartApp(device);

  await tap('button', /Remain in Me/);
  await tap('button', 'Previous day');

  expect(await screen.findByText('Another Way Home')).toBeVisible();
  expect(screen.getByLabelText('Stars over the hills')).toBeVisible();
});

test('a devotional that was seen opens offline at a parish with another calendar', async () => {
  const inNewYork = await given.parish({ calendarRegion: 'us-ascension-thursday' });
  const device = await openApp({ device: guestsPhone() });
  await screen.findByText('Remain in Me');
  createFavorites(device.storage).add(inNewYork);
  device.network.setConnected(false);

  await restartApp(device, { at: '/devotional' });

  expect(await screen.findByText('Stay with him.')).toBeVisible();
});

test('a Spanish reader is told when there is only the English', async () => {
  await openApp({ device: guestsPhone({ languageTags: ['es-US'] }), at: '/devotional' });

  expect(await screen.findByText(/solo está en inglés/)).toBeVisible();
});
