import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerAlert } from './support/account';
import { openApp } from './support/open-app';
import { given, server } from './support/server';
import { tap } from './support/user';

afterEach(() => jest.restoreAllMocks());

test('"Subscribe" hands the parish’s feed to an iPhone’s calendar', async () => {
  const { id } = await given.parish();
  const device = await openApp({ at: `/parishes/${id}` });

  await tap('button', /Subscribe/);

  const { host } = new URL(server.url);
  expect(device.openedLinks).toEqual([`webcal://${host}/v1/parishes/${id}/calendar.ics`]);
});

test('"Subscribe" on Android offers to send a link to open on a computer', async () => {
  const { id } = await given.parish();
  const device = await openApp({ at: `/parishes/${id}` });
  await screen.findByRole('button', { name: /Subscribe/ });
  jest.replaceProperty(Platform, 'OS', 'android');

  await tap('button', /Subscribe/);
  await answerAlert(device, 'Send myself the link');

  expect(device.shares[0].message).toMatch(/on a computer.*\nhttps:\/\/calendar.google.com/);
});

test('"Share" on a parish sends the link to its public page', async () => {
  const { id } = await given.parish({ name: 'St. Anne' });
  const device = await openApp({ at: `/parishes/${id}` });

  await tap('button', /Share/);

  expect(device.shares).toMatchObject([
    { message: `Mass times at St. Anne\n${server.url}/parishes/${id}` },
  ]);
});

test('"Share" on a bulletin sends the link to its public page', async () => {
  const { id } = await given.bulletin(await given.parish());
  const device = await openApp({ at: `/bulletins/${id}` });

  await tap('button', 'Share');

  expect(device.shares[0].message).toContain(`${server.url}/bulletins/${id}`);
});

test('a closed parish says so, and gives no directions', async () => {
  const { id } = await given.parish();
  const closedAt = '2027-01-01T00:00:00Z';
  await server.context.db.updateTable('parishes').set({ closedAt }).where('id', '=', id).execute();

  await openApp({ at: `/parishes/${id}` });

  expect(await screen.findByText(/This parish has closed/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Directions/ })).toBeNull();
});

test('Profile opens the privacy page', async () => {
  const device = await openApp({ at: '/profile' });

  await tap('button', /Privacy/);

  expect(device.openedLinks).toEqual([`${server.url}/privacy?language=en`]);
});
