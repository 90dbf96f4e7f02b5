import { wallTimeAt } from '@parish/contract';
import { waitFor } from '@testing-library/react-native';
import { openApp } from './open-app';
import { given } from './server';
import { setSwitch } from './user';

export function scheduledTimes(device) {
  return device.reminders.scheduled().map(({ at }) => wallTimeAt(new Date(at), 'America/Chicago'));
}

export function expectSoonestAt(device, time) {
  return waitFor(() => expect(scheduledTimes(device)[0]).toBe(time));
}

/** A guest turns a switch on for a weekly Mass, whose next date is Sunday 10 January at 9:00. */
export async function remindOfSundayMass(choice) {
  const parish = await given.parish({ name: 'St. Brendan' });
  const { api: staff } = await given.staff(parish, 'admin');
  const event = await given.event(parish, {
    title: 'Family Mass',
    start: '2027-01-03T09:00',
    end: '2027-01-03T10:00',
    rrule: 'FREQ=WEEKLY',
  });

  const device = await openApp({
    at: `/events/${event.id}?parishId=${parish.id}&date=2027-01-10&time=09:00`,
  });
  await setSwitch(choice, true);
  await expectSoonestAt(device, '2027-01-10T08:00');

  return { device, parish, staff, event };
}
