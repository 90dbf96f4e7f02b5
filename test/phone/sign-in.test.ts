import { screen, waitFor } from '@testing-library/react-native';
import { contentsOf } from './support/account';
import { openApp } from './support/open-app';
import { newPhone } from './support/phone';
import { given, server } from './support/server';
import {
  askForEmailCode,
  askForTextCode,
  codeSentTo,
  enterCodeSentTo,
  signInAs,
} from './support/sign-in';
import { tap, typeInto } from './support/user';

afterEach(() => jest.restoreAllMocks());

test('a newcomer who signs in by email goes on to the finder', async () => {
  await openApp({ device: newPhone() });

  await signInAs('newcomer@example.org');

  expect(await screen.findByRole('searchbox')).toBeVisible();
});

test('a member who signs in by phone on a new install goes to their parish’s Home', async () => {
  const parish = await given.parish({ name: 'St. Brendan' });
  const member = await given.member(parish, { phone: '+12175550142' });
  await member.api.declineSmsOffer();
  await openApp({ device: newPhone() });

  await tap('button', 'Sign in with phone');
  await askForTextCode('(217) 555-0142');
  await enterCodeSentTo('+12175550142');

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('signing in returns to the screen that asked for it', async () => {
  await openApp({ at: '/profile' });

  await signInAs('returning@example.org');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('the token is saved in the keychain and nowhere else', async () => {
  const device = await openApp({ at: '/profile' });

  await signInAs('keychain@example.org');
  await screen.findByRole('button', { name: 'Sign out' });

  const token = JSON.parse(contentsOf(device.keychain)).current;
  expect(token).toEqual(expect.any(String));
  expect(contentsOf(device.storage, device.cache)).not.toContain(token);
});

test('a mistyped email is pointed out beside its field', async () => {
  await openApp({ at: '/sign-in' });

  await typeInto('Email address', 'mary.example.org');
  await tap('button', 'Email me a code');

  expect(await screen.findByText(/^Enter an email address/)).toBeVisible();
});

test('the code field asks the phone to fill it in', async () => {
  await openApp({ at: '/sign-in' });

  await askForEmailCode('autofill@example.org');

  expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

test('a wrong code is said to be wrong', async () => {
  await openApp({ at: '/sign-in' });
  await askForEmailCode('wrong@example.org');
  const wrongCode = codeSentTo('wrong@example.org').replace(/\d/, (digit) => `${9 - digit}`);

  await typeInto('Six-digit code', wrongCode);

  expect(await screen.findByText(/^That code is not right/)).toBeVisible();
});

test('a code pasted with a space in it signs in', async () => {
  const device = await openApp({ at: '/sign-in' });
  await askForEmailCode('pasted@example.org');
  const code = codeSentTo('pasted@example.org');

  await typeInto('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await waitFor(() => expect(device.toasts).toContain('Signed in'));
});

test('a lock after too many wrong codes says that it may last a day', async () => {
  await openApp({ at: '/sign-in' });
  await server.guest.requestCode({ email: 'locked@example.org' });
  await server.context.db
    .updateTable('challenges')
    .set({ wrongCodes: 20 })
    .where('address', '=', 'locked@example.org')
    .execute();
  await askForEmailCode('locked@example.org');

  await enterCodeSentTo('locked@example.org');

  expect(await screen.findByText(/locked for up to 24 hours/)).toBeVisible();
});

test('once the day’s texts are used up, the app suggests email or tomorrow', async () => {
  jest.replaceProperty(server.context.settings, 'SMS_CODES_PER_DAY', 0);
  await openApp({ at: '/sign-in?kind=phone' });

  await typeInto('Mobile number', '217 555 0160');
  await tap('button', 'Text me a code');

  expect(await screen.findByText(/Use email, or try again tomorrow\.$/)).toBeVisible();
});

test('a code that was sent again signs in', async () => {
  const device = await openApp({ at: '/sign-in' });
  await askForEmailCode('again@example.org');

  await tap('button', 'Send a new code');
  await waitFor(() => expect(device.toasts).toContain('A new code is on its way'));
  await enterCodeSentTo('again@example.org');

  await waitFor(() => expect(device.toasts).toContain('Signed in'));
});

test('changing the address starts from the one that was typed', async () => {
  await openApp({ at: '/sign-in' });
  await askForEmailCode('tpyo@example.org');

  await tap('button', 'Change email address');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('tpyo@example.org');
});

test('a server that cannot send texts says so in place of the field', async () => {
  jest.replaceProperty(server.context, 'smsSender', undefined);

  await openApp({ at: '/sign-in?kind=phone' });

  expect(await screen.findByText('Codes by text message are not available.')).toBeVisible();
});

test('asking for a code can be tried again once the server is back', async () => {
  const device = await openApp({ at: '/sign-in' });
  device.setServerReachable(false);
  await typeInto('Email address', 'patient@example.org');
  await tap('button', 'Email me a code');
  await screen.findByText(/^No connection/);

  device.setServerReachable(true);
  await tap('button', 'Try again');

  expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('a newcomer who cannot reach the server goes on as a guest', async () => {
  const device = newPhone();
  device.setServerReachable(false);
  await openApp({ device });
  await tap('button', 'Sign in with email');
  await screen.findByLabelText('Email address');

  await tap('button', 'Continue as a guest');

  expect(await screen.findByRole('searchbox')).toBeVisible();
});
