import { screen } from '@testing-library/react-native';
import { openApp } from '../phone/support/open-app';
import { guestsPhone } from '../phone/support/phone';
import { given } from '../phone/support/server';
import { tap, typeInto } from '../phone/support/user';

test('starring an eleventh parish shows the limit and adds no favorite', async () => {
  const favorites = await Promise.all(Array.from({ length: 10 }, () => given.parish()));
  await given.parish({ name: 'St. Clare' });
  const device = await openApp({ device: guestsPhone({ favorites }), at: '/find-parish' });
  await typeInto('Name, city or ZIP', 'Clare');

  await tap('button', /^Favorite St. Clare/);

  expect(device.alerts).toMatchObject([{ title: 'Remove one to add another' }]);
  expect(screen.getByRole('button', { name: /^Favorite St. Clare/ })).not.toBeSelected();
});
