import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { setAirplaneMode, tap, typeInto } from './support/user';

test.each([
  ['2027-01', /Optional memorial: Saint Hilary/],
  ['2027-03', /The Easter Vigil begins after nightfall/],
  ['2027-11', /Optional Mass: Thanksgiving Day/],
])('the month of %s names %s', async (month, name) => {
  await openApp({ at: `/liturgical-calendar?date=${month}-01` });

  expect(await screen.findByText(name)).toBeVisible();
});

test.each([
  ['When is St. Patrick’s?', 'Wednesday, March 17, 2027'],
  ['annunciation', 'Moved from its usual date, March 25.'],
  ['guadalupe', 'On December 12, 2027, it gives way to “Third Sunday of Advent”.'],
  ['easter 2050', /from 2020 to 2040/],
])('with no signal, a search for "%s" answers "%s"', async (typed, answer) => {
  const device = guestsPhone();
  await setAirplaneMode(device, true);
  await openApp({ device, at: '/liturgical-calendar' });

  await typeInto('Find a saint or feast', typed);

  expect(await screen.findByText(answer)).toBeVisible();
});

test('a result opens its own celebration’s readings', async () => {
  await openApp({ at: '/liturgical-calendar' });
  await typeInto('Find a saint or feast', 'thanksgiving');

  await tap('link', /Thanksgiving Day/);

  expect(await screen.findByRole('tab', { name: 'Thanksgiving Day' })).toBeSelected();
});
