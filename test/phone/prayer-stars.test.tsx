import { traditionalPrayers } from '@parish/liturgy/prayers';
import { AppProviders } from '@parish/phone/src/app-providers';
import { PrayerRow } from '@parish/phone/src/features/prayers/prayer-row';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { answerAlert, contentsOf, starsInAccountOf } from './support/account';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone, signedInPhone } from './support/phone';
import { given } from './support/server';
import { signInAs } from './support/sign-in';
import { setAirplaneMode, tap } from './support/user';

async function userWhoStarredHope() {
  const user = await given.user();
  await user.api.starPrayer('act-of-hope');

  return user;
}

test('a guest’s stars join those of the account', async () => {
  const user = await userWhoStarredHope();
  const device = guestsPhone();
  device.storage.set('starred-prayers.v1', '{"prayerIds":["rosary"]}');
  await openApp({ device, at: '/profile' });

  await signInAs(user.email);

  await waitFor(async () =>
    expect(await starsInAccountOf(user)).toEqual(['act-of-hope', 'rosary']),
  );
});

test('stars changed offline reach the account later, also after a restart', async () => {
  const user = await userWhoStarredHope();
  const device = await openApp({ device: await signedInPhone(user), at: '/pray' });
  await screen.findByRole('button', { name: 'Act of Hope, starred' });
  await setAirplaneMode(device, true);
  await tap('button', 'Star Act of Hope');
  await tap('button', 'Star Act of Faith');
  await restartApp(device);

  await setAirplaneMode(device, false);

  await waitFor(async () => expect(await starsInAccountOf(user)).toEqual(['act-of-faith']));
});

test('signing out clears the stars from the phone', async () => {
  const device = await signedInPhone(await userWhoStarredHope());
  await openApp({ device, at: '/profile' });
  await waitFor(() => expect(contentsOf(device.storage)).toContain('act-of-hope'));

  await tap('button', 'Sign out');
  await answerAlert(device, 'Sign out');

  await waitFor(() => expect(contentsOf(device.storage)).not.toContain('act-of-hope'));
});

test('starring a prayer does not draw another’s row again', async () => {
  const [contrition, faith] = traditionalPrayers('en').map((each) => ({ ...each, artwork: null }));
  const onFaithRender = jest.fn();
  await render(
    <AppProviders device={guestsPhone()}>
      <PrayerRow prayer={contrition} />
      <Profiler id="faith" onRender={onFaithRender}>
        <PrayerRow prayer={faith} />
      </Profiler>
    </AppProviders>,
  );
  await screen.findByText('Act of Faith');
  onFaithRender.mockClear();

  await tap('button', 'Star Act of Contrition');

  expect(screen.getByRole('button', { name: 'Star Act of Contrition' })).toBeSelected();
  expect(onFaithRender).not.toHaveBeenCalled();
});
