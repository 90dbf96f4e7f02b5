import { screen, waitFor } from '@testing-library/react-native';
import { answerAlert } from './support/account';
import { restartApp } from './support/open-app';
import { given } from './support/server';
import {
  openStaffEvents,
  parishWithFridayMass,
  publicStarts,
  saveEvent,
} from './support/staff-events';
import { pickDate, pickTime, tap, typeInto } from './support/user';

async function abandonNewTime() {
  const { parish, event } = await parishWithFridayMass();
  const path = `/${event.id}/edit?scope=all`;
  const device = await openStaffEvents(parish, path);
  await tap('button', /^Starts:/);
  await pickTime('19:00');
  await restartApp(device, { at: `/staff/${parish.id}/events${path}` });

  return { parish, device };
}

test('a restored draft says what it changes', async () => {
  await abandonNewTime();

  expect(
    await screen.findByText(/restored\.\s• Time: 7:00.PM.*\(was 6:00.PM[^)]*\)$/),
  ).toBeVisible();
});

test('a discarded time is not saved with a later note', async () => {
  const { parish, device } = await abandonNewTime();
  await tap('button', 'Discard and start over');
  await answerAlert(device, 'Discard');

  await typeInto('Notes', 'Coffee follows');
  await saveEvent(device);

  expect(await publicStarts(parish)).toEqual(['01-08T18:00', '01-15T18:00', '01-22T18:00']);
});

test('a new weekday is saved once staff accept what becomes of a moved date', async () => {
  const { parish, event } = await parishWithFridayMass();
  await given.movedOccurrence(event, '2027-01-15T18:00', '2027-01-14T07:00');
  const device = await openStaffEvents(parish, `/${event.id}/edit?scope=all`);
  await tap('button', /^First date:/);
  await pickDate('2027-01-09');

  await tap('button', 'Save');
  await answerAlert(device, 'Save');

  await waitFor(() => expect(device.toasts).toContain('Event saved'));
  expect(await publicStarts(parish)).toEqual(['01-09T18:00', '01-14T07:00', '01-23T18:00']);
});
