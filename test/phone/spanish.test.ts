import { screen, waitFor } from '@testing-library/react-native';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone, signedInPhone } from './support/phone';
import { given, server } from './support/server';
import { returnFromBackground, setAirplaneMode, tap, typeInto } from './support/user';

const spanishPhone = () => guestsPhone({ languageTags: ['es-MX'] });
const languageOf = async (user) => (await user.api.getMe()).language;

test('a phone in Spanish shows the day’s celebration in Spanish', async () => {
  await openApp({ device: spanishPhone(), at: '/readings/2027-02-10' });

  expect(await screen.findByRole('heading', { name: 'Miércoles de Ceniza' })).toBeVisible();
});

test('a citation names its book in Spanish', async () => {
  await openApp({ device: spanishPhone(), at: '/readings/2027-02-10' });

  expect(await screen.findByText('Mateo 6:1-6, 16-18')).toBeVisible();
});

test('the readings are read aloud in Spanish, with their books', async () => {
  const device = await openApp({ device: spanishPhone(), at: '/readings/2027-02-10' });

  await tap('button', 'Leer en voz alta');

  expect(device.speech.spoken).toEqual([
    { text: expect.stringContaining('Segunda de Corintios.'), language: 'es' },
  ]);
});

test('the app follows a language that was changed while it was in the background', async () => {
  const device = await openApp({ at: '/profile' });

  device.locale.setLanguageTags(['es-US']);
  await returnFromBackground();

  expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeVisible();
});

test('a guest’s choice of language survives a restart', async () => {
  const device = await openApp({ at: '/profile' });
  await tap('radio', 'Español');

  await restartApp(device, { at: '/profile' });

  expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeVisible();
});

test('a choice of language can be handed back to the phone', async () => {
  await openApp({ at: '/profile' });
  await tap('radio', 'Español');

  await tap('radio', 'El del teléfono');

  expect(await screen.findByRole('heading', { name: 'Language' })).toBeVisible();
});

test('the account takes the language of its phone', async () => {
  const user = await given.user();

  await openApp({ device: await signedInPhone(user, { languageTags: ['es-US'] }) });

  await waitFor(async () => expect(await languageOf(user)).toBe('es'));
});

test('a language chosen offline reaches the account when the signal returns', async () => {
  const user = await given.user();
  const device = await openApp({ device: await signedInPhone(user), at: '/profile' });
  await setAirplaneMode(device, true);
  await tap('radio', 'Español');

  await setAirplaneMode(device, false);

  await waitFor(async () => expect(await languageOf(user)).toBe('es'));
});

test('a sign-in email comes in the app’s language', async () => {
  await openApp({ device: spanishPhone(), at: '/sign-in' });

  await typeInto('Correo electrónico', 'lupe@example.org');
  await tap('button', 'Recibir código por correo');

  await screen.findByLabelText('Código de seis dígitos');
  await waitFor(() => expect(server.outbox.emails.at(-1).subject).toContain('código'));
});

test('the server’s refusal is shown in Spanish', async () => {
  await openApp({ device: spanishPhone(), at: `/parishes/${crypto.randomUUID()}` });

  expect(await screen.findByText(/^No se encontró\./)).toBeVisible();
});
