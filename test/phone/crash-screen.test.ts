import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { tap } from './support/user';

const fault = new Error('The date picker broke');

async function crashTheApp() {
  function DatePicker() {
    throw fault;
  }

  const device = await openApp({ device: { ...guestsPhone(), DatePicker }, at: '/readings' });
  await tap('button', /^Thursday, January 7/);
  await screen.findByText(/^Something went wrong/);

  return device;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a screen that throws is reported', async () => {
  const device = await crashTheApp();

  expect(device.reportedErrors).toEqual([fault]);
});

test('trying again after a crash brings the app back', async () => {
  await crashTheApp();

  await tap('button', 'Try again');

  expect(await screen.findByRole(/^(button|tab)$/, { name: 'Home' })).toBeVisible();
});
