import { act, screen, waitFor } from '@testing-library/react-native';
import { openApp, restartApp } from './support/open-app';
import { expectSoonestAt, remindOfSundayMass, scheduledTimes } from './support/reminders';
import { server } from './support/server';
import { setSwitch } from './support/user';

const sunday = '2027-01-10T09:00';
const soonest = (device) => device.reminders.scheduled()[0];

const cancel = ({ staff, event }) => staff.editOccurrence(event.id, sunday, { cancelled: true });

const putOffToApril = ({ staff, event }) =>
  staff.editOccurrence(event.id, sunday, { start: '2027-04-13T18:00', end: '2027-04-13T19:00' });

const moveSeriesToMondays = ({ staff, event }) =>
  staff.editEvent(event.id, { ...event, start: '2027-01-04T09:00', end: '2027-01-04T10:00' });

const changeParish = ({ parish }, columns) =>
  server.context.db.updateTable('parishes').set(columns).where('id', '=', parish.id).execute();

async function remindAndClose() {
  const scene = await remindOfSundayMass('Remind me of this date');
  await waitFor(() => expect(scene.device.backgroundTask.isEnabled()).toBe(true));
  await screen.unmount();

  return scene;
}

describe('while the app is closed', () => {
  test('a reminder learns that its Mass is cancelled, even with the keychain locked', async () => {
    const { device, ...scene } = await remindAndClose();
    await cancel(scene);
    device.keychain.get = () => {
      throw new Error('User interaction is not allowed');
    };

    await device.backgroundTask.run();

    expect(soonest(device).title).toBe('Cancelled: Family Mass');
    expect(device.reportedErrors).toEqual([]);
  });

  test('a refresh on the eve takes away the warning of old times', async () => {
    const { device } = await remindAndClose();
    device.clock.set('2027-01-09T22:00-06:00');

    await device.backgroundTask.run();

    expect(soonest(device).body).toBe('Sun, Jan 10 · 9:00\u00A0AM · St. Brendan');
  });

  test('a refresh that fails leaves the reminder with its warning', async () => {
    const { device } = await remindAndClose();
    device.clock.set('2027-01-09T22:00-06:00');
    device.setServerReachable(false);

    await device.backgroundTask.run();

    expect(soonest(device).body).toMatch(/Last checked over a day ago/);
  });

  test('a Mass that is cancelled after its reminder has shown is told of once', async () => {
    const { device, ...scene } = await remindAndClose();
    await cancel(scene);
    device.clock.set('2027-01-10T08:10-06:00');
    await device.backgroundTask.run();
    expect(scheduledTimes(device)).toEqual(['2027-01-10T08:11']);

    device.clock.set('2027-01-10T08:30-06:00');
    await device.backgroundTask.run();

    expect(scheduledTimes(device)).toEqual([]);
  });

  test('a reminder follows its parish’s new name and zone', async () => {
    const { device, ...scene } = await remindAndClose();
    await changeParish(scene, { name: 'Holy Family', timezone: 'America/Denver' });

    await device.backgroundTask.run();

    await expectSoonestAt(device, '2027-01-10T09:00');
    expect(soonest(device).body).toMatch(/9:00\sAM MST · Holy Family/);
  });

  test('the reminder of a parish that has closed says that its Mass is off', async () => {
    const { device, ...scene } = await remindAndClose();
    await changeParish(scene, { closedAt: '2027-01-07T00:00:00Z' });

    await device.backgroundTask.run();

    expect(soonest(device).title).toBe('No longer scheduled: Family Mass');
  });

  test('a Mass that is put off by months keeps its reminder until then', async () => {
    const { device, ...scene } = await remindAndClose();
    await putOffToApril(scene);
    device.clock.set('2027-02-20T09:00-06:00');

    await device.backgroundTask.run();

    expect(scheduledTimes(device)).toEqual(['2027-04-13T17:00']);
  });
});

test('a refresh in the background reaches a screen that is still in memory', async () => {
  const { device, ...scene } = await remindOfSundayMass('Remind me of this date');
  await cancel(scene);

  await act(() => device.backgroundTask.run());

  expect(soonest(device).title).toBe('Cancelled: Family Mass');
  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('the app stops working in the background once its last reminder is off', async () => {
  const { device } = await remindOfSundayMass('Remind me of this date');

  await setSwitch('Remind me of this date', false);

  await waitFor(() => expect(device.backgroundTask.isEnabled()).toBe(false));
});

test('a chosen date follows its series to another day', async () => {
  const { device, ...scene } = await remindOfSundayMass('Remind me of this date');
  await moveSeriesToMondays(scene);

  await restartApp(device);

  await waitFor(() => expect(scheduledTimes(device)).toContain('2027-01-11T08:00'));
});

test.each([
  ['was put off by months', putOffToApril, 'Tuesday, April 13, 2027'],
  ['moved with its series', moveSeriesToMondays, 'Monday, January 11, 2027'],
])('a reminder that has shown opens a Mass that %s since', async (_, change, date) => {
  const { device, ...scene } = await remindAndClose();
  const { payload } = soonest(device);
  device.clock.set('2027-01-10T08:10-06:00');
  await change(scene);

  device.push.tap(payload);
  await openApp({ device });

  expect(await screen.findByText(date)).toBeVisible();
});
