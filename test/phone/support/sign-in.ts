import { screen, waitFor } from '@testing-library/react-native';
import { server } from './server';
import { tap, typeInto } from './user';

const lastEmailTo = (address) => server.outbox.emails.findLast(({ to }) => to === address);
const lastTextTo = (address) => server.outbox.texts.findLast(({ to }) => to === address);

export function codeSentTo(address: string) {
  const words = lastEmailTo(address)?.subject ?? lastTextTo(address).body;

  return words.match(/\d{6}/)[0];
}

/** Asks for a sign-in email, and returns the place in the app that its link opens. */
export async function signInLinkFor(email: string) {
  await server.guest.requestCode({ email });

  return waitFor(() => lastEmailTo(email).text.match(/\/sign-in\/link\?\S+/)[0]);
}

export async function askForEmailCode(email: string) {
  await typeInto('Email address', email);
  await tap('button', 'Email me a code');
  await screen.findByLabelText('Six-digit code');
}

export async function askForTextCode(phone: string) {
  await typeInto('Mobile number', phone);
  await tap('button', 'Text me a code');
  await screen.findByLabelText('Six-digit code');
}

export async function enterCodeSentTo(address: string) {
  await typeInto('Six-digit code', await waitFor(() => codeSentTo(address)));
}

/** From any screen with a "Sign in" button. */
export async function signInAs(email: string) {
  await tap('button', /^Sign in( with email)?$/);
  await askForEmailCode(email);
  await enterCodeSentTo(email);
}
