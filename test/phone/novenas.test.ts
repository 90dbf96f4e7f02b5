import { datesBetween } from '@parish/liturgy/dates';
import { createBegunNovenas } from '@parish/phone/src/features/prayers/begun-novenas';
import { screen, waitFor } from '@testing-library/react-native';
import { answerAlert } from './support/account';
import { reopenWithNoSignal } from './support/offline';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { expectSoonestAt, scheduledTimes } from './support/reminders';
import { pickTime, returnFromBackground, setSwitch, tap } from './support/user';

/** Opens a novena to St. Joseph that has a reminder at 19:00. Today is 7 January. */
function openBegunNovena({
  startsOn = '2027-01-07',
  prayedOn = [],
  at = '/novenas/saint-joseph',
} = {}) {
  const device = guestsPhone();
  device.push.setAllowedInSettings(true);
  createBegunNovenas(device.storage).save({
    id: 'saint-joseph',
    title: 'Saint Joseph',
    startsOn,
    prayedOn,
    reminderTime: '19:00',
  });

  return openApp({ device, at });
}

const onItsNinthDay = {
  startsOn: '2026-12-30',
  prayedOn: datesBetween('2026-12-30', '2027-01-06'),
};

describe('the count', () => {
  test('a guest with no signal begins a novena, and is asked for no permission', async () => {
    const device = guestsPhone();
    device.network.setConnected(false);
    await openApp({ device, at: '/pray' });

    await tap('button', /Novenas/);
    await tap('button', /Saint Joseph/);
    await tap('button', 'Begin today');

    expect(await screen.findByText(/^Joseph, just man/)).toBeVisible();
    expect(device.push.timesAsked()).toBe(0);
  });

  test('a novena can wait for its customary date', async () => {
    const device = await openApp({ at: '/novenas/saint-joseph' });

    await setSwitch('Remind me each day', true);
    await tap('button', 'Begin on March 10');

    expect(await screen.findByText('Begins on March 10')).toBeVisible();
    await expectSoonestAt(device, '2027-03-10T19:00');
  });

  test('any prayer can be a novena, with a count of its own', async () => {
    const device = await openBegunNovena({ at: '/prayers/memorare' });

    await tap('link', 'Pray as a novena');
    await tap('button', 'Begin today');
    await tap('button', 'I have prayed day 1');

    await reopenWithNoSignal(device, { at: '/novenas' });
    expect(await screen.findByRole('button', { name: /Memorare.*Day 1 prayed/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /Saint Joseph.*Day 1 of 9/ })).toBeVisible();
  });

  test('the next day comes at midnight', async () => {
    const device = await openBegunNovena();
    await tap('button', 'I have prayed day 1');

    device.clock.set('2027-01-08T00:00-06:00');
    await returnFromBackground();

    expect(await screen.findByText(/^Husband of Mary/)).toBeVisible();
  });

  test('a missed day can be made up', async () => {
    await openBegunNovena({ startsOn: '2027-01-05', prayedOn: ['2027-01-05'] });
    await tap('button', 'I have prayed day 2');

    await tap('button', 'Pray day 3 now');
    await tap('button', 'I have prayed day 3');

    expect(await screen.findByText(/^That is all for today/)).toBeVisible();
  });

  test('a day marked by mistake can be undone, even the ninth', async () => {
    await openBegunNovena(onItsNinthDay);
    await tap('button', 'I have prayed day 9');

    await tap('button', 'Undo day 9');

    expect(await screen.findByText('Day 9 of 9')).toBeVisible();
  });

  test('a completed novena, once closed, can be begun again', async () => {
    await openBegunNovena(onItsNinthDay);
    await tap('button', 'I have prayed day 9');

    await tap('button', 'Close this novena');

    expect(await screen.findByRole('button', { name: /Saint Joseph.*March 10/ })).toBeVisible();
  });
});

describe('the reminder', () => {
  test('it comes at the chosen time on nine days', async () => {
    const device = await openApp({ at: '/novenas/saint-joseph' });
    await setSwitch('Remind me each day', true);
    await tap('button', /Time of the reminder/);
    await pickTime('20:30');

    await tap('button', 'Begin today');

    const nineEvenings = datesBetween('2027-01-07', '2027-01-15').map((date) => `${date}T20:30`);
    await waitFor(() => expect(scheduledTimes(device)).toEqual(nineEvenings));
  });

  test('it skips a day already prayed', async () => {
    const device = await openBegunNovena();
    await expectSoonestAt(device, '2027-01-07T19:00');

    await tap('button', 'I have prayed day 1');

    await expectSoonestAt(device, '2027-01-08T19:00');
  });

  test('it stops with the ninth day', async () => {
    const device = await openBegunNovena(onItsNinthDay);
    await expectSoonestAt(device, '2027-01-07T19:00');

    await tap('button', 'I have prayed day 9');

    await waitFor(() => expect(scheduledTimes(device)).toEqual([]));
  });

  test('it goes when the novena is stopped, which Reminders leads to', async () => {
    const device = await openBegunNovena({ at: '/reminders' });
    await expectSoonestAt(device, '2027-01-07T19:00');

    await tap('button', /Saint Joseph/);
    await tap('button', 'Stop this novena');
    await answerAlert(device, 'Stop this novena');

    await waitFor(() => expect(scheduledTimes(device)).toEqual([]));
  });

  test('a tap that launches the app opens the novena', async () => {
    const device = await openBegunNovena();
    await expectSoonestAt(device, '2027-01-07T19:00');
    await screen.unmount();

    device.push.tap(device.reminders.scheduled()[0].payload);
    await openApp({ device });

    expect(await screen.findByRole('button', { name: 'I have prayed day 1' })).toBeVisible();
  });

  test('with the app closed, a missed last day is reminded of again', async () => {
    const device = await openBegunNovena(onItsNinthDay);
    await waitFor(() => expect(device.backgroundTask.isEnabled()).toBe(true));
    await screen.unmount();

    device.clock.set('2027-01-08T03:00-06:00');
    await device.backgroundTask.run();

    expect(scheduledTimes(device)).toEqual(['2027-01-08T19:00']);
  });
});
