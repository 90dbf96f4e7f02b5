import { screen } from '@testing-library/react-native';
import { watchedLine } from './support/faulty-fetch';
import { reopenWithNoSignal, untilSaved } from './support/offline';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { tap } from './support/user';

test('Home tells of an optional memorial’s saint without asking for the readings', async () => {
  const line = watchedLine();

  await openApp({ device: guestsPhone({ fetch: line.fetch }) });

  expect(await screen.findByText(/^Raymond was a Catalan teacher/)).toBeVisible();
  expect(line.paths(/^\/v1\/readings\//)).toEqual([]);
});

test('the second of a day’s saints opens his own readings, under his life', async () => {
  await openApp({ device: guestsPhone({ now: '2026-01-20T15:00Z' }) });

  await tap('link', /^Saint Sebastian/);

  expect(await screen.findByRole('tab', { name: /^Saint Sebastian/ })).toBeSelected();
  expect(screen.getByText(/^Sebastian was martyred in Rome/)).toBeVisible();
});

test('Home has the saint with no signal after two weeks unopened', async () => {
  const device = await openApp({ device: guestsPhone() });
  await untilSaved(device, 'readings', '2027-01-21', 'us', 'en');

  await reopenWithNoSignal(device, { now: '2027-01-21T15:00Z' });

  expect(screen.getByText(/^Agnes was a Roman girl/)).toBeVisible();
});
